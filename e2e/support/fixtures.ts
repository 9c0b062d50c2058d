import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Longer than the longest transition, so that a screenshot shows the final frame. */
const ANIMATION_SETTLE_MS = 600;

function createPreview(page, testInfo) {
  return {
    async openRoute(route) {
      await page.goto(route, { timeout: 170_000 });
      await page.getByRole("button").first().waitFor();
    },

    pressButton: (name) => page.getByRole("button", { name, exact: true }).last().click(),

    /** Holds the page's clock, so that a slow machine cannot stretch the interval between taps. */
    async doubleTapButton(name) {
      await page.clock.setFixedTime(Date.now());
      await page.getByRole("button", { name, exact: true }).dblclick();
      await page.clock.setSystemTime(Date.now());
    },

    /** Presses the button called `name` and answers the file dialog that it opens. */
    async pickFiles(name, files) {
      const fileChooserPromise = page.waitForEvent("filechooser");
      await this.pressButton(name);
      await (await fileChooserPromise).setFiles(files);
    },

    /** Sets a switch of dev/browser/switches.ts. A route must be open. */
    setSwitch: (name, isOn) =>
      page.evaluate(
        ([key, value]) => {
          localStorage.setItem(key, value);
          window.dispatchEvent(new Event("storage"));
        },
        [`preview.${name}`, String(isOn)],
      ),

    /** Applies only to this page's requests. */
    setApiMode: (mode) => page.setExtraHTTPHeaders({ "x-fake-mode": mode }),

    async captureScreen(name) {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `e2e/screenshots/${testInfo.project.name}/${name}.png` });
    },
  };
}

/** Fails any test during which the page logs an error or a warning. */
export const test = baseTest.extend({
  preview: async ({ page }, provide, testInfo) => {
    const consoleProblems = [];
    page.on("pageerror", (error) => consoleProblems.push(error.stack));
    page.on("console", (message) => {
      // Chromium itself logs each HTTP error status, including those that a test asks for.
      const isHttpStatus = message
        .text()
        .startsWith("Failed to load resource: the server responded");
      if (["error", "warning"].includes(message.type()) && !isHttpStatus) {
        consoleProblems.push(message.text());
      }
    });

    // Disconnects Fast Refresh, so that a file saved during the run does not reload the page.
    await page.routeWebSocket(/./, () => undefined);

    await provide(createPreview(page, testInfo));

    expect(consoleProblems).toEqual([]);
  },
});
