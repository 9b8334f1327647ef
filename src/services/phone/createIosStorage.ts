import type { KeyValueStore } from "@/src/services/storage/KeyValueStore";

/** AsyncStorage on iOS keeps values up to this length inside its manifest, and longer ones in a file each. */
const MAX_INLINE_LENGTH = 1024;

/** An inline value, so writing it makes AsyncStorage save its manifest. */
const MANIFEST_FLUSH_PAIR: [string, string] = ["pupfolk/manifest-flush", "1"];

/**
 * Wraps AsyncStorage on iOS so that writing one JSON value is atomic and durable, as `KeyValueStore` requires.
 *
 * When a value shrinks to the inline length, AsyncStorage deletes its file before it saves the manifest, so a crash
 * in between loses the value. Padding with whitespace keeps every value in a file, which is replaced atomically.
 * After a failed manifest write, AsyncStorage also treats new keys as saved, so the next write forces a flush.
 */
export function createIosStorage(asyncStorage: KeyValueStore): KeyValueStore {
    let needsManifestFlush = false;

    async function multiSet(pairs: [string, string][]): Promise<void> {
        const paddedPairs = pairs.map(([key, value]): [string, string] => [key, value.padEnd(MAX_INLINE_LENGTH + 1)]);
        if (needsManifestFlush) paddedPairs.push(MANIFEST_FLUSH_PAIR);
        needsManifestFlush = false;
        try {
            await asyncStorage.multiSet(paddedPairs);
        } catch (error) {
            needsManifestFlush = true;
            throw error;
        }
    }

    return { ...asyncStorage, multiSet };
}
