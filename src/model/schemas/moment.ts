import { mixed, type MixedSchema } from "yup";
import { dayOf, instantOf, wallTimeOf } from "@/src/utils/time";
import type { Instant } from "../entities";
import { problem } from "../problems";

/** An instant as a form holds it. `exact` keeps its seconds, and its side of a clock change, until it is edited. */
export interface Moment {
    day: string;
    time: string;
    exact?: Instant;
}

export function toMoment(exact: Instant): Moment {
    return { day: dayOf(exact), time: wallTimeOf(exact), exact };
}

export function fromMoment({ day, time, exact }: Moment): Instant {
    return exact ?? instantOf(day, time);
}

/** A time that was not edited passes as it is: a fast clock may have put it ahead. */
export function pastMoment(now: () => Instant): MixedSchema<Moment | undefined> {
    return mixed<Moment>().test((moment, { createError }) => {
        if (!moment || moment.exact !== undefined) return true;
        if (!moment.time) return createError({ message: problem("time") });
        const instant = fromMoment(moment);
        if (!(instant >= 0)) return createError({ message: problem("date") });
        return instant <= now() || createError({ message: problem("future") });
    });
}
