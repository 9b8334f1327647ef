import * as fc from "fast-check";
import { MemoryStore } from "@/test/support/MemoryStore";
import { LocalCopy } from "../LocalCopy";

const event = (n, more = {}) => ({
    id: String(n).padStart(6, "0"),
    kind: "meal",
    at: n,
    createdBy: "ana",
    createdByName: "Ana",
    updatedAt: 1,
    deleted: false,
    ...more,
});
const range = (length) => Array.from({ length }, (_, n) => n);

async function copyWith(docs) {
    const storage = new MemoryStore();
    await (await LocalCopy.open(storage, "events")).merge(docs, () => ({ cursor: 5, loaded: true }));
    return { storage, copy: await LocalCopy.open(storage, "events") };
}

test("whatever order documents arrive in, a search gives what a plain list would", async () => {
    // Notes this long put two or three documents in a shard, so the tree grows several levels.
    const note = "x".repeat(8000);
    const version = fc.record({
        id: fc.nat(400).map(String),
        at: fc.nat(200),
        updatedAt: fc.nat(5),
        kind: fc.constantFrom("meal", "walk"),
        deleted: fc.nat(9).map((n) => n === 5),
    });
    const query = fc.record(
        { from: fc.nat(100), to: fc.nat(300), tag: fc.constant("walk"), limit: fc.integer({ min: 1, max: 40 }) },
        { requiredKeys: [] },
    );

    const property = fc.asyncProperty(
        fc.array(fc.array(version, { maxLength: 120, size: "max" }), { maxLength: 6 }),
        query,
        async (batches, wanted) => {
            const { storage, copy } = await copyWith([]);
            const model = new Map();
            for (const batch of batches) {
                await copy.merge(batch.map((doc) => ({ ...doc, note })));
                for (const doc of batch) {
                    const held = model.get(doc.id);
                    if (!held || (!held.deleted && (doc.deleted || doc.updatedAt > held.updatedAt)))
                        model.set(doc.id, doc);
                }
            }
            const { from = 0, to = Infinity, tag, limit } = wanted;
            const expected = [...model.values()].filter(
                (doc) => !doc.deleted && doc.at >= from && doc.at <= to && (!tag || doc.kind === tag),
            );
            expected.sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1));

            const reopened = await LocalCopy.open(storage, "events");
            expect((await reopened.search(wanted)).map(({ id, updatedAt }) => [id, updatedAt])).toEqual(
                expected.slice(0, limit).map(({ id, updatedAt }) => [id, updatedAt]),
            );
            expect(await reopened.lookUp(range(401).map(String))).toHaveLength(model.size);
        },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
});

test("the latest of a kind last seen years ago takes a few reads, and no shard is left behind", async () => {
    const { storage, copy } = await copyWith(range(30_000).map((n) => event(n, n === 7 ? { kind: "walk" } : {})));
    const reads = jest.spyOn(storage, "getItem");
    expect(await copy.search({ tag: "walk", limit: 1 })).toMatchObject([{ at: 7 }]);
    expect(reads.mock.calls.length).toBeLessThan(4);

    const { size } = storage.values;
    for (const updatedAt of range(20)) await copy.merge([event(9, { updatedAt })]);
    expect(storage.values.size).toBe(size);
});

test("a merge that cannot be saved changes neither the documents nor the cursor", async () => {
    const { storage, copy } = await copyWith([event(1)]);
    jest.spyOn(storage, "multiSet")
        .mockImplementationOnce(MemoryStore.prototype.multiSet)
        .mockRejectedValueOnce(new Error("full"));
    await expect(copy.merge([event(2)], () => ({ cursor: 9, loaded: true }))).rejects.toThrow("not-saved");
    for (const each of [copy, await LocalCopy.open(storage, "events")]) {
        expect([await each.search({}), each.progress.cursor]).toEqual([[event(1)], 5]);
    }
});

test("an unreadable shard is set aside, the rest still reads, and the first load starts again", async () => {
    const docs = range(1000).map((n) => event(n));
    const { storage, copy } = await copyWith(docs);
    storage.values.set("events/2", '{"docs":[{"id');
    expect((await copy.search({})).length).toBe(875);
    expect(copy.progress).toEqual({ cursor: 5, loaded: false });
    await copy.merge(docs);
    expect(await (await LocalCopy.open(storage, "events")).search({})).toHaveLength(1000);
});
