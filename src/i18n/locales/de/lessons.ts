import type { Texts } from "../../Texts";

export const lessons: Texts["lessons"] = {
    title: "Lektionen",
    intro: "Je zwei Minuten darüber, wie ihr zusammenwachst.",
    progress: "{{done}} von {{total}} gelesen",
    done: "Gelesen",
    tryToday: "Probier das heute",
    markDone: "Als gelesen markieren",
    markUndone: "Als ungelesen markieren",
    texts: {
        firstNight: {
            title: "Die erste Nacht",
            gist: "Nähe ist die ganze Lektion.",
            paragraphs: [
                "Bis heute Morgen hat dein Welpe wohl noch nie allein geschlafen. Immer war da ein warmer Haufen Geschwister, und jeder Geruch war vertraut. Heute Nacht ist all das weg, und du kommst einem Zuhause am nächsten.",
                "Stell das Körbchen also neben dein Bett oder schlaf ein paar Nächte beim Welpen. Leg eine Decke aus dem alten Zuhause dazu, wenn du eine hast. Halte die letzte Stunde des Abends ruhig, geht noch einmal raus und dämpfe das Licht.",
                "Wenn er weint, antworte. Eine Hand zum Anlehnen oder ein paar leise Worte verwöhnen niemanden. Unruhiges Herumrutschen heißt oft, dass er raus muss: Trag ihn hinaus, warte still, lobe leise und geh ohne Spiel zurück ins Bett.",
                "Soll das Körbchen später woanders stehen, rücke es Stück für Stück, sobald die Nächte ruhig sind. Ein Welpe, der gelernt hat, dass jemand kommt, schläft viel leichter auch weiter weg.",
            ],
            tryToday:
                "Setz dich vor dem Abend fünf Minuten ans Körbchen und lass ein paar Futterbrocken hineinfallen. Dein Welpe darf kommen und gehen.",
        },
        nameGame: {
            title: "Das Namensspiel",
            gist: "Ein Wort wird zur guten Nachricht.",
            paragraphs: [
                "Für einen Welpen ist sein Name zuerst nur ein Geräusch unter vielen. Bedeutung bekommt er durch das, was danach passiert. Folgt jedes Mal etwas Schönes, fliegt der kleine Kopf bald herum, bevor du ausgesprochen hast.",
                "Beginne in einem ruhigen Zimmer mit ein paar Futterbrocken. Warte, bis dein Welpe woanders hinschaut, und sag den Namen einmal freundlich. Sobald sich der Kopf dreht, sag „Ja“ und gib einen Brocken. Dann lass ihn abschweifen und wiederhole es.",
                "Passiert nichts, werde nicht lauter. Geh näher heran, schnalze leise und belohne den Blick, den du bekommst. Wähle beim nächsten Mal einen leichteren Moment. Wiederholen lehrt nur, dass die ersten drei Rufe nicht zählen.",
                "Vereinbart in der Familie, den Namen nie im Ärger zu sagen. Wenn das Spiel in einem Zimmer leichtfällt, nehmt es mit ins nächste, dann in den Garten, dann in eine ruhige Straße.",
            ],
            tryToday:
                "Nimm zehn Brocken von einer Mahlzeit. Sag für jeden einmal den Namen und belohne jedes Kopfdrehen.",
        },
        bodyLanguage: {
            title: "Deinen Welpen lesen",
            gist: "Der ganze Körper spricht.",
            paragraphs: [
                "Ein Welpe, dem es gut geht, wirkt locker. Der Rücken biegt sich, das Maul steht leicht offen, die Augen sind weich, und das Wedeln nimmt die Hüfte mit. Ellbogen am Boden und Hintern in der Luft sind eine Einladung zum Spiel.",
                "Unbehagen ist leiser. Achte auf einen abgewandten Kopf, ein kurzes Lecken über die Nase, Gähnen ohne Müdigkeit, angelegte Ohren oder einen Körper, der plötzlich erstarrt. Wedeln allein sagt nur, dass die Gefühle hochgehen.",
                "Wenn du diese kleinen Zeichen siehst, hilf. Hör auf, mach Platz oder lass deinen Welpen weggehen. Knurren ist dieselbe Bitte, nur deutlicher, also bestrafe es nie. Gib Raum und überlege, was kurz davor geschah.",
                "Jedes Mal, wenn du auf ein Flüstern antwortest, lernt dein Welpe, dass er nicht schreien muss. Ohren und Ruten sind von Hund zu Hund verschieden. Der beste Maßstab ist, wie deiner aussieht, wenn er ganz entspannt ist.",
            ],
            tryToday:
                "Streichle deinen Welpen drei Sekunden und hör dann auf. Anlehnen heißt: bitte mehr. Abwenden heißt: genug für jetzt.",
        },
        handling: {
            title: "Sanftes Anfassen",
            gist: "Händen, die erst fragen, vertraut man leicht.",
            paragraphs: [
                "Ein Leben lang werden Menschen die Pfoten deines Hundes abtrocknen, in seine Ohren schauen und nach dem Halsband greifen. Jetzt, wo nichts davon abhängt und nichts eilt, kannst du diese Momente alltäglich machen.",
                "Wähle eine Zeit, in der dein Welpe ruhig, aber wach ist, und setz dich auf den Boden. Berühre eine Sekunde lang die Schulter, nimm die Hand weg und gib einen Brocken. Die Reihenfolge zählt: Die Berührung kommt zuerst, damit sie das Futter ankündigt.",
                "Wandere über mehrere Tage von der Schulter zur Pfote, von der Wange zum Ohr, von der Brust zum Halsband. Ändere immer nur eines, die Stelle oder die Dauer. Bürste und Handtuch dürfen erst beschnuppert werden.",
                "Dein Welpe sollte jederzeit gehen dürfen. Zieht er sich zurück oder knabbert an deiner Hand, war der Schritt zu groß. Geh dann zu einem leichten zurück. Wer Nein sagen darf, sagt viel lieber Ja.",
            ],
            tryToday:
                "Berühre jede Pfote eine Sekunde lang und gib danach je einen Brocken. Vier Pfoten, vier Brocken, fertig.",
        },
        play: {
            title: "Miteinander spielen",
            gist: "Kurze Spiele, langes Spielzeug, viele Siege.",
            paragraphs: [
                "Im Spiel wirst du am schnellsten zum Lieblingsmenschen. Geh in die Hocke und lass ein weiches Spielzeug über den Boden davonhuschen wie etwas, das man fangen muss. Was wegläuft, ist viel spannender als etwas, das einem ins Gesicht gedrückt wird.",
                "Nimm ein Spielzeug, das lang genug ist, um deine Finger herauszuhalten. Zieh sanft, nah am Boden und nie stärker als dein Welpe. Lass oft los. Wer gewinnen darf, bringt das Spielzeug meist zurück, denn der Spaß warst du.",
                "Ab und zu landen Zähne auf Haut, denn Welpen erkunden mit dem Maul. Werde ein paar Sekunden still und langweilig und biete dann wieder das Spielzeug an. Wird das Zwicken immer wilder, ist das Spiel vorbei und wohl Zeit zum Schlafen.",
                "Bau kleine Pausen ein und werde zum Schluss langsamer, statt abrupt aufzuhören. Ein paar verstreute Brocken machen aus einem rasenden Welpen einen schnüffelnden.",
            ],
            tryToday:
                "Spiel zwei Minuten Zerren und lass deinen Welpen dreimal gewinnen. Warte ab, ob das Spielzeug zurückkommt.",
        },
        catchGood: {
            title: "Gute Momente erwischen",
            gist: "Was du bemerkst, bekommst du öfter.",
            paragraphs: [
                "Ein Welpe, der einen Schuh kaut, bekommt die Aufmerksamkeit der ganzen Familie. Einer, der still auf dem Teppich liegt, oft gar keine. Von dort unten ist der Schluss klar. Zum Glück kannst du das umdrehen.",
                "Überlege, wovon du mehr sehen möchtest: vier Pfoten am Boden, wenn du hereinkommst, Ruhe beim Kochen, den Kauartikel statt des Tischbeins. All das tut dein Welpe zufällig schon mehrmals am Tag.",
                "Bewahre einen Teil der Tagesration griffbereit in einem Glas auf. Wenn du so einen Moment entdeckst, sag „Ja“ und gib einen Brocken. Bei ruhigem Verhalten bewege dich langsam und leg ihn zwischen die Vorderpfoten, damit es keinen Grund zum Aufstehen gibt.",
                "Räum derweil die Schuhe weg, damit die gute Wahl auch die leichte ist. Nach Lobenswertem zu suchen verändert auch dich: An müden Tagen zeigt es, wie viel schon gut läuft.",
            ],
            tryToday:
                "Füll zwanzig Brocken in ein Glas. Leere es bis zum Abend, nur für Gutes, um das du nicht gebeten hast.",
        },
        timeAlone: {
            title: "Ein bisschen allein",
            gist: "Fang mit Sekunden an und komm immer wieder.",
            paragraphs: [
                "Dir überallhin zu folgen ist für ein junges Tier vernünftig. Alleinsein ist eine Fähigkeit, und sie wächst aus dem Gefühl von Sicherheit. Gib deinem Welpen ein paar Tage zum Ankommen, bevor du beginnst.",
                "Wähle einen Moment nach dem Rausgehen und etwas Spiel. Biete an einem sicheren Platz etwas zum Kauen an und beschäftige dich im selben Zimmer. Wenn das langweilig ist, geh durch die Tür und komm gleich zurück. Mach aus Gehen und Kommen kein Ereignis.",
                "Steigere erst um Sekunden, dann um Minuten, und streue leichte Runden ein, damit es nicht immer schwerer wird. Sei zurück, bevor Sorge aufkommt. Weinen, Umherlaufen oder ein unberührter Kauartikel heißen, dass es zu lang war: Komm ruhig zurück und mach die nächste Runde kürzer.",
                "Bis längere Zeiten leichtfallen, bitte Familie, Nachbarn oder einen Sitter, deine echten Abwesenheiten zu überbrücken. Fortschritt verläuft selten gerade, und ein leichterer Tag ist nie verloren.",
            ],
            tryToday: "Geh fünf Sekunden außer Sicht, während dein Welpe kaut. Mach das dreimal.",
        },
        trading: {
            title: "Fair tauschen",
            gist: "Eine nahende Hand soll Gutes bedeuten.",
            paragraphs: [
                "Früher oder später trabt dein Welpe mit deiner Socke vorbei. Läufst du hinterher, hast du ein herrliches Spiel erfunden. Zerrst du sie heraus, hält er beim nächsten Mal fester. Tauschen vermeidet beides.",
                "Übe mit einem Spielzeug, das nur mäßig spannend ist. Während dein Welpe es hat, sag „Tausch“ und lass zwei, drei Brocken etwas daneben fallen. Wenn das Spielzeug fällt, heb es ruhig auf. Dann kommt das Wichtigste: Gib es zurück.",
                "Die meisten Tauschgeschäfte sollten so enden, mit Happen und Schatz. Musst du doch einmal etwas behalten, ist das nur eine kleine Abbuchung von einem gut gefüllten Konto. Steigere dich langsam zu Dingen, die deinem Welpen mehr bedeuten.",
                "Du musst kein Futter wegnehmen, nur um zu zeigen, dass du es kannst. Lass ihn in Ruhe fressen und kauen, und Kinder holen lieber Erwachsene, statt selbst zu tauschen. Wird dein Welpe über etwas steif, tritt zurück und gib Raum.",
            ],
            tryToday: "Tausche fünfmal Futter gegen ein Spielzeug und gib es jedes Mal zurück.",
        },
        coming: {
            title: "Kommen auf Ruf",
            gist: "Sei das beste Ziel zum Hinrennen.",
            paragraphs: [
                "Junge Welpen wollen ohnehin in deiner Nähe sein. Leichter als jetzt wird der Rückruf nie. Wählt ein Wort, das die ganze Familie benutzt, und behandelt es als Versprechen, dass etwas Schönes wartet.",
                "Sag es anfangs nur, wenn dein Welpe schon auf dem Weg zu dir ist. Geh in die Hocke, öffne die Arme oder mach ein paar Schritte rückwärts. Sei bei der Ankunft großzügig: mehrere kleine Brocken nacheinander oder ein kurzes Spiel, dicht an deinen Beinen.",
                "Lass ihn danach zurück zu dem, was er gerade tat. Wenn Kommen immer den Spaß beendet, lohnt es sich bald nicht mehr. Zum Baden und für andere öde Dinge holst du ihn lieber ab, statt das Wort zu verbrauchen.",
                "Egal wie lange es gedauert hat: Begrüße jede Ankunft herzlich. Dein Welpe verknüpft deinen Empfang mit dem, was zuletzt geschah, und das war das Kommen. Übt drinnen oder hinter einem Zaun und überall sonst an einer langen Leine.",
            ],
            tryToday:
                "Wirf einen Brocken ein paar Schritte weit. Wenn dein Welpe umkehrt, sag euer Wort und zahle mit dreien. Fünfmal wiederholen.",
        },
        newThings: {
            title: "Die Welt kennenlernen",
            gist: "Dein Welpe bestimmt den Abstand.",
            paragraphs: [
                "Schirme, Busse, Bärte, glatte Böden: Fast alles ist ein erstes Mal. Es zählt nicht, wie viel dein Welpe erlebt, sondern wie sich jede Begegnung anfühlt. Aus der Ferne ruhig zuzusehen ist ein voller Erfolg.",
                "Such dir einen Platz am Rand des Geschehens, etwa eine Bank, die Haustür oder deinen Arm. Wenn dein Welpe etwas Neues bemerkt, sprich fröhlich und biete einen Brocken an. Welche Orte in diesem Alter geeignet sind, sagt dir deine Tierarztpraxis.",
                "Lass deinen Welpen entscheiden, ob er näher geht, und halte den Rückweg frei. Zieh nicht und locke ihn nicht zu etwas Unheimlichem. Nimmt er kein Futter oder will er sich verstecken, schaffe Abstand und gib Halt. Zuwendung belohnt keine Angst.",
                "Du darfst Bewunderern „heute nicht“ sagen. Für deinen Welpen einzustehen gehört zum Vertrauen dazu. Halte Ausflüge kurz und lass danach viel Zeit zum Schlafen.",
            ],
            tryToday:
                "Setzt euch fünf Minuten dorthin, wo ihr die Straße seht. Biete jedes Mal einen Brocken an, wenn etwas vorbeikommt.",
        },
    },
};
