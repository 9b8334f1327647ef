import type { Texts } from "../../Texts";

export const puppy: Texts["puppy"] = {
    title: "Welpenprofil",
    unnamed: "den Welpen",
    createTitle: "Wer ist dein Welpe?",
    createText: "Nur der Name ist nötig. Den Rest kannst du später ergänzen.",
    create: "Bereich anlegen",
    name: "Name",
    breed: "Rasse",
    sex: "Geschlecht",
    sexes: { female: "Hündin", male: "Rüde", unknown: "Unbekannt" },
    age: "Alter",
    birthDate: "Geburtsdatum",
    homeDate: "Einzug",
    forCareCard: "Für die Infokarte",
    careNotes: "Hinweise zur Betreuung",
    careNotesHint: "Futter, Hausregeln, wo was liegt.",
    vetPhone: "Telefon der Praxis",
    microchip: "Mikrochip",
    ownerEdits: "Das Profil kann nur ändern, wer den Bereich verwaltet.",
};

export const care: Texts["care"] = {
    title: "Infokarte",
    addNotes: "Trage Futter, Hausregeln und die Nummer der Praxis im Profil ein. Wer übernimmt, findet sie dann hier.",
    noNotes: "Es gibt noch keine Hinweise.",
    call: "Praxis anrufen: {{phone}}",
    cannotCall: "Es wurde kein Anruf gestartet.",
    given: "Um {{time}} von {{name}} gegeben",
    due: "Fällig am {{date}}, nicht als gegeben eingetragen",
    sections: {
        next: { title: "Als Nächstes in der Routine", empty: "Heute steht nichts mehr an." },
        medicine: { title: "Medikamente heute", empty: "Heute nichts eingetragen." },
        latest: { title: "Zuletzt eingetragen", empty: "Bisher nichts." },
    },
};
