import { plantFamily } from "../support/family";
import { expect, test } from "./support/test";

const time = Date.parse("2026-07-24T07:20Z");

test("a backup holds synced and unsent entries, and restores into a new space once", async ({ family, phoneOf }) => {
    await family.add("events", [
        { kind: "note", at: time - 2000, note: "=1+1 für Zoë" },
        { kind: "train", at: time - 1000 },
    ]);
    const code = await family.addInvite();
    const phone = await phoneOf(family.member, { time });
    await phone.setOffline(true);
    await phone.log("Meal");
    await phone.menu("Backups and CSV");
    expect((await phone.download("Export journal as CSV")).text).toMatch(
        /^\uFEFFDate,Time.*\r\n2026-07-24,07:19,Note,,,Ana,"'=1\+1 für Zoë"\r\n/,
    );

    const { name, text } = await phone.download("Export backup");
    const { events, ticks, routineItems, members, space, puppies } = JSON.parse(text);
    expect(name).toBe("Pupfolk-Mochi-backup-2026-07-24.json");
    expect(events.map((event) => event.syncState)).toEqual(["pending", undefined, undefined]);
    expect(ticks).toMatchObject([
        { eventId: events[0].id, routineItemId: routineItems.find((item) => item.time === "07:15").id },
    ]);
    expect(members.map((member) => member.userId)).toEqual(
        expect.arrayContaining(events.map((event) => event.createdBy)),
    );
    expect(space.puppyId).toBe(puppies[0].id);
    expect(text).not.toMatch(new RegExp(`@|${code}`));

    const fresh = await plantFamily({ name: "Placeholder" });
    const owner = await phoneOf(fresh.owner, { time });
    await owner.menu("Backups and CSV");
    await owner.upload("Choose backup file", name, "application/json", text.slice(0, -40));
    await expect(owner.text("damaged or isn't a backup")).toBeVisible();
    await owner.upload("Choose backup file", name, "application/json", text);
    await expect(owner.text(/^Journal entries to add3$/).first()).toBeVisible();
    await owner.role("checkbox", /^Replace the profile/).click();
    await owner.tap("Restore");
    await expect(owner.text("Restored and synced.")).toBeVisible();
    const restored = await fresh.live("events");
    expect(restored).toMatchObject(
        ["Ana", "Ana", "Ben"].map((createdByName) => ({ createdByName, createdBy: fresh.owner.id, restored: true })),
    );

    await owner.upload("Choose backup file", name, "application/json", text);
    await expect(owner.text(/^Already here3$/).first()).toBeVisible();
    await owner.tap("Restore");
    await expect(owner.text("Restored and synced.")).toBeVisible();
    expect(await fresh.live("events")).toEqual(restored);
    await owner.restart();
    await expect(owner.button(/^Mochi/)).toBeVisible();
    await expect(owner.role("checkbox", /^07:15 Meal · Ben/)).toBeChecked();
});
