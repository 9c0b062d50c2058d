import { expect, test } from "../support/fixtures";
import { exportNotes, generateImages, pickScans, savePreset } from "../support/libraryContent";
import { LONG_BASE_NAME } from "../support/pdfTools";

const PERFUME_PROMPT =
  "an amber perfume bottle on a marble plinth, soft studio lighting, emerald colour palette";
const MS_PER_DAY = 86_400_000;

test("library: empty segments", async ({ page, preview }) => {
  await preview.openRoute("/library");
  for (const segment of ["images", "prompts", "documents"]) {
    await page.getByRole("tab", { name: segment }).click();
    await expect(page.getByText(`No ${segment} yet`)).toBeVisible();
    await preview.captureScreen(`library-empty-${segment}`);
  }
});

test("library: images, search, selection and the viewer", async ({ page, preview }) => {
  await page.clock.setSystemTime(Date.now() - MS_PER_DAY);
  await generateImages(page, preview, ["violet nebula", "botanical gold leaves", "neon alley"]);
  await page.clock.setSystemTime(Date.now());
  await generateImages(page, preview, [
    "jellyfish",
    "sliced grapefruit",
    "watercolour cat",
    "ceramic vases",
    PERFUME_PROMPT,
    "a lighthouse at dusk",
  ]);
  await preview.pressButton("History");
  await preview.captureScreen("library-images");

  await preview.pressButton("Select");
  await page.getByRole("checkbox", { name: "ceramic vases" }).click();
  await page.getByRole("checkbox", { name: "sliced grapefruit" }).click();
  await preview.captureScreen("library-images-selected");
  await preview.pressButton("Cancel");

  await page.getByRole("searchbox").fill("zeppelin");
  await preview.captureScreen("library-no-results");
  await preview.pressButton("Clear search");

  await preview.pressButton(PERFUME_PROMPT);
  await expect(page.getByText("2 of 9")).toBeVisible();
  await preview.captureScreen("viewer");

  await page.mouse.move(290, 250);
  await page.mouse.down();
  await page.mouse.move(20, 250, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText("3 of 9")).toBeVisible();
  await preview.pressButton("More");
  await preview.captureScreen("viewer-menu");
});

test("library: prompts", async ({ page, preview }) => {
  await preview.openRoute("/");
  await savePreset(page, preview, {
    name: "Podcast cover",
    subject: "a city skyline over a glowing grid",
    style: "Synthwave",
    lighting: "Neon",
  });
  await savePreset(page, preview, {
    name: "Window cat",
    subject: "a cat on a windowsill",
    style: "Watercolor",
    lighting: "Golden hour",
  });
  await preview.openRoute("/library?segment=presets");
  await expect(page.getByText("Window cat")).toBeVisible();
  await preview.captureScreen("library-prompts");

  await preview.pressButton("More actions for Window cat");
  await preview.captureScreen("library-prompts-menu");
});

test("library: documents", async ({ page, preview }) => {
  await pickScans(preview, ["Transcript.pdf", `${LONG_BASE_NAME}.pdf`]);
  await preview.pressButton("Start");
  await expect(page.getByRole("button", { name: "Share all" })).toBeVisible();
  await exportNotes(page, preview, "Physics notes");
  await preview.openRoute("/library?segment=documents");
  await preview.captureScreen("library-documents");

  await preview.pressButton("More actions for Physics notes.pdf");
  await preview.captureScreen("library-documents-menu");
  await preview.pressButton("Rename");
  await page.getByRole("textbox", { name: "File name" }).fill("Physics 1/2");
  await preview.pressButton("Save name");
  await preview.captureScreen("library-documents-rename");
  await preview.pressButton("Close");

  await preview.pressButton("Select");
  await page.getByRole("checkbox", { name: "Physics notes.pdf" }).click();
  await preview.captureScreen("library-documents-selected");

  await page.evaluate(() => void indexedDB.deleteDatabase("sparkfold-files"));
  await preview.openRoute("/library?segment=documents");
  await preview.captureScreen("library-documents-missing");
});
