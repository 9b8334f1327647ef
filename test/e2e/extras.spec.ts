import { MINUTE } from "@/src/utils/time";
import { expect, test } from "./support/test";

test("the care card shows a sitter the owner's notes offline, and shares them as text", async ({ family, phoneOf }) => {
    const time = Date.parse("2026-07-24T16:40Z");
    await family.add("events", [{ kind: "meal", at: time - 270 * MINUTE }]);
    await family.add("healthRecords", [
        { type: "medicine", name: "Ear drops", dose: "2 drops", at: time - 40 * MINUTE },
    ]);
    const [owner, sitter] = [await phoneOf(family.owner), await phoneOf(family.member, { time })];
    await owner.tap("Care card", "Edit");
    await owner.fill({
        Name: "Momo",
        "Care notes": "One scoop. No sofa.",
        "Vet's phone": "+44 (0)20 7946 0123",
        Microchip: "999000012345678",
    });
    await owner.tap("Save");
    await expect(sitter.button(/^Momo/)).toBeVisible();

    await sitter.setOffline(true);
    // Chromium on a desktop has no share sheet.
    await sitter.page.addInitScript(() => (navigator.share = async ({ text }) => void (window.shared = text)));
    await sitter.restart();
    await sitter.tap("Care card", "Share");
    await expect(sitter.button("Call the vet: +44 (0)20 7946 0123")).toBeVisible();
    expect((await sitter.page.evaluate(() => window.shared)).split("\n\n").slice(1)).toEqual([
        "One scoop. No sofa.",
        "Vet's phone: +44 (0)20 7946 0123\nMicrochip: 999000012345678",
        "Next in the routine\n- Meal: 17:30\n- Walk: 18:00\n- Potty: 21:30",
        "Today's medicine\n- Ear drops · 2 drops: Given at 16:00 by Ana",
        "Last logged\n- Meal: Today, 12:10 · Ana",
    ]);
});

test("lessons, palette and language are kept on the device; the family's palette is the default", async ({
    family,
    phoneOf,
}) => {
    const phone = await phoneOf(family.owner);
    await phone.menu("Lessons");
    await phone.tap(/^The name game/, "Mark as done");
    await expect(phone.text("1 of 10 done")).toBeVisible();
    await phone.tap("Back", "Settings");
    await phone.role("radio", "Ocean").click();
    await phone.tap("Make it the family's default");
    await expect(phone.button("Make it the family's default")).toBeHidden();
    await phone.role("radio", "Berry").click();
    await phone.role("radio", "Deutsch").click();
    await phone.page.reload();
    await expect(phone.role("radio", "Beere")).toBeChecked();
    await phone.page.goto("/lessons");
    await expect(phone.text("1 von 10 gelesen")).toBeVisible();

    const member = await phoneOf(family.member);
    await member.menu("Settings");
    await expect(member.role("radio", "Ocean")).toBeChecked();
});

for (const [reducedMotion, moves] of [
    ["no-preference", true],
    ["reduce", false],
]) {
    test(`Pip is pleased at a log, and ${moves ? "moves" : "keeps still under Reduce Motion"}`, async ({
        family,
        phoneOf,
    }) => {
        const phone = await phoneOf(family.owner, { reducedMotion });
        await phone.log("Train");
        await expect(phone.id("pip-pleased")).toBeVisible();
        await expect
            .poll(() => phone.id("pip-pleased").evaluate((pip) => pip.getAnimations({ subtree: true }).length > 0))
            .toBe(moves);
    });
}
