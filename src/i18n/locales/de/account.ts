import type { Texts } from "../../Texts";

export const account: Texts["account"] = {
    tagline: "Der Tag deines Welpen,\ngeteilt mit allen, die helfen.",
    promises: {
        tap: "Ein Tipp genügt, auch ohne Empfang",
        shared: "Familie, Gassi-Service und Sitter auf einem Stand",
        vet: "Gesundheitsakte und Bericht für die Praxis",
    },
    name: "Name",
    nameHint: "Steht neben deinen Einträgen.",
    email: "E-Mail",
    password: "Passwort",
    passwordHint: "Mindestens {{min}} Zeichen.",
    showTyped: "Eingabe anzeigen",
    hideTyped: "Eingabe verbergen",
    signUp: "Konto erstellen",
    signUpTitle: "Erstelle dein Konto",
    signIn: "Anmelden",
    signInTitle: "Willkommen zurück",
    haveAccount: "Ich habe schon ein Konto",
    forgot: "Passwort vergessen?",
    reset: {
        title: "Passwort vergessen",
        text: "Wir schicken dir einen Link, mit dem du ein neues wählst.",
        send: "Link senden",
        sentTitle: "Schau in dein Postfach",
        sent: "Falls es für {{email}} ein Konto gibt, ist ein Link unterwegs.",
    },
    signOut: "Abmelden",
    signOutTitle: "Jetzt abmelden?",
    signOutUnsent_one:
        "{{count}} Eintrag ist noch nicht synchronisiert. Er bleibt auf diesem Gerät und wird gesendet, wenn du dich hier wieder anmeldest.",
    signOutUnsent_other:
        "{{count}} Einträge sind noch nicht synchronisiert. Sie bleiben auf diesem Gerät und werden gesendet, wenn du dich hier wieder anmeldest.",
    signOutOffline: "Du bist offline und brauchst Empfang, um dich wieder anzumelden.",
    start: {
        hello: "Hallo, {{name}}",
        text: "Um wessen Welpen kümmerst du dich?",
        looking: "Wir suchen deine Familie …",
        joinDetail: "Kostenlos, mit Einladungscode",
        ownDetail: "Ein Abo gilt für alle, die helfen",
    },
};

export const deletion: Texts["deletion"] = {
    space: "Bereich löschen",
    account: "Konto löschen",
    spaceText:
        "Tagebuch, Routine, Gesundheitsakte und Fotos deines Bereichs werden für die ganze Familie gelöscht. Das lässt sich nicht rückgängig machen.",
    accountText:
        "Dein Konto wird endgültig gelöscht. Was du für andere Familien eingetragen hast, bleibt dort unter deinem Namen.",
    backupTitle: "Sichere vorher deine Daten",
    word: "LÖSCHEN",
    type: "Tippe {{word}} zur Bestätigung",
    billing: "Das Löschen kündigt kein Abo. Der Store bucht weiter ab, bis du es dort kündigst.",
    spaceDone: "Der Bereich wurde gelöscht.",
    accountDone: "Dein Konto wurde gelöscht.",
};
