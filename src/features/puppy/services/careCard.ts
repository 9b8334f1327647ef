import { duesOf, ofType, readRecords, type Due, type RecordEntry } from "@/src/features/health/services/records";
import { readLatestByKind, type LatestByKind } from "@/src/features/journal/services/latest";
import { readChecklist } from "@/src/features/routine/services/checklist";
import type { Format } from "@/src/i18n/format";
import { EVENT_KINDS, type EventKind, type Instant, type Puppy, type RoutineItem } from "@/src/model/entities";
import { byTime } from "@/src/model/ticks";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { dotted } from "@/src/utils/text";
import { dayOf } from "@/src/utils/time";
import { readPuppy } from "./profile";

const STEPS_AHEAD = 3;

export interface CareCard {
    puppy?: Puppy;
    latest: LatestByKind;
    givenToday: RecordEntry<"medicine">[];
    /** Medicine whose due date has come. */
    due: Due[];
    upcoming: RoutineItem[];
}

export interface CareSection {
    id: "next" | "medicine" | "latest";
    lines: { title: string; detail?: string; kind?: EventKind }[];
}

export async function readCareCard(data: SpaceReader, now: Instant): Promise<CareCard> {
    const today = dayOf(now);
    const [puppy, latest, records, checklist] = await Promise.all([
        readPuppy(data),
        readLatestByKind(data, now),
        readRecords(data),
        readChecklist(data, now),
    ]);
    const medicine = ofType(records, "medicine");
    const next = checklist.find((row) => row.isNext)?.item;
    const open = checklist.flatMap(({ item, doneBy }) => (next && !doneBy && item.time >= next.time ? item : []));
    return {
        puppy,
        latest,
        givenToday: medicine.filter(({ at }) => dayOf(at) === today),
        due: duesOf(medicine).filter(({ nextDue }) => nextDue <= today),
        upcoming: open.sort(byTime).slice(0, STEPS_AHEAD),
    };
}

/** The parts of the card that change through the day, worded once for the screen and for sharing. */
export function careSections(
    { latest, givenToday, due, upcoming }: CareCard,
    now: Instant,
    format: Format,
): CareSection[] {
    const { t } = format;
    const given = givenToday.map(({ name, dose, at, createdByName }) => ({
        title: dotted(name, dose),
        detail: t("care.given", { time: format.time(at), name: createdByName }),
    }));
    const owed = due.map(({ name, nextDue }) => ({
        title: name,
        detail: t("care.due", { date: format.day(nextDue) }),
    }));
    const lasts = EVENT_KINDS.flatMap((kind) => {
        const event = latest[kind];
        return event
            ? {
                  kind,
                  title: t(`kinds.${kind}`),
                  detail: dotted(format.moment(event.at, now), event.createdByName, event.note),
              }
            : [];
    });
    return [
        {
            id: "next",
            lines: upcoming.map(({ kind, time, label }) => ({ kind, title: label, detail: format.wallTime(time) })),
        },
        { id: "medicine", lines: [...given, ...owed] },
        { id: "latest", lines: lasts },
    ];
}

export function careCardText(card: CareCard, now: Instant, format: Format): string {
    const { t } = format;
    const { name, careNotes, vetPhone, microchip } = card.puppy ?? {};
    const sections = careSections(card, now, format).map(({ id, lines }) => [
        t(`care.sections.${id}.title`),
        ...(lines.length > 0
            ? lines.map(({ title, detail }) => `- ${title}: ${detail}`)
            : [t(`care.sections.${id}.empty`)]),
    ]);
    const paragraphs = [
        [dotted(name, t("care.title")), `${format.day(dayOf(now))}, ${format.time(now)}`],
        [careNotes],
        [vetPhone && `${t("puppy.vetPhone")}: ${vetPhone}`, microchip && `${t("puppy.microchip")}: ${microchip}`],
        ...sections,
    ];
    return paragraphs
        .map((lines) => lines.filter(Boolean).join("\n"))
        .filter(Boolean)
        .join("\n\n");
}

/** In "+44 (0)20 …" the bracketed zero is dialled only without the country code. */
export function phoneLink(phone: string): string {
    return `tel:${phone.replace(/^(\+[\d\s]+)\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}
