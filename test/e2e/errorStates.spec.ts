import { plantDemoFamily } from "@/dev/seed/demoFamily";
import type { Phone } from "./support/Phone";
import { ScreenAudit } from "./support/ScreenAudit";
import { expect, test } from "./support/test";

const TAB_NAMES = ["Today", "Journal", "Routine", "Health", "More"];
const MEMBER_MENU_ITEMS = ["Puppy profile", "Members and invites", "Backups and CSV"];

async function findViolations(phone: Phone, menuItems: string[]) {
    const audit = new ScreenAudit(phone.page);
    for (const tabName of TAB_NAMES) {
        await phone.tab(tabName);
        await expect(phone.page.getByRole("progressbar", { name: "Loading…" })).toBeHidden();
        await audit.inspectScreen(tabName);
    }
    for (const menuItem of menuItems) {
        await phone.tap(menuItem);
        await expect(phone.role("heading", menuItem)).toBeVisible();
        await audit.inspectScreen(menuItem);
        await phone.tap("Back");
    }
    return audit.violations;
}

for (const colorScheme of ["light", "dark"]) {
    test(`${colorScheme}: an offline member's screens have no violation`, async ({ phoneOf }) => {
        const { walker } = await plantDemoFamily(Date.now());
        const phone = await phoneOf(walker, { colorScheme });
        await phone.waitForFirstLoad();
        await phone.setOffline(true);
        await phone.log("Walk");
        await expect(phone.text(/^Offline/)).toBeVisible();

        expect(await findViolations(phone, MEMBER_MENU_ITEMS)).toEqual([]);
    });

    test(`${colorScheme}: the owner's screens have no violation after the plan expires`, async ({
        family,
        phoneOf,
    }) => {
        await family.setPlan("expired");
        const phone = await phoneOf(family.owner, { colorScheme });
        await expect(phone.text("Your plan has ended")).toBeVisible();
        await phone.tap("Log Walk");
        await expect(phone.id("toast")).toContainText("The plan has ended");

        expect(await findViolations(phone, [...MEMBER_MENU_ITEMS, "Subscription"])).toEqual([]);
    });
}
