import type { Texts } from "../../Texts";

export const trends: Texts["trends"] = {
    title: "Trends",
    span: "Zeitraum",
    emptyText: "Nach ein, zwei Tagen mit Einträgen zeigt sich hier der Rhythmus deines Welpen.",
    tripsPerDay: "Lösen pro Tag",
    accidentsPerDay: "Malheure pro Tag",
    accidents: "Malheure",
    sinceAccident: "Tage seit einem Malheur",
    noAccident: "Keines",
    mealToPotty: "Vom Futter zum Lösen",
    rhythm: "Tagesrhythmus",
    rhythmSummary: "Die letzten {{days}} Tage, je als Zeile über 24 Stunden. „Als Text anzeigen“ nennt alle Zeiten.",
    asText: "Als Text anzeigen",
    asChart: "Als Diagramm anzeigen",
    nothing: "Keine Einträge",
    bars: "Lösen und Malheure",
    daySummary: "{{day}}: Lösen {{trips}}, Malheure {{accidents}}.",
    method: "Das beschreibt nur, was eingetragen wurde. Tagesmittel lassen heute und Tage ohne Eintrag zum Lösen aus.",
};
