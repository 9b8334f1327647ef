import { string, type AnySchema, type StringSchema } from "yup";
import type { Habits } from "@/src/i18n/habits";
import type { ExpenseCategory, Instant, RecordContent, RecordType } from "@/src/model/entities";
import { problem } from "@/src/model/problems";
import { recordSchemas } from "@/src/model/schemas/documents";
import { notAfter, optionalDay, requiredDay } from "@/src/model/schemas/fields";
import { fromMoment, pastMoment, toMoment, type Moment } from "@/src/model/schemas/moment";
import { inPoundsAndOunces } from "@/src/model/weight";
import { dayOf } from "@/src/utils/time";
import { decimalsOf } from "./expenses";
import { readAmount, readWeight, type Reading } from "./typedNumbers";

/** One draft serves all six types; each shows and checks only its own fields. */
export interface RecordDraft extends Record<
    | "date"
    | "givenOn"
    | "nextDue"
    | "name"
    | "dose"
    | "reason"
    | "notes"
    | "text"
    | "weight"
    | "ounces"
    | "price"
    | "currency",
    string
> {
    when: Moment;
    category: ExpenseCategory;
}

export type DraftField = Exclude<keyof RecordDraft, "ounces" | "currency">;

export const FIELDS_OF: Record<RecordType, DraftField[]> = {
    weight: ["weight", "date"],
    vaccination: ["name", "givenOn", "nextDue"],
    medicine: ["name", "dose", "when", "nextDue"],
    vetVisit: ["reason", "date", "notes"],
    note: ["text", "date"],
    expense: ["price", "category", "date"],
};

const NO_TEXT = { nextDue: "", name: "", dose: "", reason: "", notes: "", text: "", weight: "", ounces: "", price: "" };

function createDraft(record: RecordContent | undefined, now: Instant, habits: Habits): RecordDraft {
    const typed = (value: number | string): string => String(value).replace(".", habits.decimalComma ? "," : ".");
    const today = dayOf(now);
    const draft: RecordDraft = {
        ...NO_TEXT,
        date: today,
        givenOn: today,
        when: toMoment(now),
        category: "food",
        currency: habits.currency,
        ...record,
    };

    if (record?.type === "medicine") return { ...draft, when: toMoment(record.at) };
    if (record?.type === "expense")
        return { ...draft, price: typed(record.amount.toFixed(decimalsOf(record.currency))) };
    if (record?.type !== "weight") return draft;
    const { pounds, ounces } = inPoundsAndOunces(record.kg);
    return habits.weightUnit === "kg"
        ? { ...draft, weight: typed(record.kg) }
        : { ...draft, weight: typed(pounds), ounces: typed(ounces) };
}

export interface RecordForm {
    initial: RecordDraft;
    schema: AnySchema;
    toContent(values: RecordDraft): RecordContent;
}

export function recordForm(
    type: RecordType,
    record: RecordContent | undefined,
    now: () => Instant,
    habits: Habits,
): RecordForm {
    const initial = createDraft(record, now(), habits);
    const pastDay = notAfter(requiredDay, dayOf(now()));

    // A number that was not retyped keeps its stored value, which its text may only round.
    function weightOf({ weight, ounces }: RecordDraft): Reading {
        const untouched = weight === initial.weight && ounces === initial.ounces;
        return untouched && record?.type === "weight"
            ? { value: record.kg }
            : readWeight(weight, ounces, habits.weightUnit);
    }

    function amountOf({ price, currency }: RecordDraft): Reading | undefined {
        if (price === initial.price && record?.type === "expense" && currency === record.currency)
            return { value: record.amount };
        return recordSchemas.expense.pick(["currency"]).isValidSync({ currency })
            ? readAmount(price, currency)
            : undefined;
    }

    const nextDue = optionalDay.test(
        "order",
        problem("dueBeforeGiven"),
        (due, { parent }) => !due || due >= (type === "medicine" ? parent.when.day : parent.givenOn),
    );
    const schemas: Record<RecordType, AnySchema> = {
        weight: recordSchemas.weight.omit(["kg"]).shape({ date: pastDay, weight: readable(weightOf) }),
        vaccination: recordSchemas.vaccination.shape({ givenOn: pastDay, nextDue }),
        medicine: recordSchemas.medicine.omit(["at"]).shape({ when: pastMoment(now), nextDue }),
        vetVisit: recordSchemas.vetVisit,
        note: recordSchemas.note,
        expense: recordSchemas.expense.omit(["amount"]).shape({ price: readable(amountOf) }),
    };

    return {
        initial,
        schema: schemas[type],
        toContent(values) {
            const all = {
                ...values,
                kg: weightOf(values).value,
                amount: amountOf(values)?.value,
                at: fromMoment(values.when),
            };
            return { type, ...recordSchemas[type].cast(all, { stripUnknown: true }) } as RecordContent;
        },
    };
}

function readable(read: (values: RecordDraft) => Reading | undefined): StringSchema {
    return string().test((_, { parent, createError }) => {
        const message = read(parent)?.problem;
        return !message || createError({ message });
    });
}
