import type { MediaStore } from "@/src/services/MediaStore";
import { phonePhotoFolder } from "@/src/services/phone/phonePhotoFolder";

const folder = phonePhotoFolder("local-media");

/** "Uploads" to a second folder on the same phone. */
export const phoneMediaStore: MediaStore = { put: folder.keep, getUrl: folder.uriOf, remove: folder.drop };
