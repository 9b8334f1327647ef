import { expect, test } from "./support/test";

test("a meal at 07:20 ticks 07:15 in New York and in Chicago, until it is deleted", async ({ family, phoneOf }) => {
    const time = "2026-07-24T07:20-04:00";
    const phone = await phoneOf(family.owner, { time, timezoneId: "America/New_York" });
    const chicago = await phoneOf(family.member, { time, timezoneId: "America/Chicago", locale: "en-US" });
    await phone.log("Meal");
    await expect(phone.role("checkbox", /^07:15 Meal · Ana · 07:2/)).toBeChecked();
    await expect(chicago.role("checkbox", /^7:15 AM Meal/)).toBeChecked();
    await expect(chicago.button("Log Meal, last just now by Ana")).toBeVisible();
    await expect(phone.role("checkbox", "17:30 Meal")).not.toBeChecked();
    await expect(chicago.role("checkbox", "5:30 PM Meal")).not.toBeChecked();

    await phone.tab("Journal");
    await phone.rows.click();
    await phone.tap("Delete");
    await phone.answer("Delete");
    await expect(chicago.role("checkbox", /^7:15 AM Meal/)).not.toBeChecked();
});

test("the checklist starts afresh at midnight with the app open", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner, { time: "2026-07-24T22:50Z" });
    await expect(phone.role("checkbox", "21:30 Potty · Next")).toBeVisible();
    await phone.log("Potty");
    await expect(phone.role("checkbox", /^21:30 Potty/)).toBeChecked();
    await phone.page.clock.fastForward("01:10:00");
    await expect(phone.role("checkbox", /^21:30 Potty/)).not.toBeChecked();
    await expect(phone.role("checkbox", "07:00 Potty · Next")).toBeVisible();
});

test("the owner adds, edits, moves, drags, deletes and resets steps; a member only reads them", async ({
    family,
    phoneOf,
}) => {
    const [phone, member] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await phone.tab("Routine");
    await member.tab("Routine");
    const steps = member.id("routine-step");
    await expect(member.text("Adjust it with your vet's guidance")).toBeVisible();
    await expect(member.page.getByRole("button")).toHaveCount(0);

    await phone.tap("Add step");
    await phone.fill({ Time: "06:30", Label: "Garden" });
    await phone.tap("Save");
    await expect(steps.first()).toHaveText(/06:30Garden/);

    await phone.tap(/^06:30/, "Move down");
    await expect(steps.nth(1)).toHaveText(/Garden/);
    await phone.fill({ Label: "Back garden" });
    await phone.tap("Save");
    await expect(steps.nth(1)).toHaveText(/Back garden/);

    await phone.id("drag-handle").first().hover();
    const { x, y } = await phone.id("drag-handle").nth(2).boundingBox();
    await phone.page.mouse.down();
    await phone.page.waitForTimeout(500);
    await phone.page.mouse.move(x + 20, y + 50, { steps: 25 });
    await phone.page.waitForTimeout(500);
    await phone.page.mouse.up();
    await expect(steps.nth(2)).toHaveText(/07:00Potty/);

    await phone.tap(/^07:15/, "Delete");
    await phone.answer("Delete");
    await expect(member.text("07:15")).toBeHidden();

    await phone.tap("Reset to starter routine");
    await phone.answer("Reset");
    await expect(steps.nth(1)).toHaveText(/07:15Meal/);
    await expect(steps).toHaveCount(11);
});
