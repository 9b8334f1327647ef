import type { Firestore } from "firebase-admin/firestore";
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from "firebase-functions/v2/https";
import type { ServerReason } from "@/src/model/Failure";
import type { ReceiptVerifier } from "./ReceiptVerifier";

/** Who is calling, and what a handler works with. */
export interface Call {
    db: Firestore;
    verifier?: ReceiptVerifier;
    uid: string;
    /** When the caller last gave their password. */
    signedInAt: number;
    address: string;
}

const CODES: Partial<Record<ServerReason, FunctionsErrorCode>> = {
    "signed-out": "unauthenticated",
    "password-needed": "unauthenticated",
    malformed: "invalid-argument",
    "not-member": "permission-denied",
    "not-owner": "permission-denied",
    "receipt-refused": "permission-denied",
    "receipt-in-use": "already-exists",
    invalid: "not-found",
    "too-many-attempts": "resource-exhausted",
    unknown: "internal",
};

export function refusal(reason: ServerReason): HttpsError {
    return new HttpsError(CODES[reason] ?? "failed-precondition", reason, { reason });
}

export function describeCall({ auth, rawRequest }: CallableRequest, db: Firestore, verifier?: ReceiptVerifier): Call {
    if (!auth) throw refusal("signed-out");
    // Google's front end appends the address that it saw; earlier entries are whatever the caller claims.
    const forwarded = rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim();
    const address = forwarded ?? rawRequest.ip ?? "";
    return { db, verifier, uid: auth.uid, signedInAt: auth.token.auth_time * 1000, address };
}
