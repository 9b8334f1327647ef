import { number, string, type NumberSchema, type StringSchema } from "yup";
import { CODE_PATTERN, tidyCode } from "../inviteCode";
import { LIMITS } from "../limits";
import { problem } from "../problems";

type OptionalString = StringSchema<string | undefined>;

const DAY_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

function isRealDay(value: string): boolean {
    return DAY_PATTERN.test(value) && new Date(value).toJSON()?.startsWith(value) === true;
}

/** Trimmed, and left out when blank. */
function tidyString(): OptionalString {
    return string().transform((value: unknown) => (typeof value === "string" ? value.trim() || undefined : value));
}

export function optionalText(max: number): OptionalString {
    return tidyString().max(max, problem("tooLong", max));
}

export function requiredText(max: number): StringSchema<string> {
    return optionalText(max).required(problem("required"));
}

export const optionalDay: OptionalString = tidyString().test(
    "day",
    problem("date"),
    (value) => value === undefined || isRealDay(value),
);

export const requiredDay: StringSchema<string> = optionalDay.required(problem("date"));

export function notAfter<S extends OptionalString>(day: S, today: string): S {
    return day.test("past", problem("future"), (value) => value === undefined || value <= today);
}

export const instant: NumberSchema<number | undefined> = number().integer().min(0).max(LIMITS.maxInstant);

export const wallTime: StringSchema<string> = string()
    .required(problem("time"))
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, problem("time"));

/** Firestore reserves ids that start with two underscores. */
export const documentId: StringSchema<string> = string()
    .strict()
    .required()
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A key doubles as a file name, so it can hold no path. */
export const photoKey: OptionalString = string().matches(/^[A-Za-z0-9][\w.-]{0,199}$/);

export const displayName: StringSchema<string> = requiredText(LIMITS.name);

export const inviteCode: StringSchema<string> = string()
    .transform((value: unknown) => (typeof value === "string" ? tidyCode(value) : value))
    .required(problem("code"))
    .matches(CODE_PATTERN, problem("code"));
