import type { Day } from "@/src/model/entities";
import { KG_PER_POUND, type WeightUnit } from "@/src/model/weight";
import { compareText } from "@/src/utils/lists";
import { daysBetween, shiftDay } from "@/src/utils/time";

export interface Weighing {
    id: string;
    date: Day;
    kg: number;
}

export interface GrowthPoint extends Weighing {
    x: number;
    y: number;
    /** Since the weighing before. */
    change?: number;
}

export interface Frame {
    left: number;
    right: number;
    top: number;
    bottom: number;
}

/** The chart's geometry. The screen and the vet report both draw from it. */
export interface GrowthPlot {
    points: GrowthPoint[];
    /** The `points` attribute of the line through them. */
    line: string;
    radius: number;
    weightTicks: { y: number; value: number }[];
    dateTicks: { x: number; date: Day; anchor: "start" | "middle" | "end" }[];
}

function inDateOrder(weighings: Weighing[]): Weighing[] {
    return [...weighings].sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
}

/** Round values that enclose the range with a little room, also when it is a single value. */
function roundTicks(low: number, high: number): number[] {
    const rough = Math.max(high - low, high / 10) / 4;
    const magnitude = 10 ** Math.floor(Math.log10(rough));
    const step = ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10) * magnitude;
    const first = Math.max(0, Math.floor(low / step - 0.1));
    return Array.from({ length: Math.ceil(high / step + 0.1) - first + 1 }, (_, index) => (first + index) * step);
}

/** Undefined below two weighings. */
export function plotGrowth(weighings: Weighing[], unit: WeightUnit, frame: Frame): GrowthPlot | undefined {
    const ordered = inDateOrder(weighings);
    const [first, last] = [ordered[0], ordered.at(-1)];
    if (!first || !last || first === last) return undefined;

    const inUnit = (kg: number): number => (unit === "kg" ? kg : kg / KG_PER_POUND);
    const values = ordered.map(({ kg }) => inUnit(kg));
    const ticks = roundTicks(Math.min(...values), Math.max(...values));
    const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
    const days = daysBetween(first.date, last.date);
    const xOf = (date: Day): number =>
        frame.left + (frame.right - frame.left) * (days === 0 ? 0.5 : daysBetween(first.date, date) / days);
    const yOf = (value: number): number => frame.bottom - ((frame.bottom - frame.top) * (value - low)) / (high - low);

    const points = ordered.map(({ id, date, kg }, index) => {
        const before = ordered[index - 1];
        return { id, date, kg, x: xOf(date), y: yOf(inUnit(kg)), change: before && kg - before.kg };
    });
    const ends =
        days > 0
            ? ([
                  [first.date, "start"],
                  [last.date, "end"],
              ] as const)
            : [];
    const middle = days === 0 || days > 5 ? ([[shiftDay(first.date, days >> 1), "middle"]] as const) : [];

    return {
        points,
        line: points.map(({ x, y }) => `${x},${y}`).join(" "),
        radius: points.length > 40 ? 2 : 5,
        weightTicks: ticks.map((value) => ({ value, y: yOf(value) })),
        dateTicks: [...ends, ...middle].map(([date, anchor]) => ({ date, anchor, x: xOf(date) })),
    };
}

/** In kg a week, from the latest weighing back to the nearest that is at least a week older, or else the first. */
export function weeklyGain(weighings: Weighing[]): number | undefined {
    const ordered = inDateOrder(weighings);
    const last = ordered.at(-1);
    const base = last && (ordered.findLast(({ date }) => daysBetween(date, last.date) >= 7) ?? ordered[0]);
    return last && base && base.date !== last.date
        ? ((last.kg - base.kg) / daysBetween(base.date, last.date)) * 7
        : undefined;
}
