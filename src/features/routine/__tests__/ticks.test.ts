import * as fc from "fast-check";
import { deleteEvent, editEvent, logEvent } from "@/src/features/journal/services/logging";
import { starterRoutine } from "@/src/model/starterRoutine";
import { tickId } from "@/src/model/ticks";
import { HOUR, MINUTE } from "@/src/utils/time";
import { CLOCK_CHANGES } from "@/test/support/clockChanges";
import { BEN, offlineSpace, parcelOf } from "@/test/support/offlineSpace";
import { readChecklist } from "../services/checklist";
import { readRoutine, replaceRoutine, saveStep } from "../services/routine";

const at = (time) => Date.parse(`2026-07-24T${time}Z`);
const meals = (...times) =>
    times.map((time, order) => parcelOf("routineItems", { time, kind: "meal", label: "", order }));

async function ticked(space, now = at("23:00")) {
    return (await readChecklist(space.data, now)).flatMap(({ item, doneBy }) => (doneBy ? item.time : []));
}

test.each([
    ["10:29", []],
    ["10:30", ["12:00"]],
    ["13:30", ["12:00"]],
    ["13:31", []],
])("a meal at %s ticks %j", async (time, expected) => {
    const space = await offlineSpace();
    await logEvent(space, "meal", at(time));
    expect(await ticked(space)).toEqual(expected);
});

test("ticks follow the wall clock, in any zone and across any clock change", () => {
    const asTime = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);
    const cases = [
        fc.constantFrom(...CLOCK_CHANGES),
        fc.uniqueArray(fc.nat(1439), { minLength: 4, maxLength: 10 }),
        fc.array(fc.integer({ min: -14 * 60, max: 36 * 60 }), { minLength: 5, maxLength: 12 }),
    ];
    const property = fc.asyncProperty(...cases, async ([timeZone, day], steps, offsets) => {
        setTimeZone(timeZone);
        const space = await offlineSpace(meals(...steps.map(asTime)));
        const days = new Map();
        for (const offset of offsets) {
            const instant = Date.parse(day) + offset * MINUTE;
            await logEvent(space, "meal", instant);
            const [date, hour, minute] = new Date(instant).toLocaleString("sv-SE", { timeZone }).split(/[ :]/);
            const { done = [] } = days.get(date) ?? {};
            const open = steps.filter((step) => !done.includes(step) && Math.abs(step - hour * 60 - minute) <= 90);
            days.set(date, { instant, done: open.length ? [...done, Math.min(...open)] : done });
        }
        for (const { instant, done } of days.values())
            expect((await ticked(space, instant)).sort()).toEqual(done.map(asTime).sort());
    });
    return fc.assert(property, { seed: 1, numRuns: 150 });
});

test("deleting one of two duplicate logs leaves the item done", async () => {
    const space = await offlineSpace();
    const [first, second] = await Promise.all([
        logEvent(space, "meal", at("07:20")),
        logEvent(space, "meal", at("07:25")),
    ]);
    expect((await readChecklist(space.data, at("08:00")))[1].doneBy.id).toBe(first);
    await deleteEvent(space, first);
    expect(await ticked(space)).toEqual(["07:15"]);
    await deleteEvent(space, second);
    expect(await ticked(space)).toEqual([]);
});

test("the tick follows an edit of the time or the kind, and survives a reset", async () => {
    const space = await offlineSpace();
    const id = await logEvent(space, "meal", at("07:20"));
    await editEvent(space, id, { at: at("12:10") });
    expect(await ticked(space)).toEqual(["12:00"]);
    await editEvent(space, id, { kind: "potty" });
    await replaceRoutine(space, starterRoutine("de"));
    expect(await ticked(space)).toEqual(["12:15"]);
    expect(await ticked(space, at("23:00") + HOUR)).toEqual([]);
});

test("a tick for someone else's event does not count", async () => {
    const [item] = meals("07:15");
    const event = parcelOf("events", { kind: "meal", at: at("07:20") });
    const { doc } = parcelOf("ticks", { routineItemId: item.doc.id, date: "2026-07-24", eventId: event.doc.id });
    const withTickBy = (createdBy) =>
        offlineSpace([item, event, { collection: "ticks", doc: { ...doc, id: tickId(event.doc), createdBy } }]);
    expect([await ticked(await withTickBy(doc.createdBy)), await ticked(await withTickBy(BEN.id))]).toEqual([
        ["07:15"],
        [],
    ]);
});

test("a routine stops at 100 steps", async () => {
    const space = await offlineSpace(meals(...Array(99).fill("07:00")));
    const step = { time: "09:00", kind: "walk", label: "" };
    await saveStep(space, step);
    await expect(saveStep(space, step)).rejects.toThrow("routine-full");
    expect(await readRoutine(space.data)).toHaveLength(100);
});
