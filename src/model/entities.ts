export const EVENT_KINDS = ["potty", "meal", "walk", "nap", "train", "note"] as const;
export const ROUTINE_KINDS = ["potty", "meal", "walk", "nap", "train"] as const;
export const POTTY_DETAILS = ["pee", "poop", "accident"] as const;
export const SEXES = ["female", "male", "unknown"] as const;
export const EXPENSE_CATEGORIES = ["vet", "food", "supplies", "training", "other"] as const;
export const RECORD_TYPES = ["weight", "vaccination", "medicine", "vetVisit", "note", "expense"] as const;

export type EventKind = (typeof EVENT_KINDS)[number];
export type RoutineKind = (typeof ROUTINE_KINDS)[number];
export type PottyDetail = (typeof POTTY_DETAILS)[number];
export type Sex = (typeof SEXES)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

/** A calendar date, "YYYY-MM-DD". It never passes through a time zone. */
export type Day = string;
/** Epoch milliseconds. */
export type Instant = number;

export interface CareEvent {
    kind: EventKind;
    at: Instant;
    createdByName: string;
    note?: string;
    photoKey?: string;
    potty?: PottyDetail[];
    endedAt?: Instant;
    restored?: boolean;
}

export interface Tick {
    routineItemId: string;
    date: Day;
    eventId: string;
}

export interface RoutineItem {
    /** Wall-clock time, "HH:mm". */
    time: string;
    kind: RoutineKind;
    label: string;
    order: number;
}

export interface Puppy {
    name: string;
    sex: Sex;
    breed?: string;
    birthDate?: Day;
    homeDate?: Day;
    photoKey?: string;
    microchip?: string;
    vetPhone?: string;
    careNotes?: string;
}

interface RecordFields {
    weight: { date: Day; kg: number };
    vaccination: { name: string; givenOn: Day; nextDue?: Day };
    medicine: { name: string; dose?: string; at: Instant; nextDue?: Day };
    vetVisit: { date: Day; reason: string; notes?: string };
    note: { date: Day; text: string };
    expense: { date: Day; category: ExpenseCategory; amount: number; currency: string };
}

/** What a person enters for a health record. */
export type RecordContent<T extends RecordType = RecordType> = { [K in T]: { type: K } & RecordFields[K] }[T];

export type HealthRecord<T extends RecordType = RecordType> = RecordContent<T> & {
    createdByName: string;
    restored?: boolean;
};

export function isAccident(event: CareEvent): boolean {
    return event.potty?.includes("accident") === true;
}

/** Naps and walks are the kinds that can be given an end. */
export function canEnd(kind: EventKind): kind is "nap" | "walk" {
    return kind === "nap" || kind === "walk";
}
