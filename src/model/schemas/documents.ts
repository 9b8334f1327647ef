import { array, boolean, number, object, string, type ObjectSchema } from "yup";
import {
    EVENT_KINDS,
    EXPENSE_CATEGORIES,
    POTTY_DETAILS,
    ROUTINE_KINDS,
    SEXES,
    canEnd,
    type CareEvent,
    type Puppy,
    type RoutineItem,
    type Tick,
} from "../entities";
import { LIMITS } from "../limits";
import { problem } from "../problems";
import {
    displayName,
    documentId,
    instant,
    optionalDay,
    optionalText,
    photoKey,
    requiredDay,
    requiredText,
    wallTime,
} from "./fields";

// Forms, callables and the backup reader share these. `firestore.rules` states the same limits for the server.

export const puppySchema: ObjectSchema<Puppy> = object({
    name: requiredText(LIMITS.name),
    sex: string().required().oneOf(SEXES),
    breed: optionalText(LIMITS.breed),
    birthDate: optionalDay,
    homeDate: optionalDay.test(
        "order",
        problem("beforeBirth"),
        (homeDate, { parent }) => !homeDate || !parent.birthDate || homeDate >= parent.birthDate,
    ),
    photoKey,
    microchip: optionalText(LIMITS.microchip),
    vetPhone: optionalText(LIMITS.phone).matches(/^(?:[^a-z\d]*\d){3,}[^a-z\d]*$/i, problem("phone")),
    careNotes: optionalText(LIMITS.careNotes),
});

export const routineItemSchema: ObjectSchema<RoutineItem> = object({
    time: wallTime,
    kind: string().required().oneOf(ROUTINE_KINDS),
    label: string().trim().defined().max(LIMITS.label, problem("tooLong", LIMITS.label)),
    order: number().required().integer().min(0).max(1_000_000),
});

export const authorSchema = object({ createdByName: displayName, restored: boolean() });

export const eventSchema: ObjectSchema<CareEvent> = authorSchema.shape({
    kind: string().required().oneOf(EVENT_KINDS),
    at: instant.required(),
    note: optionalText(LIMITS.note),
    photoKey,
    potty: array(string().required().oneOf(POTTY_DETAILS)).test(
        (details, { parent }) => !details || (parent.kind === "potty" && new Set(details).size === details.length),
    ),
    endedAt: instant.test((end, { parent }) => end === undefined || (canEnd(parent.kind) && end >= parent.at)),
});

export const tickSchema: ObjectSchema<Tick> = object({
    routineItemId: documentId,
    date: requiredDay,
    eventId: documentId,
});

export const recordSchemas = {
    weight: object({
        date: requiredDay,
        kg: number().required().min(LIMITS.minKg).max(LIMITS.maxKg),
    }),
    vaccination: object({ name: requiredText(LIMITS.title), givenOn: requiredDay, nextDue: optionalDay }),
    medicine: object({
        name: requiredText(LIMITS.title),
        dose: optionalText(LIMITS.dose),
        at: instant.required(),
        nextDue: optionalDay,
    }),
    vetVisit: object({ date: requiredDay, reason: requiredText(LIMITS.title), notes: optionalText(LIMITS.note) }),
    note: object({ date: requiredDay, text: requiredText(LIMITS.note) }),
    expense: object({
        date: requiredDay,
        category: string().required().oneOf(EXPENSE_CATEGORIES),
        amount: number().required().moreThan(0).max(LIMITS.maxAmount),
        currency: string()
            .trim()
            .uppercase()
            .required(problem("currency"))
            .matches(/^[A-Z]{3}$/, problem("currency")),
    }),
};
