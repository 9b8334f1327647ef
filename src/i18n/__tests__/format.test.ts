import { formatFor } from "@/test/support/offlineSpace";
import { regionalHabits } from "../habits";
import { de } from "../locales/de";
import { en } from "../locales/en";

function placeholdersOf(texts) {
    if (typeof texts === "string") return texts.match(/{{\w+}}/g)?.sort();
    return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholdersOf(value)]));
}

test("each German text has the placeholders of the English one", () => {
    expect(placeholdersOf(de)).toEqual(placeholdersOf(en));
});

test("a date never passes through a time zone", () => {
    setTimeZone("Pacific/Pago_Pago");
    expect(["en-GB", "en-US", "de-DE"].map((locale) => formatFor({ locale }).day("2026-03-01"))).toEqual([
        "1 Mar 2026",
        "Mar 1, 2026",
        "1. März 2026",
    ]);
});

test.each([
    ["2026-01-14", undefined, undefined],
    ["2026-01-16", "1 day", "1 Tag"],
    ["2026-04-09", "12 weeks", "12 Wochen"],
    ["2026-07-15", "6 months", "6 Monate"],
    ["2028-01-15", "2 years", "2 Jahre"],
])("born on 15 January 2026, on %s a puppy is %s", (on, english, german) => {
    expect(["en", "de"].map((language) => formatFor({ language }).age("2026-01-15", on))).toEqual([english, german]);
});

test("units follow the phone's region, and the language its first that the app speaks, unless chosen", () => {
    const locales = [
        { languageCode: "es", regionCode: "US" },
        { languageCode: "de", regionCode: "DE" },
    ];
    expect(regionalHabits(locales, true, {})).toMatchObject({
        language: "de",
        weightUnit: "lb",
        paper: "letter",
        hour24: true,
    });
    expect(regionalHabits(locales, false, { language: "en", weightUnit: "kg" })).toMatchObject({
        locale: "en-US",
        weightUnit: "kg",
        hour24: false,
    });
});
