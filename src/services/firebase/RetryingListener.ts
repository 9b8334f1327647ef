import { Alarm, systemClock, type Cancel } from "@/src/services/Clock";
import { SECOND } from "@/src/utils/time";

const RETRY_DELAY = 10 * SECOND;

/** A Firestore listener that resubscribes `RETRY_DELAY` after an error. The SDK ends a listener at its first error. */
export class RetryingListener {
    private readonly retryTimer = new Alarm(systemClock);
    private unsubscribe: Cancel | undefined;

    constructor(
        private readonly subscribe: (onError: () => void) => Cancel,
        private readonly onError?: () => void,
    ) {
        this.restart();
    }

    restart(): void {
        this.stop();
        this.unsubscribe = this.subscribe(() => {
            this.retryTimer.set(RETRY_DELAY, () => this.restart());
            this.onError?.();
        });
    }

    stop(): void {
        this.retryTimer.clear();
        this.unsubscribe?.();
        this.unsubscribe = undefined;
    }
}
