import type { EventKind } from "@/src/model/entities";

export type Scheme = "light" | "dark";

export const PALETTE_IDS = ["apricot", "meadow", "ocean", "berry", "lavender"] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

/** `tint` is a ground for accent text, and `wash` the top of the gradient behind a header. */
export const PALETTES: Record<PaletteId, Record<Scheme, { accent: string; tint: string; wash: string }>> = {
    apricot: {
        light: { accent: "#AD420C", tint: "#FEEDDF", wash: "#FFE2C9" },
        dark: { accent: "#FFAD73", tint: "#40302A", wash: "#3A2A24" },
    },
    meadow: {
        light: { accent: "#1C6E42", tint: "#E3F4E9", wash: "#D3EFDC" },
        dark: { accent: "#7CD9A3", tint: "#1F3B34", wash: "#19342C" },
    },
    ocean: {
        light: { accent: "#0E62A3", tint: "#E3F1FC", wash: "#D2E8FB" },
        dark: { accent: "#7FC4FA", tint: "#1D3650", wash: "#172E47" },
    },
    berry: {
        light: { accent: "#AC2463", tint: "#FDE9F1", wash: "#FCDBE9" },
        dark: { accent: "#FB9BC4", tint: "#44283C", wash: "#3B2033" },
    },
    lavender: {
        light: { accent: "#6540BF", tint: "#F0EAFD", wash: "#E5DCFC" },
        dark: { accent: "#C2ABFF", tint: "#332F55", wash: "#2B2649" },
    },
};

const LIGHT_NEUTRALS = {
    ground: "#FAF8F5",
    card: "#FFFFFF",
    border: "#E8E4DE",
    outline: "#8D919A",
    text: "#20252F",
    muted: "#595F6B",
    onAccent: "#FFFFFF",
    danger: "#B8123A",
    dangerTint: "#FDE9EC",
    warning: "#7D5200",
    warningTint: "#FFF1CF",
    scrim: "#0B0E1499",
    shadow: "#0B0E1433",
};

export type Neutrals = typeof LIGHT_NEUTRALS;

export const NEUTRALS: Record<Scheme, Neutrals> = {
    light: LIGHT_NEUTRALS,
    dark: {
        ground: "#12171F",
        card: "#1D2430",
        border: "#313A49",
        outline: "#717B8C",
        text: "#F3F4F6",
        muted: "#B0B8C5",
        onAccent: "#171B22",
        danger: "#FF9F96",
        dangerTint: "#45262A",
        warning: "#F7CE72",
        warningTint: "#3D3420",
        scrim: "#000000B3",
        shadow: "#00000099",
    },
};

export interface Hue {
    ink: string;
    tint: string;
}

/** The same in every palette, so that a kind is known by its colour on every screen and chart. */
export const KIND_HUES: Record<Scheme, Record<EventKind, Hue>> = {
    light: {
        potty: { ink: "#0A6888", tint: "#DAF1F9" },
        meal: { ink: "#8F5400", tint: "#FFEDC7" },
        walk: { ink: "#28702F", tint: "#DFF3DC" },
        nap: { ink: "#5349B8", tint: "#E8E6FD" },
        train: { ink: "#AE2C5F", tint: "#FDE3EC" },
        note: { ink: "#58534B", tint: "#EEEAE3" },
    },
    dark: {
        potty: { ink: "#7AD3F0", tint: "#173846" },
        meal: { ink: "#FAC768", tint: "#3E331E" },
        walk: { ink: "#92DB94", tint: "#203B2A" },
        nap: { ink: "#BAB4FF", tint: "#2E2F57" },
        train: { ink: "#FBA0C1", tint: "#44263A" },
        note: { ink: "#D3CFC7", tint: "#30353F" },
    },
};

/** For what must look the same in the dark: a QR code, and the photo viewer. */
export const FIXED = { white: "#FFFFFF", black: "#000000" } as const;
