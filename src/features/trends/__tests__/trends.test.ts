import { MINUTE } from "@/src/utils/time";
import { offlineSpace, parcelOf } from "@/test/support/offlineSpace";
import { marksOf, spansOf } from "../helpers/rhythm";
import { readTrends } from "../services/trends";

const at = (dayAndTime) => Date.parse(`2026-07-${dayAndTime.replace(" ", "T")}-04:00`);

async function trendsOf(log) {
    setTimeZone("America/New_York");
    const { data } = await offlineSpace(
        log.map(([when, kind, more]) => parcelOf("events", { kind, at: at(when), ...more })),
    );
    return readTrends(data, at("24 22:00"), 7);
}

test("the figures of a small log, worked out on paper", async () => {
    const accident = { potty: ["pee", "accident"] };
    const trends = await trendsOf([
        ["17 23:59", "potty", accident], // before the seven days
        ["20 07:00", "meal"],
        ["20 07:10", "potty"], // 10 minutes
        ["20 12:00", "meal"],
        ["20 12:30", "meal"],
        ["20 12:50", "potty", accident], // 20, from the later meal
        ["20 21:50", "potty", accident], // already the 21st in UTC
        ["22 07:00", "meal"],
        ["22 07:40", "potty"], // 40
        ["22 12:00", "meal"],
        ["22 19:00", "potty"], // seven hours: not after that meal
        ["24 07:00", "meal"],
        ["24 08:30", "potty"], // 90
    ]);

    expect(trends.days.map(({ day, trips, accidents }) => `${day.slice(8)}: ${trips}/${accidents}`).join(" ")).toBe(
        "18: 0/0 19: 0/0 20: 3/2 21: 0/0 22: 2/0 23: 0/0 24: 1/0",
    );
    // Five trips and two accidents over the two finished days; the median of 10, 20, 40 and 90; the 20th to the 24th.
    expect(trends).toMatchObject({
        tripsPerDay: 2.5,
        accidentsPerDay: 1,
        mealToPotty: 30 * MINUTE,
        daysSinceAccident: 4,
    });
});

test("too little gives no figure, and an accident is remembered beyond the period", async () => {
    const thin = await trendsOf([
        ["23 07:00", "meal"],
        ["23 07:10", "potty"],
    ]);
    expect(thin).toMatchObject({
        tripsPerDay: undefined,
        accidentsPerDay: undefined,
        mealToPotty: undefined,
        daysSinceAccident: "never",
    });
    expect((await trendsOf([])).daysSinceAccident).toBeUndefined();
    expect((await trendsOf([["01 09:00", "potty", { potty: ["accident"] }]])).daysSinceAccident).toBe(23);
});

test("a nap over midnight is a span on both days, and one never ended is a mark", async () => {
    const { naps, days } = await trendsOf([
        ["17 18:00", "nap", { endedAt: at("18 06:00") }],
        ["23 18:00", "nap", { endedAt: at("24 03:00") }],
        ["24 12:00", "nap"],
    ]);
    expect(days.map(({ day }) => spansOf(naps, day))).toEqual([
        [{ start: 0, end: 0.25 }],
        [],
        [],
        [],
        [],
        [{ start: 0.75, end: 1 }],
        [{ start: 0, end: 0.125 }],
    ]);
    expect(marksOf(days.at(-1).events)).toEqual([{ kind: "nap", place: 0.5 }]);
});
