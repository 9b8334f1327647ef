import { adminDb } from "@/dev/seed/admin";
import { plantDemoFamily } from "@/dev/seed/demoFamily";
import { PASSWORD } from "@/dev/seed/plant";
import { translatorFor } from "@/src/i18n/translator";
import { MINUTE } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { ScreenAudit } from "./support/ScreenAudit";
import { expect, test } from "./support/test";
import { tourAsNewcomer, tourAsOwner } from "./support/tour";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondely";
const GERMAN = { language: "de", locale: "de-DE" };

const CONFIGURATIONS = [
    { name: "light", colorScheme: "light", language: "en", locale: "en-US" },
    { name: "dark", colorScheme: "dark", language: "en", locale: "en-GB" },
    { name: "small", colorScheme: "light", ...GERMAN, viewport: { width: 320, height: 568 }, isEmpty: true },
    { name: "tablet", colorScheme: "dark", ...GERMAN, viewport: { width: 820, height: 1180 } },
    { name: "large text", colorScheme: "light", ...GERMAN, fontScale: 1.3 },
];

/** Runs in the page. Approximates the system font scale, which affects neither icons nor the tab bar. */
function applyFontScale(fontScale: number) {
    const styleSheet = new CSSStyleSheet();
    styleSheet.insertRule(`[dir=auto][style*=Nunito]:not(a[role=tab] *), input, textarea { zoom: ${fontScale} }`);
    document.adoptedStyleSheets.push(styleSheet);
}

async function seedEmptyFamilyWithLongNames() {
    const family = await plantFamily({ name: LONG_NAME });
    await adminDb.doc(`spaces/${family.spaceId}/members/${family.owner.id}`).update({ displayName: LONG_NAME });
    return family;
}

for (const { name, language, isEmpty, fontScale, ...browserOptions } of CONFIGURATIONS) {
    test(`${name}: no screen has an accessibility or layout violation`, async ({ phoneOf }) => {
        test.setTimeout(10 * MINUTE);
        const time = new Date().setUTCHours(14, 40);
        const family = isEmpty ? await seedEmptyFamilyWithLongNames() : await plantDemoFamily(time);
        const phone = await phoneOf(undefined, { ...browserOptions, time });
        if (fontScale) {
            await phone.page.addInitScript(applyFontScale, fontScale);
            await phone.restart();
        }
        const { t } = translatorFor(language);
        const audit = new ScreenAudit(phone.page);
        const inspect = (screenName) => audit.inspectScreen(screenName);

        await tourAsNewcomer({ phone, language, inspect });
        await phone.tap(t("account.signIn"));
        await phone.fill({ [t("account.email")]: family.owner.email, [t("account.password")]: PASSWORD });
        await phone.tap(t("account.signIn"));
        await tourAsOwner({ phone, language, inspect }, family);
        expect(audit.violations).toEqual([]);
    });
}
