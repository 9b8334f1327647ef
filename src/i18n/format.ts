import { differenceInMonths } from "date-fns/differenceInMonths";
import { lightFormat } from "date-fns/lightFormat";
import type { TFunction } from "i18next";
import type { Day, Instant } from "@/src/model/entities";
import { inPoundsAndOunces, roundToGram } from "@/src/model/weight";
import { madeOnce } from "@/src/utils/madeOnce";
import { MINUTE, PLAIN_DAY, dayOf, daysBetween, instantOf } from "@/src/utils/time";
import type { Habits } from "./habits";
import { translatorFor } from "./translator";

const DAY_STYLES = {
    full: { day: "numeric", month: "short", year: "numeric" },
    short: { day: "numeric", month: "short" },
    weekday: { weekday: "short", day: "numeric", month: "short" },
    month: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

export interface Format extends Habits {
    t: TFunction;
    time(instant: Instant): string;
    wallTime(time: string): string;
    day(day: Day, style?: DayStyle): string;
    /** "Today", "Yesterday" or the date. */
    nearDay(day: Day, today: Day): string;
    moment(instant: Instant, now: Instant): string;
    /** Whole minutes, rounded down. */
    duration(length: number): string;
    /** Under a minute, or ahead of this phone's clock, both of these read "just now". */
    since(instant: Instant, now: Instant): string;
    ago(instant: Instant, now: Instant): string;
    /** Undefined before the birth. */
    age(birthDate: Day | undefined, on: Day): string | undefined;
    number(value: number): string;
    weight(kg: number): string;
    weightChange(kg: number): string;
    money(amount: number, currency: string): string;
}

/** Uses only DateTimeFormat and NumberFormat: Hermes lacks most of the rest of Intl. */
export function createFormat(habits: Habits): Format {
    const { t } = translatorFor(habits.language);
    const { locale, hour24, weightUnit } = habits;
    // Making a formatter is slow on Hermes.
    const dates = madeOnce(
        (style: DayStyle) => new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: "UTC" }),
    );
    const numbers = madeOnce(
        (currency?: string) => new Intl.NumberFormat(locale, currency ? { style: "currency", currency } : {}),
    );

    const format: Format = {
        ...habits,
        t,
        time: (instant) => lightFormat(instant, hour24 ? "HH:mm" : "h:mm a"),
        wallTime: (time) => format.time(instantOf(PLAIN_DAY, time)),
        day: (day, style = "full") => dates(style).format(Date.parse(day)),
        number: (value) => numbers(undefined).format(value),
        money: (amount, currency) => numbers(currency).format(amount),

        nearDay(day, today) {
            if (day === today) return t("units.today");
            if (daysBetween(day, today) === 1) return t("units.yesterday");
            return format.day(day, day.slice(0, 4) === today.slice(0, 4) ? "weekday" : "full");
        },

        duration(length) {
            const minutes = Math.floor(Math.max(0, length) / MINUTE);
            const hours = Math.floor(minutes / 60);
            if (hours === 0) return t("units.minutes", { minutes });
            if (hours < 48) return t("units.hoursMinutes", { hours, minutes: minutes % 60 });
            return t("units.daysHours", { days: Math.floor(hours / 24), hours: hours % 24 });
        },

        moment: (instant, now) => `${format.nearDay(dayOf(instant), dayOf(now))}, ${format.time(instant)}`,
        since: (instant, now) => (now - instant < MINUTE ? t("units.justNow") : format.duration(now - instant)),
        ago: (instant, now) =>
            now - instant < MINUTE ? t("units.justNow") : t("units.ago", { length: format.duration(now - instant) }),

        age(birthDate, on) {
            if (!birthDate || birthDate > on) return undefined;
            const days = daysBetween(birthDate, on);
            const months = differenceInMonths(instantOf(on, "12:00"), instantOf(birthDate, "12:00"));
            if (days < 14) return t("units.days", { count: days });
            if (months < 6) return t("units.weeks", { count: Math.floor(days / 7) });
            return months < 24
                ? t("units.months", { count: months })
                : t("units.years", { count: Math.floor(months / 12) });
        },

        weight(kg) {
            if (weightUnit === "kg") return `${format.number(roundToGram(kg))} kg`;
            const { pounds, ounces } = inPoundsAndOunces(kg);
            return `${pounds > 0 ? `${pounds} lb ` : ""}${format.number(ounces)} oz`;
        },

        weightChange: (kg) => `${["−", "±", "+"][Math.sign(roundToGram(kg)) + 1]}${format.weight(Math.abs(kg))}`,
    };
    return format;
}
