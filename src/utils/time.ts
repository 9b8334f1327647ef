import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A day on which no country changed its clocks, to hang a bare wall-clock time on. */
export const PLAIN_DAY = "2024-01-17";

/** This phone's calendar day at an instant, "YYYY-MM-DD". */
export function dayOf(instant: number): string {
    return lightFormat(instant, "yyyy-MM-dd");
}

/** This phone's wall-clock time at an instant, "HH:mm". */
export function wallTimeOf(instant: number): string {
    return lightFormat(instant, "HH:mm");
}

export function instantOf(day: string, wallTime = "00:00"): number {
    return parseISO(`${day}T${wallTime}`).getTime();
}

export function shiftDay(day: string, days: number): string {
    return dayOf(addDays(instantOf(day, "12:00"), days).getTime());
}

/** The first and last millisecond of a run of days, each of which may have 23, 24 or 25 hours. */
export function spanOfDays(first: string, last: string = first): { from: number; to: number } {
    return { from: instantOf(first), to: instantOf(shiftDay(last, 1)) - 1 };
}

export function daysBetween(earlier: string, later: string): number {
    return (Date.parse(later) - Date.parse(earlier)) / DAY;
}

/** `count` days ending with `last`, oldest first. */
export function daysUpTo(last: string, count: number): string[] {
    return Array.from({ length: count }, (_, index) => shiftDay(last, index + 1 - count));
}

export function minutesOf(wallTime: string): number {
    return Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3));
}
