import type { Texts } from "../../Texts";

export const plan: Texts["plan"] = {
    title: "Abo",
    paywallTitle: "Wähle dein Abo",
    pitch: "Ein Abo gilt für dich und bis zu {{helpers}} Helfende: Tagebuch, Routine, Gesundheitsakte und Tierarztbericht.",
    plans: "Laufzeiten",
    names: { monthly: "Monatlich", semiannual: "Halbjährlich", yearly: "Jährlich" },
    prices: { monthly: "{{price}} pro Monat", semiannual: "{{price}} pro Halbjahr", yearly: "{{price}} pro Jahr" },
    saving: "−{{percent}} %",
    startTrial: "{{days}} Tage kostenlos testen",
    subscribe: "Abonnieren",
    trialTerms:
        "{{days}} Tage kostenlos, danach {{price}}. Das Abo verlängert sich, bis du es in deinem Store-Konto kündigst. Kündige spätestens einen Tag vor Ende des Tests, dann zahlst du nichts.",
    terms: "{{price}}. Das Abo verlängert sich, bis du es in deinem Store-Konto kündigst.",
    restore: "Kauf wiederherstellen",
    joinInstead: "Lieber einer Familie beitreten",
    cannotSell:
        "Diese Version von Pupfolk kann keine Abos verkaufen. Mit einem Code kannst du trotzdem einer Familie beitreten.",
    unreachable: "Der Store antwortet nicht, deshalb können wir keine Abos zeigen.",
    remarks: {
        slow: "Der Store braucht länger als sonst. Dein Kauf geht nicht verloren, wenn du die App schließt.",
        cancelled: "Kauf abgebrochen. Es wurde nichts abgebucht.",
        ranOut: "Dieses Abo ist beendet. Wähle eine Laufzeit, um weiterzumachen.",
    },
    statuses: { trial: "Testphase", active: "Aktiv", grace: "Zahlung offen", expired: "Beendet" },
    dates: {
        trial: "Der Test endet am {{date}}",
        active: "Bezahlt bis {{date}}",
        grace: "Der Store konnte nicht abbuchen. Eintragen geht noch bis {{date}}.",
        expired: "Beendet am {{date}}",
    },
    change: "Laufzeit ändern",
    renew: "Abo verlängern",
    upToDate: "Dein Abo ist auf dem neuesten Stand.",
    yoursEnded: "Dein Abo ist beendet",
    ownersEnded: "Das Abo dieses Bereichs ist beendet",
    readOnly: "Lesen und Exportieren geht weiter.",
    checkAgain: "Erneut prüfen",
    stillEnded: "Das Abo wurde noch nicht verlängert.",
    renewed: "Das Abo wurde verlängert.",
};
