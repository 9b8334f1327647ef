/** Why an input is refused. Schemas name the problem; the app puts it into the reader's language. */
export type ProblemKey =
    | "required"
    | "tooLong"
    | "email"
    | "shortPassword"
    | "code"
    | "date"
    | "time"
    | "future"
    | "beforeBirth"
    | "beforeStart"
    | "dueBeforeGiven"
    | "phone"
    | "number"
    | "ambiguousNumber"
    | "weightRange"
    | "ounces"
    | "amountRange"
    | "decimals"
    | "currency"
    | "otherCurrency"
    | "mismatch";

export function problem(key: ProblemKey, detail?: string | number): string {
    return detail === undefined ? key : `${key}:${detail}`;
}

export function readProblem(message: string): { key: ProblemKey; detail: string } {
    const [key, ...detail] = message.split(":");
    return { key: key as ProblemKey, detail: detail.join(":") };
}
