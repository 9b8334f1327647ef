import type { Texts } from "../../Texts";

export const family: Texts["family"] = {
    title: "Mitglieder und Einladungen",
    members: "Mitglieder",
    yours: "Deine Familien",
    switch: "Familie wechseln",
    startOwn: "Eigene Familie anlegen",
    you: "Du",
    roles: { owner: "Verwaltet den Bereich", member: "Mitglied" },
    rename: "Deinen Namen ändern",
    renameHint: "Frühere Einträge behalten den damaligen Namen.",
    ownerInvites: "Weitere Personen kann einladen, wer den Bereich verwaltet.",
    remove: "{{name}} entfernen",
    removal: {
        title: "{{name}} entfernen?",
        message:
            "Der Zugriff endet sofort, und deine offenen Einladungscodes werden widerrufen. Frühere Einträge bleiben.",
        yes: "Entfernen",
    },
    leave: {
        button: "Diese Familie verlassen",
        title: "Diese Familie verlassen?",
        message: "Deine Einträge bleiben dort. Zum Zurückkommen brauchst du einen Code.",
        unsent_one:
            "{{count}} Eintrag ist nicht synchronisiert und geht verloren. Exportiere vorher eine Sicherung, um ihn zu behalten.",
        unsent_other:
            "{{count}} Einträge sind nicht synchronisiert und gehen verloren. Exportiere vorher eine Sicherung, um sie zu behalten.",
        yes: "Verlassen",
    },
    join: {
        title: "Familie beitreten",
        text: "Gib den sechsstelligen Code ein, den du bekommen hast. Der Beitritt ist kostenlos.",
        code: "Einladungscode",
        join: "Beitreten",
        accountFirst:
            "Du brauchst ein kostenloses Konto, damit die Familie sieht, wer was einträgt. Den Code merken wir uns.",
    },
    invites: {
        title: "Einladungen",
        text: "Ein Code gilt {{days}} Tage und für bis zu {{max}} Personen. Der Beitritt ist kostenlos.",
        create: "Einladungscode erstellen",
        offline: "Um Codes zu sehen und zu erstellen, brauchst du Empfang.",
        until: "Bis {{date}}",
        uses: "{{used}} von {{max}} genutzt",
        states: { revoked: "Widerrufen", expired: "Abgelaufen", "used-up": "Aufgebraucht" },
        show: "{{code}} anzeigen und teilen",
        revoke: "{{code}} widerrufen",
        revoking: {
            title: "{{code}} widerrufen?",
            message: "Damit kann niemand mehr beitreten. Wer schon dabei ist, bleibt.",
            yes: "Widerrufen",
        },
        dialogTitle: "Scannen oder eintippen",
        qr: "QR-Code für {{link}}",
        message: "Hilf uns in Pupfolk mit unserem Welpen. Tritt mit dem Code {{code}} bei oder öffne {{link}}",
    },
    ended: {
        removed: {
            title: "Du bist nicht mehr in dieser Familie",
            text: "Dein Zugriff auf das Tagebuch für {{puppy}} ist beendet, und es wurde von diesem Gerät entfernt.",
        },
        deleted: {
            title: "Dieser Bereich wurde gelöscht",
            text: "Das Tagebuch für {{puppy}} wurde gelöscht und von diesem Gerät entfernt.",
        },
        unsent_one:
            "{{count}} Eintrag von dir wurde nie gesendet. Speichere ihn jetzt als Datei; mit „Weiter“ wird er entfernt.",
        unsent_other:
            "{{count}} Einträge von dir wurden nie gesendet. Speichere sie jetzt als Datei; mit „Weiter“ werden sie entfernt.",
        save: "Ungesendetes speichern",
    },
};
