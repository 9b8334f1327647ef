import type { Texts } from "../../Texts";

export const routine: Texts["routine"] = {
    example: "Diese Routine ist ein Beispiel. Passe sie nach dem Rat deiner Tierarztpraxis an.",
    ticksItself: "Ein Schritt hakt sich selbst ab, wenn du seine Art bis zu 90 Minuten davor oder danach einträgst.",
    ownerEdits: "Ändern kann sie nur, wer den Bereich verwaltet.",
    add: "Schritt hinzufügen",
    newStep: "Neuer Schritt",
    editStep: "Schritt bearbeiten",
    label: "Bezeichnung",
    moveUp: "Nach oben",
    moveDown: "Nach unten",
    empty: "Noch keine Routine",
    emptyText: "Füge mit dem Plus einen Schritt hinzu oder beginne mit unserem Beispiel.",
    emptyForMember: "Sobald es Schritte gibt, stehen sie hier.",
    reset: "Auf Beispielroutine zurücksetzen",
    resetting: {
        title: "Routine zurücksetzen?",
        message: "Deine Schritte werden durch die Beispielroutine ersetzt. Das Tagebuch bleibt, wie es ist.",
        yes: "Zurücksetzen",
    },
    deleting: {
        title: "Diesen Schritt löschen?",
        message: "Er wird bei allen aus der Routine entfernt.",
        yes: "Löschen",
    },
};
