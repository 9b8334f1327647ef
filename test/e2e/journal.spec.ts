import sharp from "sharp";
import { PORTS, PROJECT_ID } from "@/dev/addresses";
import { plantDemoFamily } from "@/dev/seed/demoFamily";
import { DAY, MINUTE } from "@/src/utils/time";
import { cameraJpeg, storedPhoto } from "./support/photos";
import { expect, test } from "./support/test";

test("the Walk filter shows only the walks", async ({ family, phoneOf }) => {
    await family.add(
        "events",
        ["walk", "meal", "meal", "walk", "meal"].map((kind, n) => ({ kind, at: Date.now() - n * MINUTE })),
    );
    const phone = await phoneOf(family.member);
    await phone.tab("Journal");
    await expect(phone.rows).toHaveCount(5);
    await phone.role("radio", "Walk").click();
    await expect(phone.rows).toHaveText([/Walk/, /Walk/]);
});

test("search ignores case and accents, and a date starts the list at that day", async ({ family, phoneOf }) => {
    const noon = Date.parse("2026-07-24T12:00Z");
    await family.add("events", [{ kind: "note", at: noon, note: "Met Zoë at the CAFÉ" }]);
    await family.add(
        "events",
        [
            { kind: "meal", at: noon - 9 * DAY },
            { kind: "meal", at: noon - 9 * DAY + MINUTE },
        ],
        family.member,
    );
    const phone = await phoneOf(family.member, { time: noon });
    await phone.tab("Journal");
    await phone.tap("Search or jump to a date");
    await phone.fill({ Search: " cafe  ZOE" });
    await expect(phone.rows).toHaveText([/Met Zoë/]);
    await phone.fill({ Search: "ben" });
    await expect(phone.rows).toHaveText([/Meal/, /Meal/]);
    await phone.fill({ Search: "squirrel" });
    await phone.tap("Show everything");
    await phone.fill({ "Jump to date": "2026-07-20" });
    await expect(phone.rows).toHaveCount(2);
    await expect(phone.role("img", "Meal 2")).toBeVisible();
});

test("the list reaches the first day with fewer than 60 rows mounted", async ({ phoneOf }) => {
    const now = Date.parse("2026-07-24T12:00Z");
    const phone = await phoneOf((await plantDemoFamily(now)).walker, { time: now });
    await phone.tab("Journal");
    await phone.rows.first().hover();
    while (!(await phone.text(/^Sat,? 4 Jul/).count())) {
        await phone.page.mouse.wheel(0, 600);
        await phone.page.waitForTimeout(50);
        expect(await phone.page.getByTestId("journal-row").count()).toBeLessThan(60);
    }
});

test("another member's event is read-only, and the server refuses a direct edit", async ({ family, phoneOf }) => {
    const [theirs] = await family.add("events", [{ kind: "walk", at: Date.now() }]);
    const phone = await phoneOf(family.member);
    await phone.tab("Journal");
    await phone.rows.click();
    await expect(phone.text("Only the person who logged this")).toBeVisible();
    await expect(phone.button(/^(Edit|Delete)$/)).toHaveCount(0);

    const [, token] = /accessToken\\":\\"([^\\]+)/.exec(await phone.storedText());
    const root = `projects/${PROJECT_ID}/databases/(default)/documents`;
    async function editDirectly({ id, updatedAt }) {
        const write = {
            update: {
                name: `${root}/spaces/${family.spaceId}/events/${id}`,
                fields: { note: { stringValue: "Edited" }, updatedAt: { integerValue: updatedAt + 1 } },
            },
            updateMask: { fieldPaths: ["note", "updatedAt"] },
            updateTransforms: [{ fieldPath: "syncedAt", setToServerValue: "REQUEST_TIME" }],
        };
        const request = {
            method: "POST",
            headers: { authorization: `Bearer ${token}` },
            body: JSON.stringify({ writes: [write] }),
        };
        return (await fetch(`http://127.0.0.1:${PORTS.firestore}/v1/${root}:commit`, request)).status;
    }
    const [mine] = await family.add("events", [{ kind: "walk", at: Date.now() }], family.member);
    expect([await editDirectly(theirs), await editDirectly(mine)]).toEqual([403, 200]);
});

