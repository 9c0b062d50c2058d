import fs from "node:fs";

import { createNotePhoto } from "../../tests/support/sampleFiles";
import { expect, test } from "../support/fixtures";
import { LONG_BASE_NAME, pauseDecoding } from "../support/pdfTools";

const DRAG_ACTIVATION_MS = 500;

let photos;
test.beforeAll(async () => {
  photos = await Promise.all([0, 1, 2, 3, 4].map((pageIndex) => createNotePhoto({ pageIndex })));
  const buffer = fs.readFileSync("dev/fixtures/gallery/balloons-above-clouds.jpg");
  photos.splice(2, 0, { name: "Balloons.jpg", mimeType: "image/jpeg", buffer });
});
test.beforeEach(({ preview }) => preview.openRoute("/images-to-pdf"));

const selectOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("empty and permission states", async ({ preview }) => {
  await preview.captureScreen("convert-empty");
  await preview.pressButton("Library");
  await preview.captureScreen("convert-library-empty");
  await preview.pressButton("Close");
  await preview.setSwitch("isPermissionDenied", true);
  await preview.pressButton("Choose photos");
  await preview.captureScreen("convert-permission");
});

test("pages, options and export", async ({ page, preview }) => {
  const resumeLoading = await pauseDecoding(page, 2);
  await preview.pickFiles("Choose photos", photos);
  await expect(page.getByText("Adding 4 images…")).toBeVisible();
  await preview.captureScreen("convert-loading");
  await resumeLoading();
  await expect(page.getByText("Hold and drag to reorder")).toBeVisible();

  await preview.pressButton("PDF options");
  await page.getByRole("textbox", { name: "File name" }).fill("Physics notes");
  await page.keyboard.press("Enter");
  await expect(page.getByText(/^About \d/)).toBeVisible();
  await preview.captureScreen("convert-options");
  await preview.pressButton("Done");
  await preview.captureScreen("convert-pages");

  const { x, y, width, height } = await page.getByRole("button", { name: "Page 2," }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(x - width / 2, y + height * 0.7, { steps: 12 });
  await preview.captureScreen("convert-dragging");
  await page.mouse.up();
  await preview.pressButton("Page 1, IMG_2042.jpg");
  await preview.captureScreen("convert-page-menu");
  await preview.pressButton("Move later");

  const resumeExport = await pauseDecoding(page, 4);
  await preview.pressButton("Export PDF");
  await expect(page.getByText(/page \d of 6/)).toBeVisible();
  await preview.captureScreen("convert-running");
  await resumeExport();
  await expect(page.getByText("Your PDF is ready")).toBeVisible();
  await preview.captureScreen("convert-result");
  await preview.pressButton("Close");
  await preview.captureScreen("convert-result-dismissed");
});

test("long names, layouts and failures", async ({ page, preview }) => {
  const emptyImage = {
    name: `${LONG_BASE_NAME}.jpg`,
    mimeType: "image/jpeg",
    buffer: Buffer.alloc(0),
  };
  await preview.pickFiles("Choose photos", [photos[2], emptyImage, ...photos.slice(3)]);
  await expect(page.getByText("Hold and drag to reorder")).toBeVisible();
  await preview.captureScreen("convert-unreadable");
  await preview.pressButton("Remove");
  await preview.pressButton("Rotate page 3");

  await preview.pressButton("PDF options");
  await selectOption(page, "Landscape");
  await preview.pressButton("Done");
  await preview.captureScreen("convert-landscape");

  await preview.pressButton("PDF options");
  await page.getByRole("textbox", { name: "File name" }).fill("Notes 1/2");
  await selectOption(page, "Fit to image");
  await page.getByRole("switch").click();
  await preview.captureScreen("convert-options-target");
  await selectOption(page, "KB");
  await page.getByRole("textbox", { name: "The PDF at most" }).fill("20");
  await page.getByRole("textbox", { name: "File name" }).fill(LONG_BASE_NAME);
  await preview.pressButton("Done");

  await pauseDecoding(page);
  await preview.pressButton("Export PDF");
  await preview.captureScreen("convert-running-long-name");
  await preview.openRoute("/images-to-pdf");
  await preview.captureScreen("convert-interrupted");
  await preview.pressButton("Retry");
  await expect(page.getByText("Your PDF is ready")).toBeVisible();
  await preview.captureScreen("convert-target-missed");
});

test("Library picker", async ({ page, preview }) => {
  await preview.openRoute("/generator");
  await page.getByRole("textbox", { name: "Prompt" }).fill("a lighthouse at dusk");
  for (let count = 1; count < 4; count++) await preview.pressButton("More images");
  await preview.pressButton("Generate");
  await expect(page.getByRole("button", { name: "Reuse prompt" })).toBeVisible();

  await preview.openRoute("/images-to-pdf");
  await preview.pressButton("Library");
  await page.getByRole("checkbox").first().click();
  await preview.captureScreen("convert-library");
});
