import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Failure } from "@/src/model/Failure";

const MAX_SIDE = 1600;
const QUALITY = 0.8;

export type PhotoSource = "camera" | "library";

/** Decoding turns the picture upright, and saving it anew drops all metadata, the location included. */
async function toPlainJpeg(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    // Measured after decoding: the picker's width and height can be those from before the turn.
    const upright = await context.renderAsync();
    const { width, height } = upright;
    const longSide = width > height ? { width: MAX_SIDE } : { height: MAX_SIDE };
    const image = Math.max(width, height) > MAX_SIDE ? await context.resize(longSide).renderAsync() : upright;
    try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
    } finally {
        for (const held of new Set([image, upright, context])) held.release();
    }
}

/** The library opens in the system's own picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<{ uri: string } | "cancelled" | "denied"> {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
    try {
        const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
        const [asset] = (await launch({ mediaTypes: "images" })).assets ?? [];
        return asset ? { uri: await toPlainJpeg(asset.uri) } : "cancelled";
    } catch (error) {
        throw new Failure("photo-unreadable", error);
    }
}
