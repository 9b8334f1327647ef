import { Failure, type Reason } from "@/src/model/Failure";

const REASON_BY_CODE: Record<string, Reason> = {
    "auth/email-already-in-use": "email-taken",
    "auth/invalid-email": "email-invalid",
    "auth/invalid-credential": "wrong-credentials",
    // Projects without email enumeration protection answer with these two instead.
    "auth/user-not-found": "wrong-credentials",
    "auth/wrong-password": "wrong-credentials",
    "auth/weak-password": "weak-password",
    "auth/password-does-not-meet-requirements": "weak-password",
    "auth/user-disabled": "account-disabled",
    "auth/too-many-requests": "too-many-attempts",
    "auth/requires-recent-login": "password-needed",
    "auth/user-token-expired": "signed-out",
    "auth/network-request-failed": "offline",
    "auth/timeout": "offline",

    // Our functions always give a reason, so these come from the way there.
    "functions/internal": "offline",
    "functions/unavailable": "offline",
    "functions/deadline-exceeded": "offline",

    "permission-denied": "refused",
    "invalid-argument": "refused",
    // Firestore Lite reports a failed fetch as "unknown".
    unknown: "offline",
    unavailable: "offline",
    "deadline-exceeded": "offline",
};

/** Rethrows an error of any Firebase SDK as a `Failure`. */
export function rethrow(error: unknown): never {
    if (error instanceof Failure) throw error;
    const { code = "", details } = error as { code?: string; details?: { reason?: Reason } };
    throw new Failure(details?.reason ?? REASON_BY_CODE[code] ?? "unknown", error);
}
