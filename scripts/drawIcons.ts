import { mkdirSync } from "node:fs";
import { resolve } from "node:path";
import sharp from "sharp";
import appConfig from "@/app.json";
import { COAT, TAIL, bandana, body, head, type Shape } from "@/src/shared/companion/artwork";
import { PALETTES } from "@/src/shared/theme/palettes";

const FOLDER = resolve(__dirname, "../assets/images");
const GROUND = appConfig.expo.android.adaptiveIcon.backgroundColor;
const { accent } = PALETTES.apricot.light;

function paths(shapes: Shape[], paint: (color: string) => string = (color) => color): string {
    const attributes = ({ fill, stroke, strokeWidth }: Shape): string =>
        stroke ? `fill="none" stroke="${paint(stroke)}" stroke-width="${strokeWidth}"` : `fill="${paint(fill)}"`;
    return shapes.map((shape) => `<path d="${shape.d}" ${attributes(shape)}/>`).join("");
}

/** Pip's head and bandana, centred. */
function portrait(scale: number, paint?: (color: string) => string): string {
    const drawing = paths([...bandana(accent), ...head("greeting")], paint);
    return `<g transform="translate(100 100) scale(${scale}) rotate(-6) translate(-100 -84)">${drawing}</g>`;
}

function picture(content: string, size = 1024): sharp.Sharp {
    const frame = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" width="${size}" height="${size}"`;
    return sharp(Buffer.from(`<svg ${frame} stroke-linecap="round" stroke-linejoin="round">${content}</svg>`));
}

// Android shows at least the middle 61% of an adaptive icon, and tints the monochrome one by its opacity alone.
const stencil = portrait(0.72, (color) =>
    color === COAT.dark ? "black" : [COAT.ear, accent].includes(color) ? "#999" : "white",
);

const PICTURES = {
    // The App Store refuses an icon with an alpha channel.
    icon: picture(portrait(1.08)).flatten({ background: GROUND }),
    "adaptive-icon": picture(portrait(0.72)),
    "monochrome-icon": picture(
        `<mask id="pip">${stencil}</mask><rect width="200" height="200" fill="white" mask="url(#pip)"/>`,
    ),
    splash: picture(paths([...TAIL, ...body(accent), ...head("greeting")])),
    favicon: picture(portrait(1.25), 96),
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, image] of Object.entries(PICTURES)) void image.png().toFile(`${FOLDER}/${name}.png`);
