import type { Entry } from "@/src/model/documents";
import type { CareEvent, Day, Instant } from "@/src/model/entities";
import {
    TICK_WINDOW_MINUTES,
    byTime,
    chooseItemToTick,
    countingTicks,
    findTickCandidates,
    tickId,
} from "@/src/model/ticks";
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

/** Returns the tick to write with the event `eventId`, or an empty list if no routine item matches. */
export async function planTick(data: SpaceReader, eventId: string, { kind, at }: CareEvent): Promise<Change[]> {
    const date = dayOf(at);
    const candidates = findTickCandidates(await data.find("routineItems", { tag: kind }), kind, wallTimeOf(at));
    // Existing ticks affect the choice only between several candidates, so most taps skip this read.
    const ticks = candidates.length > 1 ? await readTicks(data, date) : [];
    const tickedItemIds = ticks.filter(({ tick }) => tick.eventId !== eventId).map(({ tick }) => tick.routineItemId);
    const item = chooseItemToTick(candidates, new Set(tickedItemIds));
    if (!item) return [];
    return [put("ticks", tickId({ id: eventId, kind, at }), { routineItemId: item.id, date, eventId })];
}
