import { Failure } from "@/src/model/Failure";

export type Cancel = () => void;

export interface Clock {
    now(): number;
    after(delay: number, task: () => void): Cancel;
}

export const systemClock: Clock = {
    now: () => Date.now(),
    after(delay, task) {
        const timer = setTimeout(task, delay);
        return () => clearTimeout(timer);
    },
};

/** Stops waiting for a request after `limit`. The request itself may still land. */
export function withinTime<T>(clock: Clock, limit: number, request: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
        const cancel = clock.after(limit, () => reject(new Failure("offline")));
        request.then(resolve, reject).finally(cancel);
    });
}

/** A timer with one slot: setting it again replaces what was set. */
export class Alarm {
    private cancel: Cancel | undefined;

    constructor(private readonly clock: Clock) {}

    set(delay: number, task: () => void): void {
        this.clear();
        this.cancel = this.clock.after(delay, task);
    }

    clear(): void {
        this.cancel?.();
        this.cancel = undefined;
    }
}
