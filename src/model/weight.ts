export const WEIGHT_UNITS = ["kg", "lb"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const KG_PER_POUND = 0.45359237;
export const OUNCES_PER_POUND = 16;
export const KG_PER_OUNCE = KG_PER_POUND / OUNCES_PER_POUND;

/** Weights are stored to the gram, which gives back any tenth of an ounce. */
export function roundToGram(kg: number): number {
    return Math.round(kg * 1000) / 1000;
}

export function inPoundsAndOunces(kg: number): { pounds: number; ounces: number } {
    const tenths = Math.round((kg / KG_PER_OUNCE) * 10);
    const tenthsPerPound = OUNCES_PER_POUND * 10;
    return { pounds: Math.floor(tenths / tenthsPerPound), ounces: (tenths % tenthsPerPound) / 10 };
}
