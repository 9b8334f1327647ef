import { ROUTINE_KIND_NAMES } from "@/src/model/starterRoutine";
import type { Texts } from "../../Texts";

export const kinds: Texts["kinds"] = { ...ROUTINE_KIND_NAMES.de, note: "Notiz" };

export const potty: Texts["potty"] = { pee: "Pipi", poop: "Kot", accident: "Malheur" };

export const journal: Texts["journal"] = {
    all: "Alle",
    filter: "Nach Art filtern",
    find: "Suchen oder zu einem Datum springen",
    closeFinder: "Suche schließen",
    search: "Suche",
    searchHint: "Notizen, Namen",
    jump: "Zum Datum",
    empty: "Noch nichts eingetragen",
    emptyText: "Jeder Tipp unter „Heute“ landet hier, sichtbar für die ganze Familie.",
    start: "Etwas eintragen",
    noMatch: "Nichts gefunden",
    noMatchText: "Versuche eine andere Art, ein anderes Wort oder Datum.",
    showAll: "Alles anzeigen",
};

export const event: Texts["event"] = {
    title: "Eintrag",
    edit: "Eintrag bearbeiten",
    kind: "Art",
    details: "Details",
    note: "Notiz",
    noteHint: "Etwas, das du festhalten möchtest?",
    loggedBy: "Eingetragen von",
    earlier: "Es war früher",
    ended: "Ende",
    endDate: "Enddatum",
    endTime: "Endzeit",
    addEnd: "Ende hinzufügen",
    removeEnd: "Ende entfernen",
    restored: "Aus einer Sicherung wiederhergestellt",
    refused:
        "Der Server hat diesen Eintrag nicht angenommen. Er bleibt auf diesem Gerät und in Sicherungen und wird erneut gesendet.",
    gone: "Diesen Eintrag gibt es nicht mehr",
    goneText: "Er wurde zurückgenommen oder gelöscht.",
    deleting: {
        title: "Diesen Eintrag löschen?",
        message: "Er wird samt Notiz und Foto für die ganze Familie entfernt.",
        yes: "Löschen",
    },
};
