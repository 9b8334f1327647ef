import { readLatest } from "@/src/features/journal/services/latest";
import { readRecentDays, type LoggedDay } from "@/src/features/journal/services/timeline";
import { isAccident, type CareEvent, type Instant } from "@/src/model/entities";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { median, sum } from "@/src/utils/lists";
import { HOUR, dayOf, daysBetween } from "@/src/utils/time";

export const TREND_SPANS = [7, 14, 30] as const;

const MIN_DAYS = 2;
const MIN_MEALS = 3;
/** A potty trip later than this has nothing to do with the meal; more likely, one in between was not logged. */
const AFTER_MEAL_LIMIT = 4 * HOUR;

export interface TrendDay extends LoggedDay {
    /** Potty events, accidents included. */
    trips: number;
    accidents: number;
}

/** A figure is left out when the log holds too little to say. */
export interface Trends {
    /** Oldest first. */
    days: TrendDay[];
    /** Naps with an end, including one that began the evening before the first day. */
    naps: CareEvent[];
    tripsPerDay?: number;
    accidentsPerDay?: number;
    /** "never" when potty trips are logged, but no accident ever was. */
    daysSinceAccident?: number | "never";
    mealToPotty?: number;
}

/** The median wait from a meal to the next potty event. Of two meals in a row, the later one counts. */
function usualMealToPotty(oldestFirst: CareEvent[]): number | undefined {
    const steps = oldestFirst.filter(({ kind }) => kind === "meal" || kind === "potty");
    const waits = steps.flatMap((event, index) => {
        const next = steps[index + 1];
        return event.kind === "meal" && next?.kind === "potty" && next.at - event.at <= AFTER_MEAL_LIMIT
            ? next.at - event.at
            : [];
    });
    return waits.length >= MIN_MEALS ? median(waits) : undefined;
}

export async function readTrends(data: SpaceReader, now: Instant, span: number): Promise<Trends> {
    const today = dayOf(now);
    const [withEve, lastAccident, lastTrip] = await Promise.all([
        readRecentDays(data, today, span + 1),
        readLatest(data, "accident", now),
        readLatest(data, "potty", now),
    ]);
    const days = withEve.slice(1).map((day) => ({
        ...day,
        trips: day.events.filter(({ kind }) => kind === "potty").length,
        accidents: day.events.filter(isAccident).length,
    }));
    // Today is not over, and a day without a single trip is a day on which nobody logged.
    const counted = days.filter(({ day, trips }) => day !== today && trips > 0);
    const perDay = (field: "trips" | "accidents"): number | undefined =>
        counted.length >= MIN_DAYS ? sum(counted.map((day) => day[field])) / counted.length : undefined;

    return {
        days,
        naps: withEve.flatMap(({ events }) =>
            events.filter(({ kind, endedAt }) => kind === "nap" && endedAt !== undefined),
        ),
        tripsPerDay: perDay("trips"),
        accidentsPerDay: perDay("accidents"),
        daysSinceAccident: lastAccident ? Math.max(0, daysBetween(dayOf(lastAccident.at), today)) : lastTrip && "never",
        mealToPotty: usualMealToPotty(days.flatMap(({ events }) => [...events].reverse())),
    };
}
