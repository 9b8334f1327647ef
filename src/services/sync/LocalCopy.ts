import type { Doc, Stored } from "@/src/model/documents";
import { parseStored, removeFolder, saveAll, saveJson, type KeyValueStore } from "@/src/services/storage/KeyValueStore";
import { SerialQueue } from "@/src/utils/SerialQueue";
import type { Query } from "./query";
import { ShardShelf } from "./ShardShelf";
import { lookUpInTree, mergeIntoTree, searchTree, type Link, type Shard } from "./shardTree";

export interface Progress {
    /** Listening from here misses nothing that the first load does not bring. */
    cursor?: number;
    /** Where the first load goes on. */
    position?: string;
    loaded: boolean;
}

export type Advance = (progress: Progress) => Progress;

interface Root {
    links: Link[];
    nextKey: number;
    /** Shards that nothing links to any more, listed until they are known to be removed. */
    retired: number[];
    progress: Progress;
}

const EMPTY_ROOT: Root = { links: [], nextKey: 0, retired: [], progress: { loaded: false } };

/**
 * What the server is known to hold of one collection. A merge writes new shards first and the root last,
 * so documents, index and cursor change together or not at all.
 */
export class LocalCopy {
    /** Called when a shard proves unreadable. The next merge starts the first load again. */
    onDamage: (() => void) | undefined;

    private readonly merges = new SerialQueue();
    private readonly shelf: ShardShelf;
    private readers = 0;
    private damaged = false;

    private constructor(
        private readonly storage: KeyValueStore,
        private readonly folder: string,
        private root: Root,
    ) {
        this.shelf = new ShardShelf(storage, folder, () => {
            this.damaged = true;
            this.onDamage?.();
        });
    }

    static async open(storage: KeyValueStore, folder: string): Promise<LocalCopy> {
        const text = await storage.getItem(`${folder}/root`);
        const root = parseStored<Root>(text);
        if (root && Array.isArray(root.links)) return new LocalCopy(storage, folder, root);
        if (text !== null) await removeFolder(storage, folder);
        return new LocalCopy(storage, folder, EMPTY_ROOT);
    }

    get progress(): Progress {
        return this.damaged ? { cursor: this.root.progress.cursor, loaded: false } : this.root.progress;
    }

    search(query: Query): Promise<Doc[]> {
        return this.reading(searchTree(this.root.links, query, this.shelf.open));
    }

    lookUp(ids: readonly string[]): Promise<Stored[]> {
        return this.reading(lookUpInTree(this.root.links, ids, this.shelf.open));
    }

    /** Keeps each document that is newer than the one held. Resolves to whether there was any. */
    merge(docs: Stored[], advance: Advance = (progress) => progress): Promise<boolean> {
        return this.merges.run(async () => {
            const before = this.root;
            const added: { key: number; shard: Shard; text: string }[] = [];
            const retired = [...before.retired];
            const links = await mergeIntoTree(before.links, docs, {
                open: this.shelf.open,
                add(shard, text) {
                    const key = before.nextKey + added.length;
                    added.push({ key, shard, text });
                    return key;
                },
                retire: (key) => retired.push(key),
            });

            const restarting = this.damaged;
            const advanced = advance(this.progress);
            const progress = restarting ? { cursor: advanced.cursor, loaded: false } : advanced;
            if (links === before.links && progress === before.progress) return false;

            const root: Root = { links, nextKey: before.nextKey + added.length, retired, progress };
            await saveAll(
                this.storage,
                added.map(({ key, text }) => [this.shelf.pathOf(key), text]),
            );
            await saveJson(this.storage, `${this.folder}/root`, root);
            for (const { key, shard } of added) this.shelf.remember(key, shard);
            this.root = root;
            if (restarting) this.damaged = false;
            await this.sweep();
            return links !== before.links;
        });
    }

    idle(): Promise<void> {
        return this.merges.idle();
    }

    private reading<T>(read: Promise<T>): Promise<T> {
        this.readers += 1;
        return read.finally(() => (this.readers -= 1));
    }

    /** A read under way may still follow old links, so their shards wait for a later merge; so do any that resist. */
    private async sweep(): Promise<void> {
        const { retired } = this.root;
        if (this.readers > 0 || retired.length === 0) return;
        for (const key of retired) this.shelf.forget(key);
        const left = await this.storage.multiRemove(retired.map(this.shelf.pathOf)).then(
            () => [],
            () => retired,
        );
        this.root = { ...this.root, retired: left };
    }
}
