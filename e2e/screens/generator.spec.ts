import { expect, test } from "../support/fixtures";

test.beforeEach(({ preview }) => preview.openRoute("/generator"));

test("generator: empty, running and results", async ({ page, preview }) => {
  await preview.captureScreen("generator-empty");

  await page.getByLabel("Prompt", { exact: true }).fill("a lighthouse at dusk");
  await page.getByRole("radio", { name: "4:3" }).click();
  await preview.pressButton("More images");
  await preview.pressButton("Generate");
  await preview.captureScreen("generator-running");
  await expect(page.getByLabel("Result 2 of 2")).toBeVisible();
  await preview.captureScreen("generator-results-2");

  await page.getByRole("radio", { name: "1:1" }).click();
  await preview.pressButton("More images");
  await preview.pressButton("More images");
  await preview.pressButton("Generate");
  await expect(page.getByLabel("Result 4 of 4")).toBeVisible();
  await preview.captureScreen("generator-results-4");

  await preview.pressButton("Delete");
  await preview.captureScreen("generator-delete");
});

test("generator: partial batch", async ({ page, preview }) => {
  await preview.setApiMode("partial");
  await preview.pressButton("Koi among lily pads");
  await preview.pressButton("More images");
  await preview.pressButton("More images");
  await preview.pressButton("Generate");
  await expect(page.getByText("Only 2 of 3 images arrived")).toBeVisible();
  await preview.captureScreen("generator-partial");
});

test("generator: error", async ({ page, preview }) => {
  await preview.setApiMode("safety_blocked");
  await page.getByLabel("Prompt", { exact: true }).fill("a battle scene, very graphic");
  await page.getByRole("radio", { name: "3:4" }).click();
  await preview.pressButton("Generate");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await preview.captureScreen("generator-error");
});

test("generator: offline and over the prompt limit", async ({ page, preview }) => {
  await preview.setSwitch("isOffline", true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await preview.captureScreen("generator-offline");

  await preview.setSwitch("isOffline", false);
  await page.getByLabel("Prompt", { exact: true }).fill("a quiet harbour at dawn, ".repeat(41));
  await preview.captureScreen("generator-long-prompt");
});
