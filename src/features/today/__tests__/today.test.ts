import * as fc from "fast-check";
import { tips } from "@/src/i18n/locales/en/tips";
import { DAY, HOUR, MINUTE } from "@/src/utils/time";
import { formatFor, offlineSpace, parcelOf } from "@/test/support/offlineSpace";
import { VirtualClock } from "@/test/sync/support/VirtualClock";
import { CLOCK_CHANGES } from "@/test/support/clockChanges";
import { companionFor } from "../helpers/companion";
import { readOverview } from "../services/overview";
import { tapLogger } from "../services/tap";

const NOON = Date.parse("2026-07-24T12:00Z");

async function overviewOf(events, now = NOON) {
    return readOverview(
        (await offlineSpace(events.map((event) => parcelOf("events", { kind: "potty", ...event })))).data,
        now,
    );
}

test.each([
    ["two gaps are too few", [1, 2, 4], undefined],
    ["three gaps give the middle one", [1, 2, 4, 12], 2 * HOUR],
    ["four gaps give the mean of the middle two", [1, 2, 4, 7, 15], 2.5 * HOUR],
    ["a trip exactly seven days ago counts", [1, 2, 4, 168], 2 * HOUR],
    ["an older one does not", [1, 2, 4, 169], undefined],
])("the usual interval: %s", async (_, hoursAgo, expected) => {
    expect((await overviewOf(hoursAgo.map((hours) => ({ at: NOON - hours * HOUR })))).usualInterval).toBe(expected);
});

test("the interval and the timer are real time, in any zone and across any clock change", () =>
    fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...CLOCK_CHANGES),
            fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 3, maxLength: 14 }),
            async ([zone, day], gaps) => {
                setTimeZone(zone);
                let at = Date.parse(day) - DAY / 2;
                const { usualInterval, latest } = await overviewOf(
                    [{ at }, ...gaps.map((gap) => ({ at: (at += gap * MINUTE) }))],
                    at + 210 * MINUTE,
                );
                const sorted = [...gaps].sort((a, b) => a - b);
                while (sorted.length > 2) sorted.splice(0, sorted.length, ...sorted.slice(1, -1));
                expect(usualInterval).toBe(((sorted[0] + sorted.at(-1)) / 2) * MINUTE);
                expect(formatFor().since(latest.potty.at, at + 210 * MINUTE)).toBe("3 h 30 min");
            },
        ),
        { seed: 1 },
    ));

test("an event up to five minutes ahead reads as just now; one further ahead drives no timer", async () => {
    const { latest } = await overviewOf([{ at: NOON + 5 * MINUTE }, { at: NOON + 6 * MINUTE }]);
    expect([latest.potty.at, formatFor().since(latest.potty.at, NOON)]).toEqual([NOON + 5 * MINUTE, "just now"]);
});

test.each([
    [300, "meal", 1],
    [1000, "meal", 2],
    [300, "walk", 2],
])("a tap on Meal and, %i ms later, on %s make %i", async (pause, second, count) => {
    const clock = new VirtualClock();
    const space = await offlineSpace(undefined, { clock });
    const tap = tapLogger(space);
    await tap("meal");
    await clock.wait(pause);
    await tap(second);
    expect(await space.data.find("events")).toHaveLength(count);
});

test.each([
    [[], NOON, "greeting", "day"],
    [[], NOON + 11 * HOUR, "asleep", "night"],
    [[{ kind: "meal", at: NOON - MINUTE }], NOON, "pleased", "meal"],
    [[{ at: NOON, potty: ["accident"] }], NOON, "curious", "accident"],
    [[{ kind: "nap", at: NOON - HOUR }], NOON, "asleep", "nap"],
    [[{ kind: "nap", at: NOON - HOUR }, { at: NOON - HOUR / 2 }], NOON, "greeting", "day"],
])("Pip follows the day (%#)", async (events, now, mood, occasion) => {
    expect(companionFor(await overviewOf(events, now), now)).toEqual({
        mood,
        tip: expect.stringMatching(`^${occasion}\\.`),
    });
});

test("Pip is proud of a finished routine, and has more than 30 tips", () => {
    expect(companionFor({ latest: {}, checklist: [{ doneBy: {} }] }, NOON).mood).toBe("proud");
    expect(new Set(Object.values(tips).flatMap(Object.values)).size).toBeGreaterThan(30);
});
