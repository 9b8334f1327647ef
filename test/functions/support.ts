import { writeReceipt } from "@/dev/billing/localReceipt";
import { adminDb } from "@/dev/seed/admin";
import { DAY } from "@/src/utils/time";
import { connectAs } from "../support/client";

/** Calls a function on the emulator. Resolves to its answer, or to the reason that it gave for refusing. */
export async function call(account, name, input) {
    const { backend, close } = await connectAs(account);
    return backend
        .call(name, input)
        .catch((error) => error.reason)
        .finally(close);
}

export function receiptFor(terms = {}) {
    return {
        receipt: writeReceipt({
            purchaseId: crypto.randomUUID(),
            plan: "monthly",
            status: "trial",
            expiresAt: Date.now() + 7 * DAY,
            ...terms,
        }),
    };
}

export async function stored(path: string) {
    return (await adminDb.doc(path).get()).data();
}

export const NEW_SPACE = {
    displayName: "Ana",
    puppy: { name: "Olive", sex: "unknown" },
    paletteId: "ocean",
    language: "en",
};
