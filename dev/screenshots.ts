// Regenerates the images that the README and the user guide show.

import { mkdirSync } from "node:fs";
import { chromium, type Browser } from "@playwright/test";
import sharp from "sharp";
import type { Account } from "@/src/model/family";
import { NEUTRALS } from "@/src/shared/theme/palettes";
import { launchOptions } from "@/test/e2e/support/chromium";
import { Phone } from "@/test/e2e/support/Phone";
import { plantDemoFamily } from "./seed/demoFamily";

const OUTPUT_DIRECTORY = "docs/images";
const DEMO_TIME = new Date().setUTCHours(14, 40);
const ANIMATION_DURATION = 800;
const GAP_WIDTH = 32;

async function openDemoPhone(browser: Browser, account: Account, colorScheme: "light" | "dark"): Promise<Phone> {
    const phone = await Phone.open(browser, { colorScheme, time: DEMO_TIME, deviceScaleFactor: 1.5 });
    await phone.signIn(account);
    return phone;
}

async function captureScreen({ page }: Phone): Promise<Buffer> {
    await page.waitForTimeout(ANIMATION_DURATION);
    return page.screenshot();
}

async function saveImageRow(fileName: string, screenshots: Buffer[]): Promise<void> {
    const outputPath = `${OUTPUT_DIRECTORY}/${fileName}`;
    const join = { across: screenshots.length, shim: GAP_WIDTH, background: NEUTRALS.light.border };
    await sharp(screenshots, { join }).webp({ quality: 90 }).toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
}

async function main(): Promise<void> {
    const { owner } = await plantDemoFamily(DEMO_TIME);
    const browser = await chromium.launch(launchOptions);
    const lightPhone = await openDemoPhone(browser, owner, "light");
    const darkPhone = await openDemoPhone(browser, owner, "dark");

    const today = await captureScreen(lightPhone);
    await darkPhone.tab("Journal");
    const journal = await captureScreen(darkPhone);
    await darkPhone.menu("Trends");
    const trends = await captureScreen(darkPhone);
    await lightPhone.tab("Health");
    const health = await captureScreen(lightPhone);
    await lightPhone.tab("Today");
    await lightPhone.tap("Care card");
    const careCard = await captureScreen(lightPhone);
    await lightPhone.tap("Back");
    await lightPhone.menu("Settings");
    const settings = await captureScreen(lightPhone);
    await lightPhone.tap("Back", "Members and invites", "Create invite code");
    await lightPhone.id("invite-code").waitFor();
    const invite = await captureScreen(lightPhone);
    await lightPhone.restart();
    await lightPhone.log("Potty");
    const toast = await captureScreen(lightPhone);
    await browser.close();

    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await saveImageRow("overview.webp", [today, journal, health, trends]);
    await saveImageRow("guide.webp", [toast, invite, careCard, settings]);
}

void main();
