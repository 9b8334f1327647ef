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

/**
 * The earliest unticked item of the kind within 90 minutes on the wall clock. If all are ticked, it is the earliest
 * of them again, so that deleting one of two duplicate logs leaves the item done.
 */
export function itemToTick(
    routine: Item[],
    ticked: { has(id: string): boolean },
    kind: EventKind,
    wallTime: string,
): Item | undefined {
    const inWindow = routine
        .filter(
            (item) => item.kind === kind && Math.abs(minutesOf(item.time) - minutesOf(wallTime)) <= TICK_WINDOW_MINUTES,
        )
        .sort(byTime);
    return inWindow.find((item) => !ticked.has(item.id)) ?? inWindow[0];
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
