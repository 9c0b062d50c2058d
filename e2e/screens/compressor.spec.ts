import {
  createEncryptedPdf,
  createScanPdf,
  createSignedPdf,
  createTextPdf,
} from "../../tests/support/sampleFiles";
import { expect, test } from "../support/fixtures";
import { LONG_BASE_NAME, pauseDecoding } from "../support/pdfTools";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const selectOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test.beforeEach(({ preview }) => preview.openRoute("/compressor"));

test("target, progress, results and Compare", async ({ page, preview }) => {
  await preview.captureScreen("compress-empty");
  await preview.pickFiles("Choose PDFs", [
    await createScanPdf({ name: "Transcript.pdf" }),
    await createScanPdf({ name: "Lab report.pdf", pageCount: 12, width: 1240 }),
    await createScanPdf({ name: "Reference letter.pdf", pageCount: 1 }),
  ]);
  await expect(getButton(page, "Start")).toBeEnabled();
  await preview.captureScreen("compress-target");
  await page.getByRole("textbox", { name: "Each file at most" }).fill("6");
  await page.keyboard.press("Enter");
  await preview.captureScreen("compress-target-invalid");
  await selectOption(page, "1 MB");
  await selectOption(page, "Preset");
  await preview.captureScreen("compress-preset");
  await selectOption(page, "Target size");

  const resumeDecoding = await pauseDecoding(page, 10);
  await preview.pressButton("Start");
  await expect(page.getByText(/page \d+ of 12/)).toBeVisible();
  await preview.captureScreen("compress-running");
  await resumeDecoding();
  await expect(getButton(page, "Share all")).toBeVisible();
  await preview.captureScreen("compress-finished");

  await preview.pressButton("Compare Transcript.pdf");
  await preview.captureScreen("compare");
  const { x, y, width, height } = await page.getByRole("slider").boundingBox();
  await page.mouse.dblclick(x - 40, y + height / 4, { delay: 40 });
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 20, y + height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole("slider")).not.toHaveAttribute("aria-valuenow", "50");
  await preview.captureScreen("compare-zoomed");
  await preview.pressButton("Back");

  await preview.pressButton("Library");
  await page.getByRole("checkbox").first().click();
  await preview.captureScreen("compress-library");
  await preview.openRoute("/compare/deleted-id");
  await preview.captureScreen("compare-missing");
});

test("files that need attention", async ({ page, preview }) => {
  await preview.pickFiles("Choose PDFs", [
    await createTextPdf({ name: `${LONG_BASE_NAME}.pdf`, pageCount: 300 }),
    await createEncryptedPdf(),
    await createSignedPdf(),
    await createScanPdf({ name: "Transcript.pdf" }),
  ]);
  await expect(page.getByText("Reading…")).toHaveCount(0);
  await preview.captureScreen("compress-problems");
  await selectOption(page, "100 KB");

  await pauseDecoding(page);
  await preview.pressButton("Start");
  await expect(page.getByText("Best size")).toBeVisible();
  await preview.captureScreen("compress-target-missed");
  await preview.openRoute("/compressor");
  await getButton(page, "Retry Transcript.pdf").scrollIntoViewIfNeeded();
  await preview.captureScreen("compress-interrupted");
});
