import type { Services } from "@/src/services/Services";
import { unsentFolder, type SpaceAddress } from "@/src/services/storage/keys";
import { keysUnder, readJson, saveJson } from "@/src/services/storage/KeyValueStore";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { chunk } from "@/src/utils/lists";
import { belongsTo, photoPrefix } from "./photoKeys";

const KEYS_PER_LIST = 20;

function listsFolder(address: SpaceAddress): string {
    return `${unsentFolder(address)}/photo-removals`;
}

/** Notes every photo of a space that is about to be deleted, while its documents still name them. */
export async function notePhotosForRemoval(
    { storage }: Services,
    address: SpaceAddress,
    data: SpaceReader,
): Promise<void> {
    const holders = [...(await data.find("events", { tag: "photo" })), ...(await data.find("puppies"))];
    const keys = holders.flatMap(({ photoKey }) => (photoKey && belongsTo(address.spaceId, photoKey) ? photoKey : []));
    for (const list of chunk(keys, KEYS_PER_LIST)) await saveJson(storage, `${listsFolder(address)}/${list[0]}`, list);
}

/** Removes the noted photos from the media store, and this person's photos of the space from the phone. */
export async function removeSpacePhotos({ storage, media, files }: Services, address: SpaceAddress): Promise<void> {
    for (const list of await keysUnder(storage, listsFolder(address))) {
        const keys = (await readJson<string[]>(storage, list)) ?? [];
        await Promise.all(keys.map((key) => media?.remove(key)));
        await storage.multiRemove([list]);
    }
    const prefix = photoPrefix(address.spaceId, address.userId);
    for (const key of await files.photos.keys()) if (key.startsWith(prefix)) await files.photos.drop(key);
}
