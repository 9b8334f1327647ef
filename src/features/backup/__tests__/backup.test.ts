import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { inventHistory } from "@/dev/seed/history";
import { deleteEvent } from "@/src/features/journal/services/logging";
import { COLLECTIONS } from "@/src/model/documents";
import { ROUTINE_KINDS } from "@/src/model/entities";
import { MINUTE } from "@/src/utils/time";
import { pickedFile } from "@/test/support/memoryFiles";
import { MemoryStore } from "@/test/support/MemoryStore";
import { ANA, BEN, offlineSpace, openOffline, parcelOf } from "@/test/support/offlineSpace";
import { VirtualClock } from "@/test/sync/support/VirtualClock";
import { exportBackup } from "../services/exportBackup";
import { openBackup } from "../services/openBackup";
import { previewRestore, restoreBackup } from "../services/restore";

const SAMPLE = readFileSync("test/fixtures/backup-v1.json", "utf8");

const open = (content) => openBackup(pickedFile(content), () => {});
const restore = async (space, text, replace = true) =>
    restoreBackup(space, await open(text), { profile: replace, routine: replace }, () => {});

async function exported(space) {
    await exportBackup(space);
    return space.services.files.shared.at(-1).text;
}

async function roundTrip(text) {
    const space = await offlineSpace();
    await restore(space, text);
    return exported(space);
}

/** A file's entries without the envelope, `restored` and the ids that a restore renews. */
function essence(text) {
    const file = JSON.parse(text);
    const orderOf = (id) => file.routineItems.find((item) => item.id === id).order;
    return COLLECTIONS.map((collection) =>
        file[collection]
            .map(({ id, createdBy, updatedAt, restored, syncState, routineItemId, ...rest }) => ({
                ...rest,
                id: ["puppies", "routineItems"].includes(collection) ? String(rest.order) : id,
                item: routineItemId && orderOf(routineItemId),
            }))
            .sort((a, b) => a.id.localeCompare(b.id)),
    );
}

test("export, restore into an empty space and export again give the same entries", () => {
    const text = fc.string({ unit: "binary", maxLength: 15 }).map((typed) => `x${typed}x`);
    const step = fc.record({
        time: fc.constantFrom("07:00", "07:15", "10:00", "12:30"),
        kind: fc.constantFrom(...ROUTINE_KINDS),
        label: text,
    });
    const property = fc.asyncProperty(
        text,
        fc.array(step),
        fc.array(text),
        fc.nat(),
        async (name, steps, notes, seed) => {
            const routine = steps.map((fields, order) => parcelOf("routineItems", { ...fields, order }));
            const space = await offlineSpace([
                parcelOf("puppies", { name, sex: "male" }),
                ...routine,
                ...notes.flatMap((note) => [
                    parcelOf("events", { kind: "note", at: seed, note }, BEN),
                    parcelOf("healthRecords", { type: "note", date: "2026-07-24", text: note }, BEN),
                ]),
                ...inventHistory({
                    people: [ANA, BEN],
                    routine: routine.map(({ doc }) => doc),
                    days: 2,
                    until: Date.parse("2026-07-24T20:00Z"),
                    seed,
                }),
            ]);
            const first = await exported(space);
            expect(essence(await roundTrip(first))).toEqual(essence(first));
        },
    );
    return fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
    ["as it was written", SAMPLE],
    ["with a byte-order mark", `\uFEFF${SAMPLE}`],
    ["with CRLF", SAMPLE.replaceAll("\n", "\r\n")],
    ["indented with tabs", JSON.stringify(JSON.parse(SAMPLE), null, "\t")],
])("the sample of version 1 restores whole, %s", async (_, text) => {
    expect(essence(await roundTrip(text))).toEqual(essence(SAMPLE));
});

test("a second restore changes nothing, and what was deleted stays deleted", async () => {
    const space = await offlineSpace();
    await restore(space, SAMPLE);
    expect(await space.data.get("events", "event2")).toMatchObject({
        createdBy: ANA.id,
        createdByName: "Jürgen",
        restored: true,
        updatedAt: 1784878800000,
    });
    await deleteEvent(space, "event1");

    const before = new Map(space.services.storage.values);
    expect(await previewRestore(space, await open(SAMPLE))).toEqual({
        events: 0,
        healthRecords: 0,
        known: 8,
        deleted: 1,
    });
    await restore(space, SAMPLE);
    expect(space.services.storage.values).toEqual(before);
});

test("the present profile and routine stay unless the owner chooses otherwise", async () => {
    const space = await offlineSpace();
    await restore(space, SAMPLE, false);
    const { puppies, routineItems, events, ticks } = JSON.parse(await exported(space));
    expect([puppies[0].name, routineItems.length, events.length, ticks]).toEqual(["Mochi", 11, 3, []]);
});

test.each([
    ["cut short", SAMPLE.slice(0, 900), "unreadable", ""],
    ["in another encoding", Buffer.from(SAMPLE, "latin1"), "unreadable", ""],
    ["of another app", '{"version":1,"events":[]}', "foreign", ""],
    ["that is only null", "null", "foreign", ""],
    ["of a newer version", SAMPLE.replace('"version": 1', '"version": 2'), "newer", "version"],
    ["without a list", SAMPLE.replace('"ticks"', '"tocks"'), "damaged", "ticks"],
    [
        "with an unknown kind",
        SAMPLE.replace('"kind":"potty"', '"kind":"bath"'),
        "damaged",
        expect.stringMatching(/^events\[1]/),
    ],
    ["with an impossible date", SAMPLE.replace("2026-07-06", "2026-02-30"), "damaged", "healthRecords[5].date"],
    ["with a path for an id", SAMPLE.replace('"event3"', '"../event3"'), "damaged", "events[0].id"],
    ["with one id twice", SAMPLE.replace('"event3"', '"event2"'), "damaged", "events[1].id"],
])("a file %s is refused with its cause", async (_, content, fault, place) => {
    await expect(open(content)).rejects.toMatchObject({ fault, place });
});

test("a file over 64 MB is refused unread", async () => {
    await expect(openBackup({ size: 64 * 2 ** 20 + 1 }, () => {})).rejects.toMatchObject({ fault: "tooLarge" });
});

test("part of the history is never passed off as the whole", async () => {
    const clock = new VirtualClock();
    const space = await openOffline(new MemoryStore(), { clock });
    space.connect = () => {};
    await Promise.all([expect(exportBackup(space)).rejects.toThrow("history-incomplete"), clock.wait(MINUTE)]);
    expect(space.services.files.shared).toEqual([]);
});
