import { adminDb } from "@/dev/seed/admin";
import { plantAccount, plantMember } from "@/dev/seed/plant";
import { DAY } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { expect, test } from "./support/test";

test("an invite link keeps its code across sign-up, and the newcomer never sees the Paywall", async ({
    family,
    phoneOf,
}) => {
    const owner = await phoneOf(family.owner);
    await owner.menu("Members and invites");
    await owner.tap("Create invite code", "Copy");
    await expect(owner.button("Copied")).toBeVisible();
    const code = await owner.page.evaluate(() => navigator.clipboard.readText());
    await expect(owner.role("img", `QR code for pupfolk://join?code=${code}`)).toBeVisible();
    await owner.tap("Done");

    const sitter = await phoneOf();
    const visited = [];
    sitter.page.on("framenavigated", (frame) => visited.push(frame.url()));
    await sitter.page.goto(`/join?code=${code}`);
    await sitter.signUp("Sam");
    await expect(sitter.field("Invite code")).toHaveValue(code);
    await sitter.tap("Join");
    await sitter.log("Walk");

    expect(visited.join()).not.toContain("paywall");
    await expect(owner.text(/^Sam$/)).toBeVisible();
    await expect(owner.text("1 of 10 used")).toBeVisible();
    await expect(owner.text("@")).toHaveCount(0);
});

test("each bad code gets its own message, and a sloppily typed good one works", async ({ family, phoneOf }) => {
    const revoked = await family.addInvite();
    const owner = await phoneOf(family.owner);
    await owner.menu("Members and invites");
    await owner.tap(`Revoke ${revoked}`);
    await owner.answer("Revoke");
    await expect(owner.text("Revoked")).toBeVisible();

    const phone = await phoneOf();
    await phone.submitSignIn((await plantAccount("Sam")).email);
    await phone.tap("Join a family");
    for (const [code, message] of [
        [revoked, "This code is no longer valid"],
        ["222222", "We don't know this code"],
        [await family.addInvite({ expiresAt: Date.now() - 1 }), "This code is no longer valid"],
        [await family.addInvite({ usedCount: 10 }), "This code has been used up"],
        ["ABC", "A code has six letters and digits"],
    ]) {
        await phone.fill({ "Invite code": code });
        await phone.tap("Join");
        await expect(phone.text(message)).toBeVisible();
    }

    await family.addInvite({ code: "OIL7GO" });
    await phone.fill({ "Invite code": " 01l-7g0 " });
    await phone.setOffline(true);
    await phone.tap("Join");
    await expect(phone.text("You're offline")).toBeVisible();
    await phone.setOffline(false);
    await phone.tap("Join");
    await expect(phone.text("Mochi")).toBeVisible();
});

test("a removed member is told, is offered their unsent entries, and keeps none of the family's data", async ({
    family,
    phoneOf,
}) => {
    await family.add("events", [{ kind: "note", at: Date.now(), note: "The key is under the mat" }], family.member);
    const [owner, online, offline] = [
        await phoneOf(family.owner),
        await phoneOf(family.member),
        await phoneOf(family.member),
    ];
    await offline.setOffline(true);
    await offline.log("Walk");
    await owner.menu("Members and invites");
    await owner.tap("Remove Ben");
    await owner.answer("Remove");
    await expect(online.text("You're no longer in this family")).toBeVisible();

    await offline.setOffline(false);
    expect(JSON.parse((await offline.download("Save unsent entries")).text)).toMatchObject({
        scope: "unsent",
        events: [{ kind: "walk" }],
    });
    expect(await offline.storedText()).not.toContain("under the mat");
    await offline.tap("Continue");
    await expect(offline.button("Start your own family")).toBeVisible();
    await expect.poll(() => offline.storedText()).not.toContain(family.spaceId);
    expect(await family.live("events")).toMatchObject([{ kind: "note", createdByName: "Ben" }]);
});

test("a member changes their name, and later leaves", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.member);
    await phone.log("Meal");
    await phone.menu("Members and invites");
    await expect(phone.button("Create invite code")).toBeHidden();
    await phone.tap("Change your name");
    await phone.fill({ Name: "Benji" });
    await phone.tap("Save");
    await expect(phone.text("Benji")).toBeVisible();
    await phone.restart();
    await phone.log("Walk");
    await expect
        .poll(async () => (await family.live("events")).map((event) => event.createdByName))
        .toEqual(["Ben", "Benji"]);

    await phone.menu("Members and invites");
    await phone.tap("Leave this family");
    await phone.answer("Leave");
    await expect(phone.text("Hello, Benji")).toBeVisible();
});

test("a walker switches families, and the unsent entries of both arrive", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.member);
    const other = await plantFamily({ name: "Rex" });
    await plantMember(other.spaceId, family.member);
    await phone.tap(/Switch family/);
    await phone.role("radio", /^Rex/).click();
    await expect(phone.button(/^Rex/)).toBeVisible();

    await phone.setOffline(true);
    await phone.log("Walk");
    await phone.tap(/Switch family/);
    await phone.role("radio", /^Mochi/).click();
    await expect(phone.button("Log Walk")).toBeVisible();
    await phone.log("Meal");
    await phone.restart();
    await expect(phone.button(/^Mochi/)).toBeVisible();
    await phone.setOffline(false);
    await expect.poll(() => other.live("events")).toMatchObject([{ kind: "walk" }]);
    await expect.poll(() => family.live("events")).toMatchObject([{ kind: "meal" }]);

    await phone.menu("Members and invites");
    await phone.tap("Leave this family");
    await phone.answer("Leave");
    await expect(phone.button(/^Rex/)).toBeVisible();
});

test("an ended plan blocks logging but not export, and held entries go out on renewal", async ({ family, phoneOf }) => {
    const [owner, member] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await member.setOffline(true);
    await member.log("Nap");
    await owner.menu("Subscription");
    await owner.tap("Change plan", "Expire");
    await expect(owner.text(/^Ended on/)).toBeVisible();

    await member.setOffline(false);
    await expect(member.text("Space owner's plan has ended")).toBeVisible();
    await member.tap(/^Log Walk/);
    await expect(member.id("toast")).toContainText("nothing can be logged");
    await member.tab("More");
    await expect(member.button("Subscription")).toBeHidden();
    expect(JSON.parse((await member.download("Export backup")).text).events).toMatchObject([
        { kind: "nap", syncState: "pending" },
    ]);
    expect(await family.live("events")).toEqual([]);

    await owner.role("radio", /^Monthly/).click();
    await owner.tap("Renew plan", "Confirm");
    await expect(owner.text(/^Paid until/)).toBeVisible();
    await expect(member.text("Space owner's plan has ended")).toBeHidden();
    await expect.poll(() => family.live("events")).toMatchObject([{ kind: "nap" }]);
});

test("a renewal date that passes offline blocks nobody, and the renewal needs no owner", async ({
    family,
    phoneOf,
}) => {
    await family.setPlan("active", Date.now() + DAY);
    const member = await phoneOf(family.member, { time: Date.now() });
    await member.setOffline(true);
    await member.page.clock.setSystemTime(Date.now() + 2 * DAY);
    await family.setPlan("active", Date.now() - 1);
    await member.log("Walk");
    await member.setOffline(false);
    await expect.poll(() => family.live("events"), { timeout: 30_000 }).toHaveLength(1);
    expect((await adminDb.doc(`entitlements/${family.spaceId}`).get()).get("expiresAt").toMillis()).toBeGreaterThan(
        Date.now(),
    );
});
