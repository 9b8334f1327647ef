/** Time that passes only in `wait`, so that an hour takes a moment and a seed always plays out the same. */
export class VirtualClock {
    private time = Date.parse("2026-07-24T07:00Z");
    private readonly timers: { at: number; task?: () => void }[] = [];

    now = () => this.time;

    after = (delay: number, task: () => void) => {
        const timer = { at: this.time + Math.max(0, Math.ceil(delay)), task };
        this.timers.splice(this.timers.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
        return () => void (timer.task = undefined);
    };

    wait = async (length: number) => {
        const end = this.time + length;
        await new Promise(setImmediate);
        while (this.timers.at(-1)?.at <= end) {
            const { at, task } = this.timers.pop();
            if (!task) continue;
            this.time = at;
            task();
            await new Promise(setImmediate);
        }
        this.time = end;
    };
}
