import { ofType, type RecordEntry } from "@/src/features/health/services/records";
import { countByKind } from "@/src/features/journal/services/timeline";
import { profileFacts } from "@/src/features/puppy/services/profileFacts";
import type { Format } from "@/src/i18n/format";
import { EVENT_KINDS, isAccident, type CareEvent, type Day, type Puppy } from "@/src/model/entities";
import { dayOf } from "@/src/utils/time";
import { html, type Markup } from "./html";
import { STYLES, growthFigure, tableSection, type Column } from "./reportParts";

export interface ReportContent {
    today: Day;
    puppy?: Puppy;
    /** Newest first. */
    records: RecordEntry[];
    days: { day: Day; events: CareEvent[] }[];
    /** False when this phone has not finished its first load. */
    isWhole: boolean;
}

function recordSections({ records, puppy }: ReportContent, format: Format): Markup[] {
    const { t } = format;
    const date: Column = [t("common.date"), 18];
    const name: Column = [t("health.fields.name")];
    const nextDue: Column = [t("health.fields.nextDue"), 18];
    const weights = ofType(records, "weight");

    return [
        tableSection(
            t("health.types.weight.tab"),
            [date, [t("health.fields.weight")], [t("report.change")], [t("puppy.age")]],
            weights.map((each, index) => {
                const before = weights[index + 1];
                return [
                    format.day(each.date),
                    format.weight(each.kg),
                    before && format.weightChange(each.kg - before.kg),
                    format.age(puppy?.birthDate, each.date),
                ];
            }),
            format,
            growthFigure(weights, format),
        ),
        tableSection(
            t("health.types.vaccination.tab"),
            [date, name, nextDue],
            ofType(records, "vaccination").map((each) => [
                format.day(each.givenOn),
                each.name,
                each.nextDue && format.day(each.nextDue),
            ]),
            format,
        ),
        tableSection(
            t("health.types.medicine.tab"),
            [date, [t("common.time"), 12], name, [t("health.fields.dose")], [t("report.givenBy")], nextDue],
            ofType(records, "medicine").map((each) => [
                format.day(dayOf(each.at)),
                format.time(each.at),
                each.name,
                each.dose,
                each.createdByName,
                each.nextDue && format.day(each.nextDue),
            ]),
            format,
        ),
        tableSection(
            t("health.types.vetVisit.tab"),
            [date, [t("health.fields.reason"), 28], [t("health.fields.notes")]],
            ofType(records, "vetVisit").map((each) => [format.day(each.date), each.reason, each.notes]),
            format,
        ),
        tableSection(
            t("report.healthNotes"),
            [date, [t("health.fields.text")]],
            ofType(records, "note").map((each) => [format.day(each.date), each.text]),
            format,
        ),
    ];
}

function careSection({ days }: ReportContent, format: Format): Markup {
    const { t } = format;
    return tableSection(
        t("report.lastDays", { days: days.length }),
        [[t("common.date"), 18], ...EVENT_KINDS.map((kind): Column => [t(`kinds.${kind}`)]), [t("trends.accidents")]],
        days
            .map(({ day, events }) => [
                format.day(day, "weekday"),
                ...Object.values(countByKind(events)),
                events.filter(isAccident).length,
            ])
            .reverse(),
        format,
        html`<p class="aside">${t("report.countsNote")}</p>`,
    );
}

export function reportPage(title: string, content: ReportContent, format: Format): string {
    const { t } = format;
    const { puppy, today, isWhole } = content;
    const facts =
        puppy &&
        profileFacts(puppy, today, format).map(
            ([label, value]) =>
                html`<div>
                    <dt>${label}</dt>
                    <dd>${value}</dd>
                </div>`,
        );

    return html`<!doctype html>
        <html lang="${format.language}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width" />
                <title>${title}</title>
                ${STYLES}
            </head>
            <body>
                <header>
                    <h1>${puppy?.name}</h1>
                    <p>${t("report.title")} · ${format.day(today)}</p>
                </header>
                <main>
                    ${!isWhole && html`<p class="warning">${t("report.partial")}</p>`}
                    <dl>${facts}</dl>
                    ${recordSections(content, format)}${careSection(content, format)}
                </main>
                <footer>${t("report.footer")}</footer>
            </body>
        </html>`.markup;
}
