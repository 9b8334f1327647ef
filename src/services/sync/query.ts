import type { Collection, Doc } from "@/src/model/documents";
import { EVENT_KINDS, POTTY_DETAILS, RECORD_TYPES } from "@/src/model/entities";
import { compareText } from "@/src/utils/lists";

export const TAGS = [...EVENT_KINDS, ...POTTY_DETAILS, ...RECORD_TYPES, "photo"] as const;

export type Tag = (typeof TAGS)[number];

/** `from`, `to` and `tag` are answered from the index; `where` has to open the shards that those leave. */
export interface Query<C extends Collection = Collection> {
    /** Inclusive bounds on `timeOf`. */
    from?: number;
    to?: number;
    tag?: Tag;
    where?(doc: Doc<C>): boolean;
    /** Keeps the newest. */
    limit?: number;
}

/** An event's instant, or a dated document's day as UTC midnight. */
export function timeOf(doc: Doc): number {
    if ("at" in doc) return doc.at;
    if ("givenOn" in doc) return Date.parse(doc.givenOn);
    return "date" in doc ? Date.parse(doc.date) : 0;
}

export function hasTag(doc: Doc, tag: Tag): boolean {
    if (tag === "photo") return "photoKey" in doc;
    if ("kind" in doc && doc.kind === tag) return true;
    if ("type" in doc) return doc.type === tag;
    const pottyDetails: Tag[] | undefined = "potty" in doc ? doc.potty : undefined;
    return pottyDetails?.includes(tag) ?? false;
}

export function createMatcher({ from = -Infinity, to = Infinity, tag, where }: Query): (doc: Doc) => boolean {
    return (doc) => {
        if (tag && !hasTag(doc, tag)) return false;
        const time = timeOf(doc);
        return time >= from && time <= to && (!where || where(doc));
    };
}

export function newestFirst(a: Doc, b: Doc): number {
    return timeOf(b) - timeOf(a) || compareText(b.id, a.id);
}
