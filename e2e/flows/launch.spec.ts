import { expect, test } from "../support/fixtures";

const PDF_ENGINE_PATTERN = /pdf-lib\/|pako|lib\/pdf\/(compress|document|images)\//;

/** Returns the paths in Metro's module table, split by whether the module has been evaluated. */
function listModulePaths(page, isEvaluated) {
  return page.evaluate(
    (expectedState) =>
      [...globalThis.__r.getModules().values()]
        .filter((metroModule) => metroModule.isInitialized === expectedState)
        .map((metroModule) => metroModule.verboseName),
    isEvaluated,
  );
}

test("launch does not evaluate the PDF engine", async ({ page, preview }) => {
  await preview.openRoute("/");

  expect(await listModulePaths(page, false)).toContainEqual(
    expect.stringMatching(PDF_ENGINE_PATTERN),
  );
  expect(await listModulePaths(page, true)).not.toContainEqual(
    expect.stringMatching(PDF_ENGINE_PATTERN),
  );
});

test("a wide window shows the app beside working preview controls", async ({ page, preview }) => {
  await page.setViewportSize({ width: 1200, height: 950 });
  await preview.openRoute("/generator");

  await page.getByLabel("Offline").check();

  await expect(page.frameLocator("iframe").getByText("You're offline")).toBeVisible();
});
