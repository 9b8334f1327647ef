import type { Texts } from "../../Texts";

export const today: Texts["today"] = {
    log: "{{kind}} eintragen",
    last: "zuletzt {{when}} von {{name}}",
    logEarlier: "Nachtragen",
    lateTitle: "{{kind}}: Wann war das?",
    logged: "{{kind}} eingetragen",
    echo: "{{name}} hat das {{when}} auch eingetragen",
    undo: "Rückgängig",
    addNote: "Notiz/Foto",
    sincePotty: "Seit dem letzten Lösen",
    noPotty: "Noch kein Eintrag",
    usual: "Üblicher Abstand",
    towardUsual: "Bisherige Zeit, gemessen am üblichen Abstand",
    lastPoop: "Letzter Kot",
    since: "Seit {{time}}",
    wokeUp: "Aufgewacht",
    backHome: "Wieder da",
    routine: "Routine heute",
    next: "Als Nächstes",
    pipSays: "Pip sagt",
};
