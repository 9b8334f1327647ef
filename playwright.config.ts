import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/e2e/support/chromium";

export default defineConfig({
    testDir: "test/e2e",
    fullyParallel: true,
    workers: "50%",
    timeout: 120_000,
    expect: { timeout: 15_000 },
    forbidOnly: true,
    reporter: "list",
    use: { launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
