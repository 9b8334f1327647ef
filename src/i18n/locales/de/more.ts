import type { Texts } from "../../Texts";

export const more: Texts["more"] = {
    puppy: "Welpe",
    family: "Familie",
    app: "App und Daten",
    account: "Konto",
    about: "Pupfolk {{version}}. Die App führt Buch und gibt keinen tierärztlichen Rat.",
};

export const settings: Texts["settings"] = {
    title: "Einstellungen",
    detail: "Farben, Sprache, Einheiten",
    palette: "Farben",
    palettes: { apricot: "Aprikose", meadow: "Wiese", ocean: "Meer", berry: "Beere", lavender: "Lavendel" },
    makeDefault: "Als Standard der Familie setzen",
    appearance: "Erscheinungsbild",
    language: "Sprache",
    units: "Einheiten",
    options: {
        system: "System",
        light: "Hell",
        dark: "Dunkel",
        en: "English",
        de: "Deutsch",
        kg: "kg",
        lb: "lb und oz",
    },
};
