import type { KeyValueStore } from "@/src/services/storage/KeyValueStore";

/** In place of AsyncStorage's native side. */
export class MemoryStore implements KeyValueStore {
    constructor(readonly values = new Map<string, string>()) {}

    async getItem(key: string) {
        return this.values.get(key) ?? null;
    }

    async multiSet(pairs: [string, string][]) {
        for (const [key, value] of pairs) this.values.set(key, value);
    }

    async multiRemove(keys: string[]) {
        for (const key of keys) this.values.delete(key);
    }

    async getAllKeys() {
        return [...this.values.keys()];
    }
}
