import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { DeviceFiles } from "@/src/services/DeviceFiles";
import { appFolder, phonePhotoFolder } from "./phonePhotoFolder";

const SAVED = "exports";

const FILE_TYPES = {
    json: { mimeType: "application/json", UTI: "public.json" },
    csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
    pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/** In points. */
const PAPER = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
/** iOS takes its margins from here, Android from the page's own `@page` rule. */
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const phoneFiles: DeviceFiles = {
    photos: phonePhotoFolder("photos"),

    async saveAndShare({ name, type, parts }) {
        // Written under another name first, so that a full disk never leaves half a backup that looks whole.
        const draft = new File(appFolder(SAVED), "draft");
        draft.create({ overwrite: true });
        for (const part of parts) draft.write(part, { append: true });
        const file = new File(appFolder(SAVED), name);
        await draft.move(file, { overwrite: true });
        await shareAsync(file.uri, FILE_TYPES[type]);
    },

    async printAndShare({ name, html, paper }) {
        const printed = await printToFileAsync({ html, ...PAPER[paper], margins: MARGINS });
        const file = new File(appFolder(SAVED), name);
        await new File(printed.uri).move(file, { overwrite: true });
        await shareAsync(file.uri, FILE_TYPES.pdf);
    },

    async pick() {
        // Any type: mail and cloud apps often label a .json file as plain bytes.
        const [asset] = (await getDocumentAsync()).assets ?? [];
        if (!asset) return undefined;
        // The picker leaves a copy in the cache each time. This way there is one at most, and signing out clears it.
        const file = new File(appFolder(SAVED), "picked");
        await new File(asset.uri).move(file, { overwrite: true });
        return { size: file.size, bytes: () => file.bytes() };
    },

    deleteTemporaryFile(uri) {
        const file = new File(uri);
        if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },

    async clearSaved() {
        appFolder(SAVED).delete();
    },
};
