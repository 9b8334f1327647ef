import { MINUTE } from "@/src/utils/time";
import { starterParcels } from "../../support/offlineSpace";
import { pastEvents } from "./scenario";
import { simulatedNetwork } from "./simulatedNetwork";
import { SimulatedServer } from "./SimulatedServer";
import { VirtualClock } from "./VirtualClock";

export function simulatedStage(memberCount: number, history = 60) {
    const spaceId = "home";
    const clock = new VirtualClock();
    const accounts = Array.from({ length: memberCount }, (_, n) => ({
        id: n ? `member${n}` : "ana",
        displayName: `Person ${n}`,
    }));
    const server = new SimulatedServer(
        accounts.map(({ id, displayName }, n) => ({
            spaceId,
            userId: id,
            displayName,
            role: n ? "member" : "owner",
            active: true,
        })),
    );
    const planted = [...starterParcels(), ...pastEvents(accounts, clock.now(), history)];
    server.store(
        planted.map(({ collection, doc }, n) => ({ collection, doc: { ...doc, id: `${doc.id.slice(0, 14)}${n}` } })),
        0,
    );

    return {
        spaceId,
        accounts,
        clock,
        server,
        planted: new Set(server.rows.keys()),
        removed: new Set(),
        settleStep: MINUTE,
        settleRounds: 3,
        wait: clock.wait,
        networkFor: (account, random) => simulatedNetwork(server, clock, random, account.id),
        documents: async () => new Map([...server.rows].map(([path, { doc }]) => [path, doc])),

        get planActive() {
            return server.planActive;
        },

        setPlan(active: boolean) {
            server.planActive = active;
            server.changed();
        },

        remove(account) {
            this.removed.add(account);
            server.member(account.id).active = false;
            server.changed();
        },

        /** Lets time pass until the work is done, since even reading the disk takes some. */
        async finish(work) {
            let done = false;
            const outcome = Promise.allSettled([work]).then(() => (done = true));
            while (!done) await clock.wait(50);
            return outcome.then(() => work);
        },
    };
}
