import type { Auth } from "firebase/auth";
import { systemClock, withinTime } from "@/src/services/Clock";
import { MINUTE, SECOND } from "@/src/utils/time";
import { rethrow } from "./failures";
import { signedInUser } from "./firebaseAccounts";

const RECENT = 5 * MINUTE;
const REFRESH_LIMIT = 2 * SECOND;

/** Tells a time that the server has reached, without trusting this phone's clock: when the ID token was issued. */
export class ServerClock {
    private reading: Promise<number> | undefined;

    constructor(private readonly auth: Auth) {}

    /** Callers that ask together share one answer. */
    read(): Promise<number> {
        this.reading ??= this.issueTime()
            .catch(rethrow)
            .finally(() => this.forget());
        return this.reading;
    }

    /** Stops sharing a reading that may have stalled. */
    forget(): void {
        this.reading = undefined;
    }

    private async issueTime(): Promise<number> {
        const user = await signedInUser(this.auth);
        const held = await user.getIdTokenResult();
        const isRecent = Date.now() - Date.parse(held.issuedAtTime) < RECENT;
        // An older token is just as safe; it only leaves the cursor further behind.
        const token = isRecent
            ? held
            : await withinTime(systemClock, REFRESH_LIMIT, user.getIdTokenResult(true)).catch(() => held);
        return Number(token.claims.iat) * SECOND;
    }
}
