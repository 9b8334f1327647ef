import type { MediaStore } from "@/src/services/MediaStore";

interface Subject {
    store: MediaStore;
    /** The local URI of a file with this content. */
    fileWith(content: string): string;
    read(url: string): Promise<string>;
}

export function describeMediaStore(name: string, { store, fileWith, read }: Subject) {
    const newKey = () => `space_user_${Math.random().toString(36).slice(2)}.jpg`;

    describe(`MediaStore: ${name}`, () => {
        test("gives back what was put, also when the put is repeated", async () => {
            const [key, file] = [newKey(), fileWith("a photo")];
            await store.put(key, file);
            await store.put(key, file);
            expect(await read(await store.getUrl(key))).toBe("a photo");
        });

        test("has no URL for a key that was never stored, and lets it be removed", async () => {
            const key = newKey();
            await store.remove(key);
            expect(await store.getUrl(key)).toBeUndefined();
        });

        test("removes one photo and leaves the others", async () => {
            const [removed, kept] = [newKey(), newKey()];
            for (const key of [removed, kept]) await store.put(key, fileWith(key));
            await store.remove(removed);
            expect(await store.getUrl(removed)).toBeUndefined();
            expect(await read(await store.getUrl(kept))).toBe(kept);
        });
    });
}
