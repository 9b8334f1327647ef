import { AccountSession } from "@/src/services/session/AccountSession";
import { memoryFiles } from "../../support/memoryFiles";

const NEVER = () => new Promise(() => {});

/** A phone running the app's real session and sync code, on a disk and a clock that can be made to misbehave. */
export class Device {
    readonly disk = new Map<string, string>();
    /** Every change that was planned here. `confirmed` is the document as it was saved, once the screen would say so. */
    readonly writes = [];
    session: AccountSession | undefined;
    diskFull = false;
    clockOffset = 0;
    writesUntilKill = Infinity;
    private process: { close?(): Promise<void> } | undefined;

    constructor(
        readonly account,
        readonly network,
        private readonly clock,
        private readonly random: () => number,
    ) {}

    get space() {
        return this.session?.state.getState().space;
    }

    async start() {
        if (this.process) return;
        const process = (this.process = {});
        const { backend, close } = await this.network.connect();
        process.close = close;
        void AccountSession.open(this.servicesFor(process, backend), this.account).then(
            (session) => this.process === process && (this.session = session),
            () => this.process === process && this.kill(),
        );
    }

    /** Nothing of the running app gets to do anything more. Requests already under way may still land. */
    async kill() {
        const dying = this.process;
        this.process = this.session = undefined;
        this.writesUntilKill = Infinity;
        await dying?.close?.();
    }

    /** Runs something that a person does on screen, noting what it writes. */
    act(action) {
        const { space } = this;
        if (!space) return;
        const observed = Object.create(space);
        observed.write = async (plan) => {
            let changes = [];
            await space.write(async (data) => {
                changes = (await plan(data)).map((change) => ({ ...change }));
                this.writes.push(...changes);
                return changes;
            });
            for (const change of changes) {
                void space.data
                    .lookUp(change.collection, [change.id])
                    .then((found) => (change.confirmed = found.get(change.id) ?? { deleted: true, vanished: true }));
            }
        };
        // These are shown on screen; anything else is a fault.
        action(observed).catch(
            (error) => ["not-saved", "plan-ended", "gone"].includes(error.reason) || this.writes.push({ crash: error }),
        );
    }

    private servicesFor(process, backend) {
        const isAlive = () => this.process === process;
        const after = (delay, task) => this.clock.after(delay, () => isAlive() && task());
        const seek = () => new Promise((resolve) => after(this.random() * 6, resolve));

        const eachValue = async (items, apply) => {
            await seek();
            for (const item of items) {
                if (this.writesUntilKill-- <= 0) await this.kill().then(NEVER);
                apply(item);
            }
        };

        return {
            backend,
            files: memoryFiles(),
            clock: { now: () => this.clock.now() + this.clockOffset, after },
            randomBytes: (count) => Uint8Array.from({ length: count }, () => this.random() * 256),
            storage: {
                getItem: (key) => seek().then(() => this.disk.get(key) ?? null),
                getAllKeys: () => seek().then(() => [...this.disk.keys()]),
                multiRemove: (keys) => eachValue(keys, (key) => this.disk.delete(key)),
                multiSet: (pairs) =>
                    eachValue(pairs, ([key, value]) => {
                        if (this.diskFull) throw new Error("database or disk is full");
                        this.disk.set(key, value);
                    }),
            },
        };
    }
}
