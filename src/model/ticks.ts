import { compareText } from "@/src/utils/lists";
import { minutesOf } from "@/src/utils/time";
import type { Doc } from "./documents";
import type { EventKind } from "./entities";

export const TICK_WINDOW_MINUTES = 90;

type Item = Doc<"routineItems">;
type Event = Doc<"events">;

/** An edit of the kind or the time changes the id, so the old tick stops counting without being touched. */
export function tickId(event: Pick<Event, "id" | "kind" | "at">): string {
    return `${event.id}_${event.kind}_${event.at}`;
}

export function byTime(a: Item, b: Item): number {
    return compareText(a.time, b.time) || byOrder(a, b);
}

export function byOrder(a: Item, b: Item): number {
    return a.order - b.order || compareText(a.id, b.id);
}

/** Returns the items of `kind` within `TICK_WINDOW_MINUTES` of `wallTime`, earliest first. */
export function findTickCandidates(routine: Item[], kind: EventKind, wallTime: string): Item[] {
    const eventMinutes = minutesOf(wallTime);
    return routine
        .filter((item) => item.kind === kind && Math.abs(minutesOf(item.time) - eventMinutes) <= TICK_WINDOW_MINUTES)
        .sort(byTime);
}

/**
 * Returns the first of `candidates` that is not in `tickedItemIds`. If all are ticked it returns the first again,
 * so that deleting one of two duplicate events leaves the item ticked.
 */
export function chooseItemToTick(candidates: Item[], tickedItemIds: ReadonlySet<string>): Item | undefined {
    return candidates.find((item) => !tickedItemIds.has(item.id)) ?? candidates[0];
}

/** A tick counts only while a live event of the same author matches it. */
export function countingTicks<T extends Doc<"ticks">, E extends Event>(
    ticks: T[],
    events: E[],
): { tick: T; event: E }[] {
    const byId = new Map(events.map((event) => [event.id, event]));
    return ticks.flatMap((tick) => {
        const event = byId.get(tick.eventId);
        return event?.createdBy === tick.createdBy && tickId(event) === tick.id ? { tick, event } : [];
    });
}
