import * as fc from "fast-check";
import { plantDocuments } from "@/dev/seed/plant";
import { MINUTE } from "@/src/utils/time";
import { connectAs } from "../support/client";
import { plantFamily } from "../support/family";
import { parcelOf } from "../support/offlineSpace";
import { emulatorStage } from "./support/emulatorStage";
import { runScenario } from "./support/runScenario";
import { scenarios } from "./support/scenario";

const arbitrary = scenarios({ members: 3, steps: { minLength: 60, maxLength: 60 }, pauses: [0, 10, 40, 120, 400] });
const samples = fc.sample(arbitrary, {
    numRuns: Number(process.env.RELAY_SEEDS ?? 6),
    seed: Number(process.env.SEED ?? 1),
});

test.each(samples)(
    "the sync invariants hold against the emulators, through a fault-injecting relay (seed $seed)",
    async (scenario) => runScenario(scenario, await emulatorStage(scenario.devices.length)),
    5 * MINUTE,
);

test("pages bring every event once, newest first across equal times, and then the tombstones", async () => {
    const { spaceId, owner } = await plantFamily();
    const events = Array.from({ length: 1100 }, (_, n) =>
        parcelOf("events", { kind: "meal", at: 1000 * Math.floor(n / 70) }, owner),
    );
    const tombstone = { id: "gone", createdBy: owner.id, updatedAt: 1, deleted: true };
    await plantDocuments(spaceId, [...events, { collection: "events", doc: tombstone }]);
    const { backend, close } = await connectAs(owner);

    const docs = [];
    let page;
    do {
        page = await backend.transport(spaceId).page("events", page?.next);
        docs.push(...page.docs);
    } while (page.next);
    await close();

    expect(docs.pop()).toEqual(tombstone);
    expect(docs.map(({ id }) => id)).toEqual(
        events
            .map(({ doc }) => doc.id)
            .sort()
            .reverse(),
    );
});