test("offline: log three, edit one, delete another, restart; the other phone shows two", async ({
    family,
    phoneOf,
}) => {
    const [phone, other] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await phone.setOffline(true);
    for (const kind of ["Meal", "Train", "Walk"]) await phone.log(kind);
    await phone.tap("Add note/photo");
    await phone.fill({ Note: "Round the pond" });
    await phone.tap("Save");
    await phone.tab("Journal");
    await phone.rows.filter({ hasText: "Train" }).click();
    await phone.tap("Delete");
    await phone.answer("Delete");
    await expect(phone.rows).toHaveCount(2);
    await phone.restart();
    await phone.setOffline(false);

    await other.tab("Journal");
    await expect(other.rows.filter({ hasText: /Walk.*Round the pond/ })).toBeVisible();
    await expect(other.rows).toHaveCount(2);
});

test("a refused form keeps its text, survives an update from elsewhere, and asks before it is left", async ({
    family,
    phoneOf,
}) => {
    const [phone, tablet] = [await phoneOf(family.owner), await phoneOf(family.owner)];
    await phone.log("Note");
    await expect(phone.field("Note")).toBeFocused();
    await phone.fill({ Note: "x".repeat(1001), Date: "2099-01-01" });
    await phone.tap("Save");
    await expect(phone.text("Use 1000 characters at most.")).toBeVisible();
    await expect(phone.text("This can't be in the future.")).toBeVisible();

    await tablet.tab("Journal");
    await tablet.rows.click();
    await tablet.tap("Edit");
    await tablet.role("radio", "Train").click();
    await tablet.tap("Save");
    await expect.poll(() => family.live("events")).toMatchObject([{ kind: "train" }]);

    await phone.tap("Back");
    await phone.answer("Keep editing");
    await expect(phone.field("Note")).toHaveValue("x".repeat(1001));
    await phone.fill({ Note: "Sit!" });
    await phone.tap("15 min ago", "Save");
    await expect.poll(() => family.live("events")).toMatchObject([{ kind: "train", note: "Sit!" }]);
    await expect(phone.button(/^Log Train, last 1[45] min ago/)).toBeVisible();
});

for (const { taken, stored } of [
    { taken: [4032, 3024], stored: [1200, 1600] },
    { taken: [800, 600], stored: [600, 800] },
]) {
    test(`a ${taken.join("×")} photo added offline arrives upright at ${stored.join("×")}, without its location`, async ({
        family,
        phoneOf,
    }) => {
        const [phone, other] = [await phoneOf(family.owner), await phoneOf(family.member)];
        await phone.setOffline(true);
        await phone.log("Note");
        await phone.upload("Choose photo", "IMG_1.jpg", "image/jpeg", await cameraJpeg(...taken));
        await expect(phone.button("Remove photo")).toBeVisible();
        await phone.tap("Save");
        await expect(phone.id("potty-timer")).toBeVisible();
        await phone.restart();
        await phone.setOffline(false);

        await other.tab("Journal");
        await expect(other.rows.locator("img")).toHaveJSProperty("naturalHeight", stored[1], { timeout: 30_000 });
        await other.rows.click();
        await other.tap("Open photo", "Close");
        const [{ photoKey }] = await family.live("events");
        const photo = sharp(await storedPhoto(photoKey));
        const { format, width, height, exif } = await photo.metadata();
        expect([format, width, height, exif]).toEqual(["jpeg", ...stored, undefined]);
        const [red, , blue] = await photo
            .extract({ left: width - 2, top: 1, width: 1, height: 1 })
            .raw()
            .toBuffer();
        expect(red).toBeGreaterThan(blue);

        await phone.tab("Journal");
        await phone.rows.click();
        await phone.tap("Delete");
        await phone.answer("Delete");
        await expect(other.text("This entry is gone")).toBeVisible();
        await expect.poll(() => storedPhoto(photoKey)).toBeUndefined();
    });
}

test("a photo that cannot be had shows a placeholder, and a file that is no picture a message", async ({
    family,
    phoneOf,
}) => {
    await family.add("events", [{ kind: "walk", at: Date.now(), photoKey: "elsewhere.jpg" }]);
    const phone = await phoneOf(family.owner);
    await phone.tab("Journal");
    await phone.rows.click();
    await expect(phone.text("isn't available on this phone")).toBeVisible();
    await phone.tap("Edit");
    await phone.upload("Choose photo", "broken.jpg", "image/jpeg", "not a picture");
    await expect(phone.text("That picture couldn't be read")).toBeVisible();
});
