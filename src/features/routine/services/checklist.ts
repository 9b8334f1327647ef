import type { Entry } from "@/src/model/documents";
import type { CareEvent, Day, Instant } from "@/src/model/entities";
import { TICK_WINDOW_MINUTES, byTime, countingTicks, itemToTick, tickId } from "@/src/model/ticks";
import { put, type Change } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { HOUR, dayOf, minutesOf, wallTimeOf } from "@/src/utils/time";
import { readRoutine } from "./routine";

export interface ChecklistRow {
    item: Entry<"routineItems">;
    /** The event behind the item's earliest tick that counts. */
    doneBy?: Entry<"events">;
    isNext: boolean;
}

async function readTicks(data: SpaceReader, day: Day): Promise<{ tick: Entry<"ticks">; event: Entry<"events"> }[]> {
    const midnight = Date.parse(day);
    const [ticks, events] = await Promise.all([
        data.find("ticks", { from: midnight, to: midnight }),
        // A tick has its logger's date, and that date runs from 14 hours before UTC's to 12 hours after.
        data.find("events", { from: midnight - 14 * HOUR, to: midnight + 36 * HOUR }),
    ]);
    return countingTicks(ticks, events);
}

export async function readChecklist(data: SpaceReader, now: Instant): Promise<ChecklistRow[]> {
    const [routine, ticks] = await Promise.all([readRoutine(data), readTicks(data, dayOf(now))]);
    const latestFirst = ticks.sort((a, b) => b.event.at - a.event.at);
    const doneBy = new Map(latestFirst.map(({ tick, event }) => [tick.routineItemId, event]));
    const stillOpenFrom = minutesOf(wallTimeOf(now)) - TICK_WINDOW_MINUTES;
    const next = [...routine]
        .sort(byTime)
        .find((item) => !doneBy.has(item.id) && minutesOf(item.time) >= stillOpenFrom);
    return routine.map((item) => ({ item, doneBy: doneBy.get(item.id), isNext: item === next }));
}

/** The tick to write with an event, if it meets an item of the routine. */
export async function planTick(data: SpaceReader, id: string, { kind, at }: CareEvent): Promise<Change[]> {
    const date = dayOf(at);
    const [routine, ticks] = await Promise.all([data.find("routineItems", { tag: kind }), readTicks(data, date)]);
    const ticked = new Set(ticks.flatMap(({ tick }) => (tick.eventId === id ? [] : tick.routineItemId)));
    const item = itemToTick(routine, ticked, kind, wallTimeOf(at));
    return item ? [put("ticks", tickId({ id, kind, at }), { routineItemId: item.id, date, eventId: id })] : [];
}
