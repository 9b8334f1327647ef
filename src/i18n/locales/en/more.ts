export const more = {
    puppy: "Puppy",
    family: "Family",
    app: "App and data",
    account: "Account",
    about: "Pupfolk {{version}}. It keeps records and gives no veterinary advice.",
};

export const settings = {
    title: "Settings",
    detail: "Palette, language, units",
    palette: "Palette",
    palettes: { apricot: "Apricot", meadow: "Meadow", ocean: "Ocean", berry: "Berry", lavender: "Lavender" },
    makeDefault: "Make it the family's default",
    appearance: "Appearance",
    language: "Language",
    units: "Units",
    options: {
        system: "System",
        light: "Light",
        dark: "Dark",
        en: "English",
        de: "Deutsch",
        kg: "kg",
        lb: "lb and oz",
    },
};
