import { PORTS, PROJECT_ID } from "@/dev/addresses";
import { adminAuth, adminDb } from "@/dev/seed/admin";
import { PASSWORD } from "@/dev/seed/plant";
import { cameraJpeg, storedPhoto } from "./support/photos";
import { expect, test } from "./support/test";

test("a new account subscribes, is closed before creating its space, and gets to its first log", async ({
    phoneOf,
}) => {
    const email = `${crypto.randomUUID()}@pupfolk.test`;
    const phone = await phoneOf();
    await phone.signUp(" Noor ", `${email.toUpperCase()} `);
    await expect(phone.page.getByRole("radio")).toHaveCount(3);
    await expect(phone.text(/^Free for 7 days, then .*35\.99 a year/)).toBeVisible();

    await phone.tap("Start 7-day free trial", "Cancel");
    await expect(phone.text("Purchase cancelled")).toBeVisible();
    await phone.tap("Start 7-day free trial", "Fail");
    await expect(phone.text("The store couldn't complete that")).toBeVisible();
    await phone.tap("Restore purchase");
    await expect(phone.text("no earlier purchase")).toBeVisible();
    await phone.tap("Start 7-day free trial", "Slow");
    await expect(phone.text("taking longer than usual")).toBeVisible();
    await expect(phone.text("Who's the puppy?")).toBeVisible({ timeout: 30_000 });

    await phone.restart();
    await phone.tap("Create space");
    await expect(phone.text("Please fill this in.")).toBeVisible();
    await phone.fill({ Name: "Olive" });
    await phone.upload("Choose photo", "olive.jpg", "image/jpeg", await cameraJpeg(800, 600));
    await expect(phone.button("Remove photo")).toBeVisible();
    await phone.tap("Create space");
    await phone.log("Meal");
    await expect(phone.page.getByRole("checkbox")).toHaveCount(11);
    await expect(phone.page.locator("img[src^='blob:']:visible")).toHaveCount(1);
    await phone.tab("Journal");
    await expect(phone.rows).toHaveText([/Meal.*Noor$/]);
    const { uid } = await adminAuth.getUserByEmail(email);
    expect((await adminDb.doc(`users/${uid}`).get()).data()).toMatchObject({ displayName: "Noor", email });
});

test("refusals are inline, and keep what was typed", async ({ family, phoneOf }) => {
    const phone = await phoneOf();
    await phone.signUp("Ana", family.owner.email);
    await expect(phone.page.getByRole("alert")).toHaveText(/already an account/);
    await phone.tap("Back");
    await phone.submitSignIn(family.owner.email, "not the password");
    await expect(phone.page.getByRole("alert")).toHaveText(/don't match an account/);
    await phone.setOffline(true);
    await phone.tap("Sign in");
    await expect(phone.page.getByRole("alert")).toHaveText(/offline/);
    await expect(phone.field("Email")).toHaveValue(family.owner.email);
});

test("a forgotten password gets a link", async ({ family, phoneOf }) => {
    const phone = await phoneOf();
    await phone.tap("Sign in", "Forgot your password?");
    await phone.fill({ Email: ` ${family.owner.email.toUpperCase()}` });
    await phone.tap("Send link");
    await expect(phone.text("Check your inbox")).toBeVisible();
    const { oobCodes } = await (
        await fetch(`http://127.0.0.1:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
    ).json();
    expect(oobCodes).toContainEqual(
        expect.objectContaining({ email: family.owner.email, requestType: "PASSWORD_RESET" }),
    );
});

test("after signing out, the next account sees nothing, and unsent entries wait for their author", async ({
    family,
    phoneOf,
}) => {
    await family.add("events", [{ kind: "note", at: Date.now(), note: "The key is under the mat" }]);
    const phone = await phoneOf(family.owner);
    await phone.setOffline(true);
    await phone.log("Walk");
    await phone.menu("Sign out");
    await expect(phone.text("1 entry hasn't synced yet")).toBeVisible();
    await phone.answer("Sign out");
    await expect(phone.button("Create account")).toBeVisible();
    await phone.setOffline(false);

    await phone.signUp("Stranger");
    await expect(phone.text("Choose your plan")).toBeVisible();
    await phone.tap("Back");
    expect(await phone.storedText()).not.toMatch(/under the mat|Mochi/);
    expect(await family.live("events")).toHaveLength(1);

    await phone.tap("Sign out");
    await phone.submitSignIn(family.owner.email);
    await expect.poll(() => family.live("events")).toHaveLength(2);
});

test("deleting a space needs the word and the password, removes its photos, and tells the members", async ({
    family,
    phoneOf,
}) => {
    const [phone, member] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await member.log("Note");
    await member.upload("Choose photo", "a.jpg", "image/jpeg", await cameraJpeg(400, 300));
    await expect(member.button("Remove photo")).toBeVisible();
    await member.tap("Save");
    await expect.poll(async () => storedPhoto((await family.live("events"))[0]?.photoKey)).toBeDefined();
    const [{ photoKey }] = await family.live("events");

    await phone.menu("Delete space");
    await expect(phone.text("It holds no pictures")).toBeVisible();
    await phone.fill({ Password: "not the password" });
    await phone.tap("Delete space");
    await expect(phone.text("Type DELETE to go on.")).toBeVisible();
    await phone.fill({ "Type DELETE to confirm": "delete " });
    await phone.tap("Delete space");
    await expect(phone.text("That password isn't right.")).toBeVisible();
    expect(await family.live("events")).toHaveLength(1);

    await phone.fill({ Password: PASSWORD });
    await phone.tap("Delete space");
    await expect(member.text("This space has been deleted")).toBeVisible();
    await expect(phone.button("Start your own family")).toBeVisible();
    await expect.poll(() => storedPhoto(photoKey)).toBeUndefined();
    expect(await adminDb.doc(`spaces/${family.spaceId}`).listCollections()).toEqual([]);
});

for (const who of ["owner", "member"]) {
    test(`the ${who} deletes their account`, async ({ family, phoneOf }) => {
        await family.add("events", [{ kind: "walk", at: Date.now() }], family[who]);
        const phone = await phoneOf(family[who]);
        await phone.menu("Delete account");
        await phone.fill(
            who === "owner" ? { "Type DELETE to confirm": "DELETE", Password: PASSWORD } : { Password: PASSWORD },
        );
        await phone.tap("Delete account");
        await expect(phone.button("Create account")).toBeVisible({ timeout: 30_000 });
        await expect(adminAuth.getUser(family[who].id)).rejects.toThrow(/no user record/);
        await expect.poll(() => phone.storedText()).not.toContain(family[who].id);
        expect(await family.live("events")).toMatchObject(who === "owner" ? [] : [{ createdByName: "Ben" }]);
    });
}
