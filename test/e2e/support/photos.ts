import sharp from "sharp";
import { PORTS } from "@/dev/addresses";

/** As a camera held upright saves it: on its side, with orientation 6 and a location. Turned upright, its top is red. */
export function cameraJpeg(width: number, height: number) {
    return sharp({ create: { width: width / 2, height, channels: 3, background: "#d33" } })
        .extend({ right: width / 2, background: "#36c" })
        .withMetadata({ orientation: 6 })
        .withExifMerge({
            IFD3: {
                GPSLatitudeRef: "N",
                GPSLatitude: "51/1 30/1 0/1",
                GPSLongitudeRef: "W",
                GPSLongitude: "0/1 7/1 0/1",
            },
        })
        .jpeg()
        .toBuffer();
}

export async function storedPhoto(key = "none") {
    const response = await fetch(`http://127.0.0.1:${PORTS.media}/${key}`);
    return response.ok ? Buffer.from(await response.arrayBuffer()) : undefined;
}
