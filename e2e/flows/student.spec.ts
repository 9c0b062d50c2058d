import { sharePdf } from "../support/downloads";
import { expect, test } from "../support/fixtures";
import { createNotePhotos } from "../support/libraryContent";
import { pauseDecoding } from "../support/pdfTools";

async function pickNotes(page, preview, photoCount) {
  await preview.pressButton("Images to PDF");
  await preview.pickFiles("Choose photos", await createNotePhotos(photoCount));
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeEnabled();
}

async function openDocuments(page, preview) {
  await expect(page.getByText("Your PDF is ready")).toBeVisible();
  await preview.pressButton("Close");
  await preview.pressButton("Back");
  await page.getByRole("tab", { name: "Library" }).click();
  await page.getByRole("tab", { name: "Documents" }).click();
}

test.beforeEach(({ preview }) => preview.openRoute("/"));

for (const connection of ["online", "offline"]) {
  test(`${connection}, six photos become one PDF under 500 KB, renamed and shared`, async ({
    page,
    preview,
  }) => {
    await preview.setSwitch("isOffline", connection === "offline");
    await pickNotes(page, preview, 6);
    await preview.pressButton("PDF options");
    await page.getByRole("switch", { name: "Keep under a size" }).click();
    await page.getByRole("radio", { name: "500 KB" }).click();
    await preview.pressButton("Done");
    await preview.pressButton("Export PDF");

    await openDocuments(page, preview);
    await preview.pressButton(/^More actions for/);
    await preview.pressButton("Rename");
    await page.getByRole("textbox", { name: "File name" }).fill("Physics notes");
    await preview.pressButton("Save name");
    await preview.pressButton("More actions for Physics notes.pdf");
    const pdf = await sharePdf(page, preview);

    expect(pdf).toMatchObject({ fileName: "Physics notes.pdf", pageCount: 6 });
    expect(pdf.sizeBytes).toBeLessThanOrEqual(500_000);
  });
}

test("dragging the last page to the first position reorders the pages", async ({
  page,
  preview,
}) => {
  await pickNotes(page, preview, 3);
  const { x, y } = await page.getByRole("button", { name: /^Page 1,/ }).boundingBox();

  await page.getByRole("button", { name: /^Page 3,/ }).hover();
  await page.mouse.down();
  // The gesture is a long press followed by a drag.
  await page.waitForTimeout(800);
  await page.mouse.move(x + 20, y + 70, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: "Page 1, IMG_2043.jpg" })).toBeVisible();
});

test("a denied permission is explained", async ({ page, preview }) => {
  await preview.setSwitch("isPermissionDenied", true);
  await preview.pressButton("Images to PDF");

  await preview.pressButton("Choose photos");

  await expect(page.getByText("Allow access to your photos")).toBeVisible();
});

test("a double tap on Export PDF makes one document", async ({ page, preview }) => {
  await pickNotes(page, preview, 2);
  const resumeDecoding = await pauseDecoding(page);

  await preview.doubleTapButton("Export PDF");
  await resumeDecoding();

  await openDocuments(page, preview);
  await expect(page.getByRole("button", { name: /^More actions for/ })).toHaveCount(1);
});

test("an export finishes after the user goes back", async ({ page, preview }) => {
  await pickNotes(page, preview, 2);
  const resumeDecoding = await pauseDecoding(page);
  await preview.pressButton("Export PDF");

  await preview.pressButton("Back");
  await page.getByRole("tab", { name: "Tools" }).click();
  await resumeDecoding();

  await expect(page.getByText(/^2 pages · /)).toBeVisible();
});
