import { AxeBuilder } from "@axe-core/playwright";
import { adminDb } from "@/dev/seed/admin";
import { plantDemoFamily } from "@/dev/seed/demoFamily";
import { PASSWORD } from "@/dev/seed/plant";
import { translatorFor } from "@/src/i18n/translator";
import { plantFamily } from "../support/family";
import { expect, test } from "./support/test";
import { tourAsNewcomer, tourAsOwner } from "./support/tour";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondely";

const SETUPS = [
    { name: "light", colorScheme: "light", language: "en", locale: "en-US" },
    { name: "dark", colorScheme: "dark", language: "en", locale: "en-GB" },
    {
        name: "small",
        colorScheme: "light",
        language: "de",
        locale: "de-DE",
        viewport: { width: 320, height: 568 },
        empty: true,
    },
    { name: "tablet", colorScheme: "dark", language: "de", locale: "de-DE", viewport: { width: 820, height: 1180 } },
];

/** Runs in the page. */
function layoutFaults() {
    const shown = (selector) => [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const tooSmall = shown("button, input, textarea, [role=tab], [role=radio], [role=checkbox][tabindex]").filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    const cutOff = shown("[dir=auto]").filter(
        (text) => !text.closest("[role=radiogroup]") && text.getBoundingClientRect().right > innerWidth + 1,
    );
    return [
        ...tooSmall.map((each) => `under 44 pt: ${each.ariaLabel ?? each.textContent}`),
        ...cutOff.map((each) => `off the screen: ${each.textContent}`),
    ];
}

for (const { name, language, empty, ...options } of SETUPS) {
    test(`${name}: every screen passes axe, fits, and has targets of 44 pt`, async ({ phoneOf }) => {
        test.setTimeout(600_000);
        const time = new Date().setUTCHours(14, 40);
        const family = empty ? await plantFamily({ name: LONG_NAME }) : await plantDemoFamily(time);
        if (empty)
            await adminDb.doc(`spaces/${family.spaceId}/members/${family.owner.id}`).update({ displayName: LONG_NAME });
        const phone = await phoneOf(undefined, { ...options, time });
        const { t } = translatorFor(language);
        const faults = [];
        let count = 10;

        async function inspect(screen: string) {
            await phone.page.screenshot({ path: test.info().outputPath(`${count++}-${screen}.png`) });
            const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
            const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
            const found = [
                ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
                ...(await phone.page.evaluate(layoutFaults)),
            ];
            faults.push(...found.map((fault) => `${screen}: ${fault}`));
        }

        await tourAsNewcomer({ phone, language, inspect });
        await phone.tap(t("account.signIn"));
        await phone.fill({ [t("account.email")]: family.owner.email, [t("account.password")]: PASSWORD });
        await phone.tap(t("account.signIn"));
        await tourAsOwner({ phone, language, inspect }, family);
        expect(faults).toEqual([]);
    });
}
