import type { EventKind } from "@/src/model/entities";
import { recordOf } from "@/src/utils/lists";
import {
    KIND_HUES,
    NEUTRALS,
    PALETTES,
    PALETTE_IDS,
    type Hue,
    type Neutrals,
    type PaletteId,
    type Scheme,
} from "./palettes";

export interface Theme {
    paletteId: PaletteId;
    scheme: Scheme;
    colors: Neutrals & (typeof PALETTES)[PaletteId][Scheme];
    kinds: Record<EventKind, Hue>;
}

export type Tone = "text" | "muted" | "accent" | "onAccent" | "danger" | "warning";

const THEMES = recordOf(PALETTE_IDS, (paletteId) =>
    recordOf(["light", "dark"], (scheme): Theme => ({
        paletteId,
        scheme,
        colors: { ...NEUTRALS[scheme], ...PALETTES[paletteId][scheme] },
        kinds: KIND_HUES[scheme],
    })),
);

/** A palette that this version does not know, as a newer phone may have chosen, gives the first. */
export function themeFor(paletteId: string | undefined, scheme: Scheme): Theme {
    return THEMES[PALETTE_IDS.find((id) => id === paletteId) ?? PALETTE_IDS[0]][scheme];
}
