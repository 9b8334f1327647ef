import type { Texts } from "../../Texts";

export const common: Texts["common"] = {
    appName: "Pupfolk",
    back: "Zurück",
    cancel: "Abbrechen",
    close: "Schließen",
    continue: "Weiter",
    done: "Fertig",
    save: "Speichern",
    edit: "Bearbeiten",
    delete: "Löschen",
    copy: "Kopieren",
    copied: "Kopiert",
    share: "Teilen",
    choose: "Auswählen",
    clear: "{{field}} leeren",
    date: "Datum",
    time: "Uhrzeit",
    outOf: "{{part}} von {{whole}}",
    tryAgain: "Erneut versuchen",
    loading: "Lädt …",
    loadingHistory: "Ältere Einträge sind noch auf dem Weg zu diesem Gerät.",
    notSynced: "Nicht synchronisiert",
    notEnoughData: "Zu wenig Daten",
    offline: "Offline. Einträge werden später gesendet.",
    cannotShare: "Teilen ist auf diesem Gerät nicht möglich.",
    checkFields: "Bitte prüfe die markierten Felder.",
    discard: {
        title: "Änderungen verwerfen?",
        message: "Deine Eingaben sind noch nicht gespeichert.",
        yes: "Verwerfen",
        no: "Weiter bearbeiten",
    },
    breakdown: { title: "Etwas ist schiefgelaufen", text: "Alle deine Einträge sind weiterhin gespeichert." },
    missingSettings: {
        title: "Dieser Build hat keinen Server",
        text: "Trage diese Werte in .env ein und baue erneut:",
    },
};

export const tabs: Texts["tabs"] = {
    today: "Heute",
    journal: "Tagebuch",
    routine: "Routine",
    health: "Akte",
    more: "Mehr",
};

export const units: Texts["units"] = {
    today: "Heute",
    yesterday: "Gestern",
    justNow: "gerade eben",
    ago: "vor {{length}}",
    minutes: "{{minutes}} min",
    hoursMinutes: "{{hours}} h {{minutes}} min",
    daysHours: "{{days}} T. {{hours}} h",
    days_one: "{{count}} Tag",
    days_other: "{{count}} Tage",
    weeks_one: "{{count}} Woche",
    weeks_other: "{{count}} Wochen",
    months_one: "{{count}} Monat",
    months_other: "{{count}} Monate",
    years_one: "{{count}} Jahr",
    years_other: "{{count}} Jahre",
};

export const photo: Texts["photo"] = {
    label: "Foto",
    take: "Foto aufnehmen",
    choose: "Foto auswählen",
    remove: "Foto entfernen",
    open: "Foto öffnen",
    unavailable: "Dieses Foto ist auf diesem Gerät gerade nicht verfügbar.",
    denied: "Pupfolk darf die Kamera nicht nutzen. Du kannst es in den Einstellungen erlauben.",
    openSettings: "Einstellungen öffnen",
};
