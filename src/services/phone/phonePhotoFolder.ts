import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFolder } from "@/src/services/DeviceFiles";

/** A folder among the app's documents. It is found anew each time, since iOS moves it when the app is updated. */
export function appFolder(name: string): Directory {
    const folder = new Directory(Paths.document, name);
    folder.create({ idempotent: true });
    return folder;
}

export function phonePhotoFolder(name: string): PhotoFolder {
    const fileOf = (key: string): File => new File(appFolder(name), key);
    return {
        async keep(key, sourceUri) {
            await new File(sourceUri).copy(fileOf(key), { overwrite: true });
        },
        async uriOf(key) {
            const file = fileOf(key);
            return file.exists ? file.uri : undefined;
        },
        async drop(key) {
            const file = fileOf(key);
            if (file.exists) file.delete();
        },
        async keys() {
            return appFolder(name)
                .list()
                .map((file) => file.name);
        },
    };
}
