import { createNotePhoto, createScanPdf } from "../../tests/support/sampleFiles";
import { expect } from "./fixtures";

/** Each function fills the Library through the app's own screens. */
export async function generateImages(page, preview, prompts) {
  await preview.openRoute("/generator");
  for (const prompt of prompts) {
    await page.getByLabel("Prompt", { exact: true }).fill(prompt);
    await preview.pressButton("Generate");
    await expect(page.getByText(/^Creating 1 image/)).toBeVisible();
    await expect(page.getByLabel("Result 1 of 1")).toBeVisible();
  }
}

export async function savePreset(page, preview, { name, subject, style, lighting }) {
  await page.evaluate(() => localStorage.removeItem("app.promptDraft"));
  await preview.openRoute("/prompt-builder");
  await page.getByRole("textbox", { name: "Subject" }).fill(subject);
  for (const [picker, option] of [
    [/^Style/, style],
    [/^Lighting/, lighting],
  ]) {
    await preview.pressButton(picker);
    await page.getByRole("radio", { name: option }).click();
  }
  await preview.pressButton("Save preset");
  await page.getByRole("textbox", { name: /name/i }).fill(name);
  await page.keyboard.press("Enter");
  await expect(page.getByText(/saved/i)).toBeVisible();
}

export function createNotePhotos(count) {
  return Promise.all(
    Array.from({ length: count }, (_, pageIndex) => createNotePhoto({ pageIndex })),
  );
}

export async function exportNotes(page, preview, fileName) {
  await preview.openRoute("/images-to-pdf");
  await preview.pickFiles("Choose photos", await createNotePhotos(3));
  await preview.pressButton("PDF options");
  await page.getByRole("textbox", { name: "File name" }).fill(fileName);
  await preview.pressButton("Done");
  await preview.pressButton("Export PDF");
  await expect(page.getByText("Your PDF is ready")).toBeVisible();
}

export async function pickScans(preview, names) {
  await preview.openRoute("/compressor");
  const scan = await createScanPdf();
  await preview.pickFiles(
    "Choose PDFs",
    names.map((name) => ({ ...scan, name })),
  );
}
