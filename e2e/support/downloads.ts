import fs from "node:fs/promises";

import { PDFDocument } from "pdf-lib/cjs";

/** Presses Share, which the preview answers with a download, and reads the PDF back. */
export async function sharePdf(page, preview) {
  const downloadPromise = page.waitForEvent("download");
  await preview.pressButton("Share");
  const download = await downloadPromise;
  const bytes = await fs.readFile(await download.path());
  const pageCount = (await PDFDocument.load(bytes)).getPageCount();
  return { fileName: download.suggestedFilename(), sizeBytes: bytes.length, pageCount };
}
