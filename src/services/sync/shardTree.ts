import { supersedes, type Doc, type Stored } from "@/src/model/documents";
import { chunk, compareText, groupBy } from "@/src/utils/lists";
import { TAGS, createMatcher, hasTag, newestFirst, timeOf, type Query, type Tag } from "./query";

// A collection on disk is a copy-on-write B-tree ordered by id. Ids are version 7 UUIDs, so neighbours in time
// share a shard, and each link says which times and tags lie below it. See docs/sync.md.

const MAX_SHARD_CHARS = 24_000;
const MAX_LINKS = 24;
const PREFETCH_COUNT = 3;

export interface Link {
    key: number;
    /** Every id below this link is at least this, and less than the next link's. */
    fromId: string;
    earliest: number;
    latest: number;
    tags: Tag[];
}

export type Shard = { docs: Stored[] } | { links: Link[] };

export type OpenShard = (key: number) => Promise<Shard>;

/** Collects what a merge wants written and removed, so that the caller can commit it in one step. */
export interface Draft {
    open: OpenShard;
    add(shard: Shard, text: string): number;
    retire(key: number): void;
}

type Summary = Pick<Link, "earliest" | "latest" | "tags">;

function summarizeDocs(docs: Doc[]): Summary {
    const times = docs.map(timeOf);
    const tags = TAGS.filter((tag) => docs.some((doc) => hasTag(doc, tag)));
    return { earliest: Math.min(...times), latest: Math.max(...times), tags };
}

function linkTo(key: number, fromId: string, parts: Summary[]): Link {
    return {
        key,
        fromId,
        // JSON has no Infinity. A shard of tombstones gets a span that holds no time.
        earliest: Math.min(Number.MAX_SAFE_INTEGER, ...parts.map((part) => part.earliest)),
        latest: Math.max(Number.MIN_SAFE_INTEGER, ...parts.map((part) => part.latest)),
        tags: [...new Set(parts.flatMap((part) => part.tags))],
    };
}

function linkFor(links: Link[], id: string): Link | undefined {
    return links.findLast((link) => link.fromId <= id);
}

function packDocs(docs: Stored[], fromId: string, draft: Draft): Link[] {
    const text = JSON.stringify({ docs });
    const half = docs.length >> 1;
    const middle = docs[half];
    if (text.length > MAX_SHARD_CHARS && half > 0 && middle) {
        return [...packDocs(docs.slice(0, half), fromId, draft), ...packDocs(docs.slice(half), middle.id, draft)];
    }
    const liveDocs = docs.filter((doc) => !doc.deleted);
    return [linkTo(draft.add({ docs }, text), fromId, [summarizeDocs(liveDocs)])];
}

function packLinks(all: Link[], draft: Draft): Link[] {
    const size = Math.ceil(all.length / Math.ceil(all.length / MAX_LINKS));
    return chunk(all, size).map((links) =>
        linkTo(draft.add({ links }, JSON.stringify({ links })), links[0]?.fromId ?? "", links),
    );
}

/** The merged documents in id order, or undefined when nothing incoming is newer. */
function mergeDocs(held: Stored[], incoming: Stored[]): Stored[] | undefined {
    const byId = new Map(held.map((doc) => [doc.id, doc]));
    let changed = false;
    for (const doc of incoming) {
        if (!supersedes(doc, byId.get(doc.id))) continue;
        byId.set(doc.id, doc);
        changed = true;
    }
    return changed ? [...byId.values()].sort((a, b) => compareText(a.id, b.id)) : undefined;
}

async function mergeShard(link: Link, incoming: Stored[], draft: Draft): Promise<Link[] | undefined> {
    const shard = await draft.open(link.key);
    if ("docs" in shard) {
        const docs = mergeDocs(shard.docs, incoming);
        return docs && packDocs(docs, link.fromId, draft);
    }
    const links = await mergeLinks(shard.links, incoming, draft);
    return links && packLinks(links, draft);
}

async function mergeLinks(links: Link[], incoming: Stored[], draft: Draft): Promise<Link[] | undefined> {
    const shares = groupBy(incoming, (doc) => linkFor(links, doc.id));
    const merged: Link[] = [];
    let changed = false;
    for (const link of links) {
        const share = shares.get(link);
        const replacement = share && (await mergeShard(link, share, draft));
        if (replacement) {
            draft.retire(link.key);
            changed = true;
        }
        merged.push(...(replacement ?? [link]));
    }
    return changed ? merged : undefined;
}

/** The tree's new top links; the same array when nothing incoming is newer than what it holds. */
export async function mergeIntoTree(top: Link[], incoming: Stored[], draft: Draft): Promise<Link[]> {
    const first = top.length === 0 ? mergeDocs([], incoming) : undefined;
    let links = first ? packDocs(first, "", draft) : ((await mergeLinks(top, incoming, draft)) ?? top);
    while (links.length > MAX_LINKS) links = packLinks(links, draft);
    return links;
}

export async function lookUpInTree(top: Link[], ids: readonly string[], open: OpenShard): Promise<Stored[]> {
    const found: Stored[][] = [];
    for (const [link, share] of groupBy(ids, (id) => linkFor(top, id))) {
        if (!link) continue;
        const shard = await open(link.key);
        const wanted = new Set(share);
        found.push(
            "docs" in shard
                ? shard.docs.filter((doc) => wanted.has(doc.id))
                : await lookUpInTree(shard.links, share, open),
        );
    }
    return found.flat();
}

/** Visits shards newest first, and stops when no remaining shard can hold one of the newest `query.limit` matches. */
export async function searchTree(rootLinks: Link[], query: Query, openShard: OpenShard): Promise<Doc[]> {
    const { from = -Infinity, to = Infinity, tag, limit = Infinity } = query;
    const isMatch = createMatcher(query);
    /** Sorted by `latest`, so the newest link is last. */
    const pendingLinks: Link[] = [];
    let matches: Doc[] = [];

    function enqueueLinks(links: Link[]): void {
        for (const link of links) {
            const isInRange = link.latest >= from && link.earliest <= to;
            if (isInRange && (!tag || link.tags.includes(tag))) pendingLinks.push(link);
        }
        pendingLinks.sort((a, b) => a.latest - b.latest);
    }

    enqueueLinks(rootLinks);
    for (let link = pendingLinks.pop(); link; link = pendingLinks.pop()) {
        const lastMatch = matches[limit - 1];
        if (lastMatch && link.latest < timeOf(lastMatch)) break;
        // `openShard` caches, so prefetching overlaps storage latency. A single match is usually in the first shard.
        const prefetchLinks = limit > 1 ? pendingLinks.slice(-PREFETCH_COUNT) : [];
        const [shard] = await Promise.all([openShard(link.key), ...prefetchLinks.map(({ key }) => openShard(key))]);
        if ("links" in shard) {
            enqueueLinks(shard.links);
            continue;
        }
        matches.push(...shard.docs.filter((doc): doc is Doc => !doc.deleted && isMatch(doc)).reverse());
        if (matches.length >= limit) matches = matches.sort(newestFirst).slice(0, limit);
    }
    return matches.sort(newestFirst);
}
