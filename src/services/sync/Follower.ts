import type { Collection, Stored } from "@/src/model/documents";
import { Alarm, withinTime, type Cancel, type Clock } from "@/src/services/Clock";
import { MINUTE, SECOND } from "@/src/utils/time";
import type { Advance, LocalCopy } from "./LocalCopy";
import { retryDelay } from "./retryDelay";
import type { Transport } from "./Transport";

/** `syncedAt` is the time of the request, not of the commit, so documents can surface behind newer ones. */
const OVERLAP = 5 * MINUTE;
const REQUEST_LIMIT = 30 * SECOND;

interface FollowerPorts {
    collection: Collection;
    copy: LocalCopy;
    transport: Transport;
    clock: Clock;
    receive(docs: Stored[], advance: Advance): Promise<void>;
}

/** One attempt to follow. After `stop` or a fault it is no longer the current one, and its late answers are ignored. */
interface Attempt {
    stopListening?: Cancel;
}

/** Keeps one collection's copy equal to the server's: a listener for what changes, and pages for the first load. */
export class Follower {
    private readonly alarm: Alarm;
    private attempt: Attempt | undefined;

    constructor(private readonly ports: FollowerPorts) {
        this.alarm = new Alarm(ports.clock);
    }

    /** Starts, or starts afresh from the stored cursor. */
    start(): void {
        this.stop();
        const attempt: Attempt = {};
        this.attempt = attempt;
        this.ports.copy.onDamage = () => this.start();
        this.follow(attempt).catch((error: unknown) => this.retry(attempt, error));
    }

    stop(): void {
        this.attempt?.stopListening?.();
        this.attempt = undefined;
        this.ports.copy.onDamage = undefined;
        this.alarm.clear();
    }

    private retry(attempt: Attempt, error?: unknown): void {
        if (this.attempt !== attempt) return;
        this.stop();
        this.alarm.set(retryDelay(error), () => this.start());
    }

    private async follow(attempt: Attempt): Promise<void> {
        const { collection, copy, transport, clock, receive } = this.ports;
        const startedAt = await withinTime(clock, REQUEST_LIMIT, transport.serverTime());
        const cursor = copy.progress.cursor ?? startedAt - OVERLAP;
        if (this.attempt !== attempt) return;
        await receive([], (progress) => (progress.cursor === undefined ? { ...progress, cursor } : progress));
        if (this.attempt !== attempt) return;
        attempt.stopListening = this.listen(attempt, copy.progress.cursor ?? cursor, startedAt);

        while (this.attempt === attempt && !copy.progress.loaded) {
            const { position } = copy.progress;
            const { docs, next } = await withinTime(clock, REQUEST_LIMIT, transport.page(collection, position));
            await receive(docs, (progress) =>
                this.attempt === attempt && progress.position === position
                    ? { ...progress, position: next, loaded: next === undefined }
                    : progress,
            );
        }
    }

    private listen(attempt: Attempt, since: number, startedAt: number): Cancel {
        const { collection, transport, receive } = this.ports;
        // A current snapshot covers everything up to the listener's start, so the cursor also moves when nothing
        // is written. Thousands of restored documents therefore leave the overlap after five minutes.
        let seenUpTo = startedAt;
        let saved = Promise.resolve();
        return transport.listen(
            collection,
            since,
            ({ docs, newestSyncedAt, current }) => {
                seenUpTo = Math.max(seenUpTo, newestSyncedAt);
                const cursor = seenUpTo - OVERLAP;
                const advance: Advance = (progress) =>
                    current && cursor > (progress.cursor ?? since) ? { ...progress, cursor } : progress;
                // Chained, so that no delivery moves the cursor past one that could not be saved.
                saved = saved.then(() => receive(docs, advance));
                saved.catch((error: unknown) => this.retry(attempt, error));
            },
            () => this.retry(attempt),
        );
    }
}
