import { formatFor } from "@/test/support/offlineSpace";
import { recordForm } from "../helpers/recordForms";
import { readAmount, readWeight } from "../helpers/typedNumbers";

const outcome = ({ value, problem }) => value ?? problem;

test.each([
    ["4,35", 4.35],
    [" 4.35 ", 4.35],
    ["4.35 kg", 4.35],
    ["4,35KG", 4.35],
    ["4,350", 4.35],
    ["4,350 g", 4.35],
    [".5", 0.5],
    ["4.", 4],
    ["8 lb 6 oz", 3.799],
    ["8lbs. 6oz", 3.799],
    ["12 oz", 0.34],
    ["120", 120],
    ["120.1", "weightRange"],
    ["0.09", "weightRange"],
    ["4350", "weightRange"],
    ["", "required"],
    ["-4", "number"],
    ["4 35", "number"],
    ["4.3.5", "number"],
    ["1e1", "number"],
    ["4 stone", "number"],
    ["4 kg 3 oz", "number"],
])("in kg, the weight %j gives %j", (text, expected) => {
    expect(outcome(readWeight(text, "", "kg"))).toBe(expected);
});

test.each([
    ["8", "6", 3.799],
    ["8 lb 6 oz", "", 3.799],
    ["8,375", "", 3.799],
    ["", "20", 0.567],
    ["4.35 kg", "", 4.35],
    ["8", "16", "ounces"],
    ["8", "six", "number"],
])("in pounds, %j and %j ounces give %j", (pounds, ounces, expected) => {
    expect(outcome(readWeight(pounds, ounces, "lb"))).toBe(expected);
});

test("every weight in pounds and ounces is shown as it was typed", () => {
    const format = formatFor({ weightUnit: "lb" });
    for (let pounds = 1; pounds < 264; pounds += 7) {
        for (let ounces = 0; ounces < 16; ounces += 0.5)
            expect(format.weight(readWeight(`${pounds}`, `${ounces}`, "lb").value)).toBe(`${pounds} lb ${ounces} oz`);
    }
});

test("changing only the date of a weight leaves its kilograms as they were", () => {
    const { initial, toContent } = recordForm(
        "weight",
        { type: "weight", date: "2026-01-01", kg: 4.35 },
        Date.now,
        formatFor({ weightUnit: "lb" }),
    );
    expect(toContent({ ...initial, date: "2026-01-02" })).toEqual({ type: "weight", date: "2026-01-02", kg: 4.35 });
});

test.each([
    ["12,50", "EUR", 12.5],
    ["1,234.50", "USD", 1234.5],
    ["1.234,50", "EUR", 1234.5],
    ["1\u202f234,50 €", "EUR", 1234.5],
    ["1'234.50", "CHF", 1234.5],
    ["1,23,456", "INR", 123456],
    ["$ 9.99", "USD", 9.99],
    ["12,- eur", "EUR", 12],
    ["1,234", "JPY", 1234],
    ["1.2340", "KWD", 1.234],
    ["1,234", "USD", "ambiguousNumber:1,234"],
    ["1.234", "EUR", "ambiguousNumber:1.234"],
    ["€5", "USD", "otherCurrency:€"],
    ["0.125", "USD", "decimals:2"],
    ["10.5", "JPY", "decimals:0"],
    ["0", "USD", "amountRange"],
    ["-5", "USD", "number"],
    ["abc", "USD", "number"],
])("the amount %j in %s gives %j", (text, currency, expected) => {
    expect(outcome(readAmount(text, currency))).toBe(expected);
});
