import type { Collection, Stored } from "@/src/model/documents";
import { reasonOf } from "@/src/model/Failure";
import { Alarm, withinTime, type Clock } from "@/src/services/Clock";
import { groupBy } from "@/src/utils/lists";
import { HOUR, MINUTE, SECOND } from "@/src/utils/time";
import type { Outbox } from "./Outbox";
import { retryDelay } from "./retryDelay";
import type { Parcel, Transport } from "./Transport";

/** The rules look up two documents for each write, and allow 20 look-ups for a batch. */
const BATCH_SIZE = 10;
const REQUEST_LIMIT = 10 * SECOND;
const HOLD = 5 * MINUTE;
const FIRST_BACKOFF = 5 * SECOND;
const MAX_BACKOFF = HOUR;

interface SenderPorts {
    outbox: Outbox;
    transport: Transport;
    clock: Clock;
    /** Records that the server holds these documents. */
    receive(collection: Collection, docs: Stored[]): Promise<void>;
    onRefusal(collection: Collection): void;
    onSent(parcels: Parcel[]): void;
    onUnreachable(): void;
}

/** Empties the outbox, oldest first. Sending a parcel twice is harmless, so when in doubt it sends again. */
export class Sender {
    private readonly alarm: Alarm;
    /** By document state, so that an edit gets a fresh chance. */
    private readonly refusals = new WeakMap<Stored, { at: number; backoff: number }>();
    /** The round under way. One that has been replaced stops at its next step. */
    private round: { nudged: boolean } | undefined;
    private started = false;
    private resumedAt = -Infinity;

    constructor(private readonly ports: SenderPorts) {
        this.alarm = new Alarm(ports.clock);
    }

    wasRefused(doc: Stored): boolean {
        return this.refusals.has(doc);
    }

    /** Tries everything now, without waiting for a request that may have stalled. */
    resume(): void {
        this.started = true;
        this.round = undefined;
        this.resumedAt = this.ports.clock.now();
        this.nudge();
    }

    /** Says that the outbox has something new. */
    nudge(): void {
        if (this.round) this.round.nudged = true;
        else if (this.started) void this.run();
    }

    stop(): void {
        this.started = false;
        this.round = undefined;
        this.alarm.clear();
    }

    private async run(): Promise<void> {
        const round = { nudged: false };
        this.round = round;
        this.alarm.clear();
        let wait = 0;
        while (this.round === round && (wait === 0 || round.nudged)) {
            round.nudged = false;
            wait = await this.sendNext().catch((error: unknown) => {
                if (this.round === round && reasonOf(error) === "offline") this.ports.onUnreachable();
                return retryDelay(error);
            });
        }
        if (this.round !== round) return;
        this.round = undefined;
        if (wait < Infinity) this.alarm.set(wait, () => this.nudge());
    }

    /** Sends one batch, and resolves to how long to wait before the next. */
    private async sendNext(): Promise<number> {
        let soonest = Infinity;
        const batch = await this.ports.outbox.take(BATCH_SIZE, ({ doc }) => {
            const wait = this.backoffLeft(doc);
            soonest = Math.min(soonest, wait);
            return wait === 0;
        });
        if (batch.length === 0) return soonest;
        if (await this.offer(batch)) return 0;

        // If the question itself fails, go on: one refused entry must not hold up those behind it.
        if (!(await this.request(this.ports.transport.mayWrite()).catch(() => true))) return HOLD;
        for (const parcel of batch) {
            if (this.started && !(await this.offer([parcel]))) await this.explainRefusal(parcel);
        }
        return 0;
    }

    /** False when the server refuses. */
    private async offer(parcels: Parcel[]): Promise<boolean> {
        try {
            await this.request(this.ports.transport.send(parcels));
        } catch (error) {
            if (reasonOf(error) === "refused") return false;
            throw error;
        }
        this.ports.onSent(parcels);
        for (const [collection, sent] of groupBy(parcels, (parcel) => parcel.collection)) {
            await this.ports.receive(
                collection,
                sent.map((parcel) => parcel.doc),
            );
        }
        return true;
    }

    /** If the server's copy wins, receiving it clears the parcel. Otherwise the parcel stays, marked as failed. */
    private async explainRefusal({ collection, doc }: Parcel): Promise<void> {
        const theirs = await this.request(this.ports.transport.fetch(collection, doc.id)).catch(() => undefined);
        if (theirs) await this.ports.receive(collection, [theirs]);
        const last = this.refusals.get(doc)?.backoff;
        const backoff = last ? Math.min(last * 2, MAX_BACKOFF) : FIRST_BACKOFF;
        this.refusals.set(doc, { at: this.ports.clock.now(), backoff });
        this.ports.onRefusal(collection);
    }

    private backoffLeft(doc: Stored): number {
        const refusal = this.refusals.get(doc);
        if (!refusal || refusal.at < this.resumedAt) return 0;
        // The distance, not the difference: a clock that is set back must not stretch the wait.
        return Math.max(0, refusal.backoff - Math.abs(this.ports.clock.now() - refusal.at));
    }

    private request<T>(request: Promise<T>): Promise<T> {
        return withinTime(this.ports.clock, REQUEST_LIMIT, request);
    }
}
