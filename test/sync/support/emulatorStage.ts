import { setTimeout as wait } from "node:timers/promises";
import { PORTS } from "@/dev/addresses";
import { adminDb } from "@/dev/seed/admin";
import { plantAccount, plantDocuments, plantMember } from "@/dev/seed/plant";
import { COLLECTIONS } from "@/src/model/documents";
import { plantFamily } from "../../support/family";
import { Relay } from "../../support/Relay";
import { connectDevice } from "./connectDevice";
import { pastEvents } from "./scenario";

/** A killed app's timers must not keep the test process alive. */
const clock = {
    now: Date.now,
    after(delay, task) {
        const timer = setTimeout(task, delay).unref();
        return () => clearTimeout(timer);
    },
};

export async function emulatorStage(memberCount: number, history = 60) {
    const { spaceId, owner, member, setPlan } = await plantFamily();
    const accounts = [owner, member];
    while (accounts.length < memberCount) {
        accounts.push(await plantAccount(`Person ${accounts.length}`));
        await plantMember(spaceId, accounts.at(-1));
    }
    await plantDocuments(spaceId, pastEvents(accounts, Date.now(), history));

    async function documents() {
        const found = new Map();
        for (const collection of COLLECTIONS) {
            for (const doc of (await adminDb.collection(`spaces/${spaceId}/${collection}`).get()).docs) {
                found.set(`${collection}/${doc.id}`, { ...doc.data(), id: doc.id, syncedAt: undefined });
            }
        }
        return found;
    }

    return {
        spaceId,
        accounts,
        clock,
        wait,
        documents,
        planted: new Set((await documents()).keys()),
        removed: new Set(),
        planActive: true,
        settleStep: 500,
        settleRounds: 120,
        finish: (work) => work,

        async networkFor(account) {
            const relay = await Relay.open();
            // Auth bypasses the relay: a phone restores its persisted session, but these devices sign in at each start.
            const ports = { ...relay.ports, auth: PORTS.auth };
            return Object.assign(relay, { connect: () => connectDevice(account, ports) });
        },

        async setPlan(active: boolean) {
            this.planActive = active;
            await setPlan(active ? "active" : "expired");
        },

        async remove(account) {
            this.removed.add(account);
            await adminDb.doc(`spaces/${spaceId}/members/${account.id}`).update({ active: false });
        },
    };
}
