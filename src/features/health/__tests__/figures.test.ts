import { shiftDay } from "@/src/utils/time";
import { offlineSpace, parcelOf } from "@/test/support/offlineSpace";
import { totalsByMonth } from "../helpers/expenses";
import { plotGrowth, weeklyGain } from "../services/growth";
import { duesOf, readRecords } from "../services/records";

const UNIT_SQUARE = { left: 0, right: 1, top: 0, bottom: 1 };
const weighings = (...pairs) => pairs.map(([day, kg], n) => ({ id: `w${n}`, date: shiftDay("2025-12-31", day), kg }));

test("weights of 29, 1 and 2 January lie at 0, 1/28 and 1 of the width", () => {
    const { points } = plotGrowth(weighings([29, 6], [1, 4], [2, 5]), "kg", UNIT_SQUARE);
    expect(points.map(({ x, kg }) => [x, kg])).toEqual([
        [0, 4],
        [1 / 28, 5],
        [1, 6],
    ]);
});

test.each([
    ["two weights on one day", weighings([1, 4], [1, 4.2])],
    ["equal weights", weighings([1, 0.1], [9, 0.1])],
    ["500 weights", weighings(...Array.from({ length: 500 }, (_, n) => [n, 0.1 + n * 0.24]))],
])("the chart holds with %s", (_, list) => {
    for (const unit of ["kg", "lb"]) {
        const { points, weightTicks } = plotGrowth(list, unit, UNIT_SQUARE);
        expect(points.filter(({ x, y }) => x >= 0 && x <= 1 && y > 0 && y < 1)).toHaveLength(list.length);
        expect([2, 3, 4, 5, 6, 7]).toContain(weightTicks.length);
    }
});

test("the weekly gain looks back a week where it can, and needs two days", () => {
    expect(weeklyGain(weighings([1, 2], [15, 5], [28, 6.9], [29, 7]))).toBe(1);
    expect(weeklyGain(weighings([1, 4], [3, 4.5]))).toBe(1.75);
    expect(weeklyGain(weighings([1, 4], [1, 5]))).toBeUndefined();
});

test("expenses add up exactly, by month and category, and never across currencies", () => {
    const expenses = [
        ["07-01", "food", 0.1, "EUR"],
        ["07-31", "food", 0.2, "EUR"],
        ["07-09", "vet", 500, "JPY"],
        ["08-01", "food", 1.005, "KWD"],
    ];
    const [euros, yen, dinars] = [
        { amount: 0.3, currency: "EUR" },
        { amount: 500, currency: "JPY" },
        { amount: 1.005, currency: "KWD" },
    ];
    expect(
        totalsByMonth(
            expenses.map(([day, category, amount, currency]) => ({ date: `2026-${day}`, category, amount, currency })),
        ),
    ).toEqual([
        { month: "2026-08", totals: [dinars], categories: [{ category: "food", totals: [dinars] }] },
        {
            month: "2026-07",
            totals: [euros, yen],
            categories: [
                { category: "vet", totals: [yen] },
                { category: "food", totals: [euros] },
            ],
        },
    ]);
});

test("a due date stands until a later record of that name follows, whichever was entered first", async () => {
    const records = [
        { type: "vaccination", name: "dhpp", givenOn: "2026-07-01" },
        { type: "vaccination", name: "DHPP", givenOn: "2026-06-01", nextDue: "2026-07-01" },
        { type: "vaccination", name: "Rabies", givenOn: "2026-06-01", nextDue: "2027-06-01" },
        { type: "medicine", name: "Wormer", at: Date.parse("2026-07-10"), nextDue: "2026-08-10" },
    ];
    const { data } = await offlineSpace(records.map((record) => parcelOf("healthRecords", record)));
    expect(duesOf(await readRecords(data)).map(({ name }) => name)).toEqual(["Wormer", "Rabies"]);
});
