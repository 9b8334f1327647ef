import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Failure } from "@/src/model/Failure";
import type { DeviceFiles } from "@/src/services/DeviceFiles";

const MAX_SIDE = 1600;
const QUALITY = 0.8;

export type PhotoSource = "camera" | "library";

/** Decoding applies the EXIF orientation, and re-encoding drops all metadata, including the GPS position. */
async function convertToJpeg(sourceUri: string): Promise<string> {
    const context = ImageManipulator.manipulate(sourceUri);
    // The picker can report the width and height from before the EXIF rotation, so measure the decoded image.
    const decodedImage = await context.renderAsync();
    const { width, height } = decodedImage;
    const maxSize = width > height ? { width: MAX_SIDE } : { height: MAX_SIDE };
    const image = Math.max(width, height) > MAX_SIDE ? await context.resize(maxSize).renderAsync() : decodedImage;
    try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
    } finally {
        for (const nativeObject of new Set([image, decodedImage, context])) nativeObject.release();
    }
}

/** The "library" source opens the system picker, which needs no permission. */
export async function pickPhoto(
    source: PhotoSource,
    files: DeviceFiles,
): Promise<{ uri: string } | "cancelled" | "denied"> {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
    try {
        const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
        const [asset] = (await launchPicker({ mediaTypes: "images" })).assets ?? [];
        if (!asset) return "cancelled";
        // The picker's copy is full-size and still contains the GPS position.
        return { uri: await convertToJpeg(asset.uri).finally(() => files.deleteTemporaryFile(asset.uri)) };
    } catch (error) {
        throw new Failure("photo-unreadable", error);
    }
}
