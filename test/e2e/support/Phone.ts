import { existsSync, readFileSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import { expect, type Browser, type BrowserContextOptions, type Page } from "@playwright/test";
import { PASSWORD } from "@/dev/seed/plant";

const EXPORT_DIRECTORY = resolve("dev/dist");
const ORIGIN = "http://127.0.0.1:8082";

export type PhoneOptions = BrowserContextOptions & { time?: string | number };

/** One device: a browser profile with the exported dev entry "installed", so that it also starts offline. */
export class Phone {
    readonly crashes: string[] = [];

    private constructor(readonly page: Page) {
        page.on("pageerror", (error) => this.crashes.push(error.stack ?? error.message));
    }

    static async open(browser: Browser, { time, ...options }: PhoneOptions = {}) {
        const context = await browser.newContext({
            baseURL: ORIGIN,
            viewport: { width: 390, height: 844 },
            locale: "en-GB",
            timezoneId: "UTC",
            ...options,
        });
        await context.grantPermissions(["local-network-access", "clipboard-read", "clipboard-write"]);
        await context.route(`${ORIGIN}/**`, (route) => {
            const file = join(EXPORT_DIRECTORY, decodeURIComponent(new URL(route.request().url()).pathname));
            return route.fulfill({
                path: existsSync(file) && statSync(file).isFile() ? file : join(EXPORT_DIRECTORY, "index.html"),
            });
        });
        if (time) await context.clock.install({ time });
        return new Phone(await context.newPage());
    }

    button(name: string | RegExp) {
        return this.role("button", name);
    }

    role(role: Parameters<Page["getByRole"]>[0], name: string | RegExp) {
        return this.page.getByRole(role, { name, exact: true });
    }

    field(label: string) {
        return this.page.getByLabel(label, { exact: true }).and(this.page.locator("input:visible, textarea:visible"));
    }

    text(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    id(testId: string) {
        return this.page.getByTestId(testId).filter({ visible: true });
    }

    get rows() {
        return this.id("journal-row");
    }

    async tap(...names: (string | RegExp)[]) {
        for (const name of names) await this.button(name).click();
    }

    async fill(values: Record<string, string>) {
        for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    }

    /** Answers the dialog on top. */
    async answer(name: string) {
        await this.page.getByRole("dialog", { name: /\?$/ }).getByRole("button", { name, exact: true }).click();
    }

    async tab(name: string) {
        await this.role("tab", name).click();
    }

    async menu(name: string) {
        await this.tab("More");
        await this.tap(name);
    }

    async log(kind: string) {
        await this.tap(new RegExp(`^Log ${kind}`));
        await expect(this.text(`${kind} logged`)).toBeVisible();
    }

    async submitSignIn(email: string, password = PASSWORD) {
        await this.tap("Sign in");
        await this.fill({ Email: email, Password: password });
        await this.tap("Sign in");
    }

    async signIn({ email }: { email: string }) {
        await this.page.goto("/");
        await this.submitSignIn(email);
        await expect(this.id("potty-timer")).not.toHaveText("Loading…", { timeout: 30_000 });
        await expect(this.text("Today's routine")).toBeVisible();
    }

    /** Exports a backup, which waits for the first load, and returns to Today. */
    async waitForFirstLoad() {
        await this.tab("More");
        await this.download("Export backup");
        await this.tab("Today");
    }

    async signUp(name: string, email = `${crypto.randomUUID()}@pupfolk.test`) {
        await this.tap("Create account");
        await this.fill({ Name: name, Email: email, Password: PASSWORD });
        await this.tap("Create account");
    }

    async setOffline(offline: boolean) {
        await this.page.context().setOffline(offline);
    }

    async restart() {
        await this.page.goto("/");
    }

    async download(button: string) {
        const [download] = await Promise.all([this.page.waitForEvent("download"), this.tap(button)]);
        return { name: download.suggestedFilename(), text: readFileSync(await download.path(), "utf8") };
    }

    async upload(button: string, name: string, mimeType: string, content: Buffer | string) {
        const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)]);
        await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
    }

    storedText() {
        return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
    }
}
