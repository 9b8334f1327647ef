import { Alarm, withinTime, type Clock } from "@/src/services/Clock";
import { SECOND } from "@/src/utils/time";

/** How long listeners get to connect by themselves before the server is asked directly. */
const PATIENCE = 3 * SECOND;
const MAX_PATIENCE = 60 * SECOND;
const PROBE_EVERY = 2 * SECOND;
const PROBE_LIMIT = 8 * SECOND;

interface ConnectionPorts {
    clock: Clock;
    probe(): Promise<void>;
    /** Opens a new connection and restarts whatever uses it. */
    revive(): Promise<void>;
    onChange(online: boolean): void;
}

/**
 * Knows whether the server is in reach, and brings the listeners back as soon as it is.
 * Left alone, the SDK backs off for up to a minute.
 */
export class Connection {
    private readonly alarm: Alarm;
    /** Set from the first doubt until a listener hears from the server again. */
    private outage: { patience: number } | undefined;
    private paused = false;

    constructor(private readonly ports: ConnectionPorts) {
        this.alarm = new Alarm(ports.clock);
    }

    /** A listener has heard from the server. */
    confirm(): void {
        this.endOutage();
        this.ports.onChange(true);
    }

    /** A listener fell back to its cache, or a request failed. */
    doubt(delay: number = PATIENCE): void {
        if (this.outage || this.paused) return;
        const outage = { patience: PATIENCE };
        this.outage = outage;
        this.alarm.set(delay, () => void this.check(outage));
    }

    /** The phone says that it has no network. It can be wrong, so the probing goes on. */
    lose(): void {
        this.ports.onChange(false);
        this.doubt(PROBE_EVERY);
    }

    /** The network is back or has changed, or the app has come to the foreground. */
    wake(): void {
        this.paused = false;
        this.endOutage();
        this.doubt();
        // If this fails, the doubt above tries again.
        this.ports.revive().catch(() => undefined);
    }

    pause(): void {
        this.paused = true;
        this.endOutage();
    }

    private endOutage(): void {
        this.outage = undefined;
        this.alarm.clear();
    }

    private async check(outage: { patience: number }): Promise<void> {
        let delay = PROBE_EVERY;
        try {
            await withinTime(this.ports.clock, PROBE_LIMIT, this.ports.probe());
            if (this.outage === outage) await this.ports.revive();
            // Longer each time, or a slow link would be cut off before it could ever connect.
            delay = outage.patience = Math.min(outage.patience * 2, MAX_PATIENCE);
        } catch {
            if (this.outage === outage) this.ports.onChange(false);
        }
        if (this.outage === outage) this.alarm.set(delay, () => void this.check(outage));
    }
}
