/** What a callable puts in `details.reason`. */
export type ServerReason =
    | "signed-out"
    | "malformed"
    | "not-member"
    | "not-owner"
    | "owner-must-stay"
    | "password-needed"
    | "receipt-refused"
    | "receipt-in-use"
    | "no-purchase"
    | "plan-ended"
    | "invalid"
    | "expired"
    | "revoked"
    | "used-up"
    | "family-full"
    | "too-many-spaces"
    | "too-many-invites"
    | "too-many-attempts"
    | "unknown";

export type Reason =
    | ServerReason
    | "offline"
    | "refused"
    | "wrong-credentials"
    | "wrong-password"
    | "email-taken"
    | "email-invalid"
    | "weak-password"
    | "account-disabled"
    | "not-saved"
    | "gone"
    | "not-author"
    | "routine-full"
    | "history-incomplete"
    | "purchase-failed"
    | "purchase-unconfirmed"
    | "nothing-to-restore"
    | "photo-unreadable";

/** Something that went wrong in a way that the app can put into words. */
export class Failure extends Error {
    readonly reason: Reason;

    constructor(reason: Reason, cause?: unknown) {
        super(reason, { cause });
        this.reason = reason;
    }
}

export function reasonOf(error: unknown): Reason {
    return error instanceof Failure ? error.reason : "unknown";
}
