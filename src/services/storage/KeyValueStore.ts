import { Failure } from "@/src/model/Failure";

/** The part of AsyncStorage that the app uses. Only a write of a single value is assumed to be atomic. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    multiSet(pairs: [key: string, value: string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

/** Undefined when the text is missing or is not JSON. */
export function parseStored<T>(text: string | null): T | undefined {
    try {
        return text === null ? undefined : (JSON.parse(text) ?? undefined);
    } catch {
        return undefined;
    }
}

export async function readJson<T>(storage: KeyValueStore, key: string): Promise<T | undefined> {
    return parseStored<T>(await storage.getItem(key));
}

export async function saveAll(storage: KeyValueStore, pairs: [string, string][]): Promise<void> {
    // AsyncStorage throws on an empty list.
    if (pairs.length === 0) return;
    try {
        await storage.multiSet(pairs);
    } catch (error) {
        throw new Failure("not-saved", error);
    }
}

export function saveJson(storage: KeyValueStore, key: string, value: unknown): Promise<void> {
    return saveAll(storage, [[key, JSON.stringify(value)]]);
}

export async function keysUnder(storage: KeyValueStore, folder: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));
}

export async function removeFolder(storage: KeyValueStore, folder: string): Promise<void> {
    const keys = await keysUnder(storage, folder);
    if (keys.length > 0) await storage.multiRemove(keys);
}
