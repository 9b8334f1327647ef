import { readJson, type KeyValueStore } from "@/src/services/storage/KeyValueStore";
import type { Shard } from "./shardTree";

/** Enough for a year of events, so that typing a search reads the disk once. */
const SHARDS_IN_MEMORY = 200;

function isShard(value: Partial<Record<"docs" | "links", unknown>> | undefined): value is Shard {
    return Array.isArray(value?.docs ?? value?.links);
}

/** Reads a collection's shards and remembers the recently used. An unreadable one is set aside and reads as empty. */
export class ShardShelf {
    private readonly recent = new Map<number, Promise<Shard>>();
    private readonly setAside = new Set<number>();

    constructor(
        private readonly storage: KeyValueStore,
        private readonly folder: string,
        private readonly onDamage: () => void,
    ) {}

    readonly pathOf = (key: number): string => `${this.folder}/${key}`;

    readonly open = (key: number): Promise<Shard> => {
        const shard = this.recent.get(key) ?? this.read(key);
        this.remember(key, shard);
        return shard;
    };

    remember(key: number, shard: Shard | Promise<Shard>): void {
        this.recent.delete(key);
        this.recent.set(key, Promise.resolve(shard));
        if (this.recent.size > SHARDS_IN_MEMORY) this.recent.delete(this.recent.keys().next().value ?? key);
    }

    forget(key: number): void {
        this.recent.delete(key);
    }

    private async read(key: number): Promise<Shard> {
        if (!this.setAside.has(key)) {
            const shard = await readJson<Shard>(this.storage, this.pathOf(key)).catch(() => undefined);
            if (isShard(shard)) return shard;
            this.setAside.add(key);
            this.onDamage();
        }
        return { docs: [] };
    }
}
