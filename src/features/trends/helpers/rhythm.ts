import { isAccident, type CareEvent, type Day, type EventKind, type Instant } from "@/src/model/entities";
import { minutesOf, spanOfDays, wallTimeOf } from "@/src/utils/time";

export type MarkKind = EventKind | "accident";

/** How far along the 24 hours of the wall clock an instant lies, from 0 to 1. */
function placeOf(instant: Instant): number {
    return minutesOf(wallTimeOf(instant)) / (24 * 60);
}

/** A day's events as points, accidents last so that nothing is drawn over them. A nap that has ended is a span. */
export function marksOf(events: CareEvent[]): { kind: MarkKind; place: number }[] {
    return events
        .filter(({ kind, endedAt }) => kind !== "nap" || endedAt === undefined)
        .sort((a, b) => Number(isAccident(a)) - Number(isAccident(b)))
        .map((event) => ({ kind: isAccident(event) ? "accident" : event.kind, place: placeOf(event.at) }));
}

/** The part of each nap that lies in the day. */
export function spansOf(naps: CareEvent[], day: Day): { start: number; end: number }[] {
    const { from, to } = spanOfDays(day);
    return naps.flatMap(({ at, endedAt = at }) =>
        at <= to && endedAt >= from
            ? { start: at < from ? 0 : placeOf(at), end: endedAt > to ? 1 : placeOf(endedAt) }
            : [],
    );
}
