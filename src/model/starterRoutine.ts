import type { RoutineItem, RoutineKind } from "./entities";

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The server labels a new routine, so these names live in the model; the app's texts reuse them. */
export const ROUTINE_KIND_NAMES: Record<Language, Record<RoutineKind, string>> = {
    en: { potty: "Potty", meal: "Meal", walk: "Walk", nap: "Nap", train: "Train" },
    de: { potty: "Lösen", meal: "Futter", walk: "Gassi", nap: "Schlaf", train: "Training" },
};

const STEPS: readonly (readonly [time: string, kind: RoutineKind])[] = [
    ["07:00", "potty"],
    ["07:15", "meal"],
    ["08:00", "nap"],
    ["10:00", "walk"],
    ["12:00", "meal"],
    ["12:15", "potty"],
    ["14:00", "train"],
    ["15:00", "nap"],
    ["17:30", "meal"],
    ["18:00", "walk"],
    ["21:30", "potty"],
];

export function starterRoutine(language: Language): RoutineItem[] {
    return STEPS.map(([time, kind], order) => ({ time, kind, label: ROUTINE_KIND_NAMES[language][kind], order }));
}
