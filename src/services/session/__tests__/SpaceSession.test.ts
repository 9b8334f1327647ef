import { setImmediate as waitForNextTask } from "node:timers/promises";
import { MemoryStore } from "@/test/support/MemoryStore";
import { openOffline } from "@/test/support/offlineSpace";

class SlowWriteStore extends MemoryStore {
    async multiSet(pairs) {
        await waitForNextTask();
        await super.multiSet(pairs);
    }
}

test("closeAndClear also removes space details whose write is still pending", async () => {
    const storage = new SlowWriteStore();
    const entitlement = { status: "expired", plan: "yearly", expiresAt: 0 };
    const space = await openOffline(storage, {
        backend: { transport: () => undefined, call: async () => entitlement },
    });

    await space.refreshPlan();
    await space.closeAndClear();
    await waitForNextTask();

    expect(await storage.getAllKeys()).toEqual([]);
});
