import type { Entry } from "@/src/model/documents";
import { EVENT_KINDS, type CareEvent, type Day, type EventKind } from "@/src/model/entities";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { groupBy, recordOf } from "@/src/utils/lists";
import { madeOnce } from "@/src/utils/madeOnce";
import { fold } from "@/src/utils/text";
import { dayOf, daysUpTo, instantOf, spanOfDays } from "@/src/utils/time";

export interface JournalFilter {
    kind?: EventKind;
    search: string;
    /** Starts the timeline at this day instead of the newest. */
    until?: Day;
}

export interface LoggedDay {
    day: Day;
    /** Newest first. */
    events: Entry<"events">[];
}

export interface Timeline {
    days: LoggedDay[];
    mayHaveMore: boolean;
}

/** Every word must be in the note or the logger's name, whatever the case and accents. */
function searchFor(search: string): ((event: CareEvent) => boolean) | undefined {
    const folded = fold(search);
    if (!folded) return undefined;
    const words = folded.split(" ");
    const wordsNotIn = madeOnce((name: string) => words.filter((word) => !fold(name).includes(word)));
    return ({ note, createdByName }) => {
        const left = wordsNotIn(createdByName);
        if (left.length === 0 || !note) return left.length === 0;
        const text = fold(note);
        return left.every((word) => text.includes(word));
    };
}

/** At least `limit` of the newest matches, in whole days, so that a day's counts are right. */
export async function readTimeline(
    data: SpaceReader,
    { kind, search, until }: JournalFilter,
    limit: number,
): Promise<Timeline> {
    const query = { tag: kind, where: searchFor(search), to: until ? spanOfDays(until).to : undefined };
    const newest = await data.find("events", { ...query, limit });
    const cut = newest[limit - 1];
    const events = cut ? await data.find("events", { ...query, from: instantOf(dayOf(cut.at)) }) : newest;
    const days = [...groupBy(events, ({ at }) => dayOf(at))].map(([day, ofDay]) => ({ day, events: ofDay }));
    return { days, mayHaveMore: cut !== undefined };
}

/** The last `count` days, oldest first, empty ones included. */
export async function readRecentDays(data: SpaceReader, today: Day, count: number): Promise<LoggedDay[]> {
    const days = daysUpTo(today, count);
    const byDay = groupBy(await data.find("events", spanOfDays(days[0] ?? today, today)), ({ at }) => dayOf(at));
    return days.map((day) => ({ day, events: byDay.get(day) ?? [] }));
}

export function countByKind(events: CareEvent[]): Record<EventKind, number> {
    return recordOf(EVENT_KINDS, (kind) => events.filter((event) => event.kind === kind).length);
}

/** Null when there is no such event, to tell that from not having read yet. */
export async function readEvent(data: SpaceReader, id: string): Promise<Entry<"events"> | null> {
    return (await data.get("events", id)) ?? null;
}
