import { Failure } from "@/src/model/Failure";
import type { SimulatedServer } from "./SimulatedServer";
import type { VirtualClock } from "./VirtualClock";

/** One device's way to the simulated server, with the same states as the `Relay` in front of the real one. */
export function simulatedNetwork(server: SimulatedServer, clock: VirtualClock, random: () => number, userId: string) {
    const held = [];
    const streams = new Set<{ isBroken: boolean; onBreak?(): void }>();
    const pause = (most: number) => new Promise((resolve) => clock.after(random() * most, resolve));
    const entitlement = () => ({ status: server.planActive ? "active" : "expired", plan: "yearly", expiresAt: 4e12 });
    let state = "up";

    /** Requests overtake each other, and a commit can come seconds after its request time. */
    async function request(handle) {
        await pause(80);
        if (state === "stalled") await new Promise((resolve) => held.push(resolve));
        if (state === "cut" || random() < 0.03) throw new Failure("offline");
        const requestTime = clock.now();
        if (random() < 0.2) await pause(4000);
        const reply = handle(requestTime);
        await pause(random() < 0.1 ? 4000 : 80);
        if (state === "cut" || state === "deaf" || random() < 0.03) throw new Failure("offline");
        return reply;
    }

    const read = (handle) => request(() => (server.requireMember(userId), handle()));

    /** A stream that breaks stays broken: only the app's own reconnecting brings data again. */
    function stream(deliver, onBreak?) {
        const self = { isBroken: state !== "up", onBreak };
        let cancel;
        function wake() {
            cancel ??= clock.after(random() * 150, () => {
                cancel = undefined;
                if (!self.isBroken) deliver();
            });
        }
        streams.add(self);
        server.watchers.add(wake);
        wake();
        return () => {
            self.isBroken = true;
            streams.delete(self);
            server.watchers.delete(wake);
        };
    }

    function watchValue(valueOf, onChange, onBreak?) {
        let last;
        return stream(() => {
            const text = JSON.stringify(valueOf());
            if (text !== last) onChange(JSON.parse((last = text)));
        }, onBreak);
    }

    const transport = {
        send: (parcels) => request((requestTime) => server.commit(userId, parcels, requestTime)),
        fetch: (collection, id) => read(() => server.rows.get(`${collection}/${id}`)?.doc),
        page: (collection, position) => read(() => server.page(collection, position)),
        serverTime: async () => clock.now() - Math.floor(random() * 60_000),
        mayWrite: () => request(() => server.planActive && server.member(userId).active),
        listen(collection, since, onDelivery, onError) {
            let seen = -1;
            const fromCache = () => onDelivery({ docs: [], newestSyncedAt: 0, current: false });
            if (state !== "up") fromCache();
            return stream(() => {
                if (!server.member(userId).active) return onError();
                const rows = server
                    .rowsOf(collection)
                    .filter(({ syncedAt, version }) => syncedAt > since && version > seen);
                const newestSyncedAt = Math.max(0, ...rows.map(({ syncedAt }) => syncedAt));
                if (rows.length > 0 || seen < 0)
                    onDelivery({ docs: rows.map(({ doc }) => doc), newestSyncedAt, current: true });
                seen = server.version;
            }, fromCache);
        },
    };

    const backend = {
        transport: () => transport,
        call: () => request(entitlement),
        probe: () => request(() => undefined),
        reconnect: async () => undefined,
        directory: {
            watchMemberships: (_, onChange) =>
                watchValue(
                    () => [server.member(userId)],
                    onChange,
                    () => onChange(undefined),
                ),
            watchSpace: (_, onChange) => watchValue(() => ({ entitlement: entitlement() }), onChange),
        },
    };

    function breakStreams(silently: boolean) {
        for (const each of [...streams]) {
            if (!silently && !each.isBroken) each.onBreak?.();
            each.isBroken = true;
        }
    }

    return {
        connect: async () => ({ backend, close: async () => breakStreams(true) }),
        close: () => breakStreams(true),
        set(next) {
            state = next;
            if (state !== "stalled") for (const release of held.splice(0)) release();
            if (state !== "up") breakStreams(state === "stalled");
        },
    };
}
