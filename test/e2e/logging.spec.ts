import { HOUR, MINUTE } from "@/src/utils/time";
import { expect, test } from "./support/test";

const at = (time: string) => Date.parse(`2026-07-24T${time}Z`);

test("one tap logs a meal with the time and the member's name", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.member, { time: at("09:41") });
    await phone.tab("Journal");
    await expect(phone.text("Nothing logged yet")).toBeVisible();
    await phone.tab("Today");
    await phone.log("Meal");
    await phone.tab("Journal");
    await expect(phone.rows).toHaveText([/Meal.*09:41 · Ben/]);
});

test("undo removes the log here, on a second phone, and on one that was away", async ({ family, phoneOf }) => {
    const [phone, second, away] = [
        await phoneOf(family.owner),
        await phoneOf(family.member),
        await phoneOf(family.member),
    ];
    await phone.log("Potty");
    await expect(second.id("potty-timer")).toHaveText("just now");
    await expect(away.id("potty-timer")).toHaveText("just now");
    await Promise.all([away.page.goto("about:blank"), phone.role("checkbox", "Pee").click()]);
    await phone.tap("Undo");

    await expect(phone.text("No potty logged yet")).toBeVisible();
    await expect(second.text("No potty logged yet")).toBeVisible();
    await away.restart();
    await expect(away.text("No potty logged yet")).toBeVisible();
    expect(await family.live("events")).toEqual([]);
});

test("the toast is announced, and goes after five seconds", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner, { time: at("09:00") });
    await phone.log("Train");
    await expect(phone.page.getByRole("status")).toContainText("Train logged");
    await phone.page.clock.fastForward(5000);
    await expect(phone.button("Undo")).toBeHidden({ timeout: 2000 });
});

test("the usual interval is the median gap", async ({ family, phoneOf }) => {
    await family.add(
        "events",
        ["08:00", "10:00", "12:30", "14:30"].map((time) => ({ kind: "potty", at: at(time) })),
    );
    const phone = await phoneOf(family.owner, { time: at("15:10") });
    await expect(phone.id("usual-interval")).toHaveText("2 h 0 min");
    await expect(phone.id("potty-timer")).toHaveText("40 min");
});

test("the timer counts real time across the end of daylight saving", async ({ family, phoneOf }) => {
    await family.add("events", [{ kind: "potty", at: Date.parse("2026-11-01T00:30-04:00") }]);
    const phone = await phoneOf(family.owner, { time: "2026-11-01T03:00-05:00", timezoneId: "America/New_York" });
    await expect(phone.id("potty-timer")).toHaveText("3 h 30 min");
});

test("a late meal in New York belongs to that evening everywhere", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner, {
        time: "2026-07-24T21:50-04:00",
        timezoneId: "America/New_York",
        locale: "en-US",
    });
    await phone.log("Meal");
    await phone.tap("Trends", "Show as text");
    await expect(phone.id("rhythm-day").first()).toHaveText("Fri, Jul 24Meal: 9:50 PM");
    await phone.tap("Back");
    await phone.tab("Journal");
    await expect(phone.role("heading", "Today")).toBeVisible();
    await phone.tab("Health");
    const [report] = await Promise.all([phone.page.waitForEvent("popup"), phone.tap("Vet report (PDF)")]);
    await expect(report.getByRole("row", { name: "Fri, Jul 24 0 1 0 0 0 0 0" })).toBeVisible();
});

test("a log from a fast clock is saved, and reads as just now elsewhere", async ({ family, phoneOf }) => {
    const [fast, other] = [
        await phoneOf(family.owner, { time: Date.now() + 3 * MINUTE }),
        await phoneOf(family.member),
    ];
    await fast.log("Potty");
    await expect(other.id("potty-timer")).toHaveText("just now");
});

test("a double tap logs once, and a second meal names who logged the first", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner);
    await phone.button(/^Log Meal/).dblclick();
    await phone.page.waitForTimeout(1000);
    await phone.log("Meal");
    await expect(phone.id("toast")).toContainText("Ana also logged this just now");
    await phone.tab("Journal");
    await expect(phone.rows).toHaveCount(2);
});

test("a log made offline survives a restart and reaches a second phone once", async ({ family, phoneOf }) => {
    const [phone, second] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await second.tab("Journal");
    await phone.setOffline(true);
    await phone.restart();
    await expect(phone.text(/^Offline/)).toBeVisible();
    await phone.log("Nap");
    await phone.restart();
    await phone.tab("Journal");
    await expect(phone.rows).toHaveText([/Nap.*Not synced/]);

    await phone.setOffline(false);
    await expect(second.rows).toHaveText([/Nap.*Ana/], { timeout: 30_000 });
    await expect(phone.text("Not synced")).toBeHidden();
    await expect(phone.text(/^Offline/)).toBeHidden();
    expect(await family.live("events")).toHaveLength(1);
});

test("a log that cannot be stored is shown as not saved", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner);
    await phone.setOffline(true);
    await phone.page.evaluate(() => {
        for (let size = 2 ** 22, key = 0; size >= 1;) {
            try {
                localStorage.setItem(`filler ${key++}`, "x".repeat(size));
            } catch {
                size /= 2;
            }
        }
    });
    await phone.tap(/^Log Walk/);
    await expect(phone.id("toast")).toContainText("Not saved");
    await phone.tab("Journal");
    await expect(phone.text("Nothing logged yet")).toBeVisible();
});

test("potty details from the toast reach the journal and the potty card", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner);
    await phone.log("Potty");
    for (const detail of ["Pee", "Poop", "Accident"]) await phone.role("checkbox", detail).click();
    await expect(phone.text("Last poop")).toBeVisible();
    await phone.tab("Journal");
    await expect(phone.rows).toHaveText([/Pee · PoopAccident/]);
    await expect.poll(() => family.live("events")).toMatchObject([{ potty: ["pee", "poop", "accident"] }]);
});

test("a long press logs a nap earlier, and only its author can end it", async ({ family, phoneOf }) => {
    const [phone, other] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await phone.button(/^Log Nap/).click({ delay: 1000 });
    await phone.tap("30 min ago");
    await expect(other.button(/^Log Nap, last (29|30) min ago by Ana/)).toBeVisible();
    await expect(other.id("pip-asleep")).toBeVisible();
    await expect(other.button("Woke up")).toBeHidden();
    await phone.tap("Woke up");
    await other.tab("Journal");
    await expect(other.rows).toHaveText([/Nap30 min/]);
});

test("a walk that was never ended stays a plain moment", async ({ family, phoneOf }) => {
    await family.add("events", [{ kind: "walk", at: Date.now() - 5 * HOUR }]);
    const phone = await phoneOf(family.owner);
    await expect(phone.button(/^Log Walk, last 5 h/)).toBeVisible();
    await expect(phone.button("Back home")).toBeHidden();
});

for (const viewport of [
    { width: 360, height: 640 },
    { width: 320, height: 568 },
]) {
    test(`at ${viewport.width}×${viewport.height} the toast covers no log button, and no button moves`, async ({
        family,
        phoneOf,
    }) => {
        const phone = await phoneOf(family.owner, { viewport });
        await phone.setOffline(true);
        await expect(phone.text(/^Offline/)).toBeVisible();
        const before = await phone.button(/^Log Note/).boundingBox();
        await phone.log("Potty");
        await expect(phone.id("potty-timer")).toHaveText("just now");
        expect(await phone.button(/^Log Note/).boundingBox()).toEqual(before);
        expect((await phone.id("toast").boundingBox()).y).toBeGreaterThanOrEqual(before.y + before.height);
    });
}
