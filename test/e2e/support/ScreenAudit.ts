import { AxeBuilder } from "@axe-core/playwright";
import { test, type Page } from "@playwright/test";

/** Runs in the page. */
function findLayoutViolations() {
    function queryVisible(selector) {
        return [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    }

    const touchTargets = queryVisible("button, input, textarea, [role=tab], [role=radio], [role=checkbox][tabindex]");
    const smallTargets = touchTargets.filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    // Filter chips scroll horizontally, so they may extend past the viewport.
    const overflowingTexts = queryVisible("[dir=auto]").filter(
        (element) => !element.closest("[role=radiogroup]") && element.getBoundingClientRect().right > innerWidth + 1,
    );
    return [
        ...smallTargets.map((element) => `touch target under 44 pt: ${element.ariaLabel ?? element.textContent}`),
        ...overflowingTexts.map((element) => `text outside the viewport: ${element.textContent}`),
    ];
}

/** Collects the axe and layout violations of each inspected screen, and saves its screenshot in `test-results/`. */
export class ScreenAudit {
    readonly violations: string[] = [];
    private screenCount = 0;

    constructor(private readonly page: Page) {}

    async inspectScreen(screenName: string) {
        this.screenCount += 1;
        const fileName = `${String(this.screenCount).padStart(2, "0")}-${screenName}.png`;
        await this.page.screenshot({ path: test.info().outputPath(fileName) });

        const axeResults = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
        const axeViolations = axeResults.violations
            .filter(({ impact }) => impact === "serious" || impact === "critical")
            .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        const layoutViolations = await this.page.evaluate(findLayoutViolations);
        for (const violation of [...axeViolations, ...layoutViolations])
            this.violations.push(`${screenName}: ${violation}`);
    }
}
