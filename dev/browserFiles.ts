import { getDocumentAsync } from "expo-document-picker";
import { del, get, keys, set } from "idb-keyval";
import type { DeviceFiles } from "@/src/services/DeviceFiles";

function urlOf(parts: BlobPart[], type: string): string {
    return URL.createObjectURL(new Blob(parts, { type }));
}

/** In a browser, photos live in IndexedDB, a saved file is a download and a PDF is a printable page. */
export const browserFiles: DeviceFiles = {
    photos: {
        keep: async (key, sourceUri) => set(key, await (await fetch(sourceUri)).arrayBuffer()),
        async uriOf(key) {
            const photo = await get<ArrayBuffer>(key);
            return photo && urlOf([photo], "image/jpeg");
        },
        drop: (key) => del(key),
        keys: () => keys<string>(),
    },

    async saveAndShare({ name, parts }) {
        const href = urlOf([...parts], "application/octet-stream");
        Object.assign(document.createElement("a"), { href, download: name }).click();
    },

    async printAndShare({ html }) {
        if (!window.open(urlOf([html], "text/html"))) throw new Error("The browser blocked the report's window");
    },

    async pick() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },

    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

    // Downloads belong to the browser.
    clearSaved: () => Promise.resolve(),
};
