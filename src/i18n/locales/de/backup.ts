import type { Texts } from "../../Texts";

export const backup: Texts["backup"] = {
    title: "Sicherung und CSV",
    export: "Sicherung exportieren",
    exportTitle: "Sicherung",
    exportDetail: "Alles außer Bildern",
    exportText:
        "Eine Datei mit Profil, Routine, Tagebuch und Gesundheitsakte, auch mit nicht synchronisierten Einträgen. Sie enthält keine Bilder.",
    preparing: "Alles wird gesammelt …",
    csvTitle: "Tabelle",
    csvText: "Das Tagebuch mit einer Zeile pro Eintrag, für Excel und Co.",
    csv: "Tagebuch als CSV",
    minutes: "Minuten",
    restoreTitle: "Sicherung einspielen",
    restoreText: "Ergänzt, was diesem Bereich fehlt. Bevor sich etwas ändert, siehst du, was das ist.",
    choose: "Datei auswählen",
    restore: "Einspielen",
    progress: "Fortschritt",
    sending: "Auf diesem Gerät eingespielt. Jetzt geht alles an die Familie; du kannst diese Seite verlassen.",
    restored: "Eingespielt und synchronisiert.",
    preview: {
        events: "Neue Tagebucheinträge",
        healthRecords: "Neue Einträge der Akte",
        known: "Schon vorhanden",
        deleted: "Gelöscht, bleibt gelöscht",
    },
    replace: { profile: "Profil ersetzen", routine: "Routine ersetzen" },
    steps_one: "{{count}} Schritt",
    steps_other: "{{count}} Schritte",
    faults: {
        tooLarge: "Diese Datei ist größer als {{max}} MB. Es wurde nichts geändert.",
        unreadable:
            "Diese Datei ist beschädigt oder keine Sicherung: Sie lässt sich nicht als JSON in UTF-8 lesen. Es wurde nichts geändert.",
        foreign: "Diese Datei ist keine Pupfolk-Sicherung. Es wurde nichts geändert.",
        newer: "Diese Sicherung stammt aus einer neueren Version von Pupfolk. Aktualisiere die App, um sie einzuspielen.",
        damaged: "Diese Sicherung ist bei {{place}} beschädigt. Es wurde nichts geändert.",
    },
};
