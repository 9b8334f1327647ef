import type { Texts } from "../../Texts";

export const tips: Texts["tips"] = {
    morning: {
        a: "Guten Morgen! Erst raus, dann kuscheln. Nach dem Aufwachen kann ich nicht lange warten.",
        b: "Steck etwas von meinem Frühstück ein. Damit lassen sich gute Ideen prima bezahlen.",
        c: "Wenn jeder Morgen gleich beginnt, verstehe ich schneller, was als Nächstes kommt.",
    },
    day: {
        a: "Etwas vergessen? Halte die Taste gedrückt und wähle eine frühere Zeit.",
        b: "Wenn ich ruhig daliege, ist das der beste Moment, mich leise zu loben.",
        c: "Räum die Hälfte meines Spielzeugs weg. Nächste Woche ist es für mich wieder ganz neu.",
    },
    evening: {
        a: "Wild und zwickig am Abend heißt oft nur müde. Hilf mir beim Runterkommen.",
        b: "Schnüffeln und Kauen beruhigen mich mehr als Rennen.",
        c: "Leg Schuhe und Leine jetzt an die Tür. Heute Nacht wirst du froh darüber sein.",
    },
    night: {
        a: "Halte Nachtgänge langweilig: wenig Licht, wenige Worte, gleich zurück ins Bett.",
        b: "Ich schlafe besser, wenn ich dich in der Nähe atmen höre.",
        c: "Die kurzen Nächte gehen vorbei. Danke, dass du aufstehst.",
    },
    potty: {
        a: "Belohne mich gleich vor Ort, damit ich weiß, wofür.",
        b: "Bleib danach noch kurz draußen, sonst lerne ich, dass damit der Spaß endet.",
        c: "Dieselbe Tür und dieselbe Stelle kann ich mir leichter merken.",
    },
    accident: {
        a: "Das passiert uns allen. Wisch es in Ruhe weg, beim nächsten Mal klappt es wieder.",
        b: "Mit Schnüffeln und Kreiseln sage ich oft, dass es gleich so weit ist.",
        c: "Danke fürs Notieren. Mit ein paar solcher Einträge zeigen die Trends vielleicht ein Muster.",
    },
    meal: {
        a: "Lecker! Viele von uns wollen bald nach dem Fressen raus.",
        b: "Lass mich in Ruhe fressen, dann bleibe ich entspannt, wenn jemand am Napf vorbeigeht.",
        c: "Streu ein paar Brocken zum Suchen aus. Meine Nase liebt Aufgaben.",
    },
    walk: {
        a: "Lass mich schnüffeln. So lese ich die Nachrichten aus der Nachbarschaft.",
        b: "Wenn ich sitze und gucke, nehme ich alles auf. Wir müssen nicht weit kommen.",
        c: "Wenn ich zu dir hochschaue, zeig mir, dass du es bemerkt hast.",
    },
    nap: {
        a: "Psst. Ich sortiere gerade alles, was ich heute gelernt habe.",
        b: "Solange ich schlafe, könntest du auch die Füße hochlegen.",
        c: "Wenn ich aufwache, geht es meistens zuerst nach draußen.",
    },
    train: {
        a: "Ein, zwei Minuten reichen. Hör auf, solange ich noch Lust habe.",
        b: "Wenn es zweimal nicht klappt, mach es leichter. Ich lerne durch Erfolg.",
        c: "Probier es als Nächstes in einem anderen Zimmer. Für mich ist das ein ganz neuer Trick.",
    },
    note: {
        a: "Schreib die kleinen Dinge auf. So klein bleibe ich nicht lange.",
        b: "Jede Woche ein Foto neben demselben Spielzeug zeigt, wie schnell ich wachse.",
        c: "Deine Notizen helfen allen, die sich als Nächstes um mich kümmern.",
    },
    done: {
        a: "Die ganze Routine geschafft! Was für ein Team wir sind.",
        b: "Alles abgehakt. Hätte ich Taschen, bekämst du ein Leckerli.",
        c: "An solchen Tagen lerne ich, dass ich zu Hause bin.",
    },
};
