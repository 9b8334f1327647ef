/** In place of the phone's file system and share sheet. `shared` holds what was handed out. */
export function memoryFiles() {
    const photos = new Map<string, string>();
    const shared: { name: string; text: string }[] = [];
    return {
        shared,
        photos: {
            keep: async (key, uri) => void photos.set(key, uri),
            uriOf: async (key) => photos.get(key),
            drop: async (key) => void photos.delete(key),
            keys: async () => [...photos.keys()],
        },
        saveAndShare: async ({ name, parts }) => void shared.push({ name, text: [...parts].join("") }),
        printAndShare: async ({ name, html }) => void shared.push({ name, text: html }),
        pick: async () => undefined,
        clearSaved: async () => void shared.splice(0),
    };
}

export function pickedFile(content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    return { size: bytes.length, bytes: async () => bytes };
}
