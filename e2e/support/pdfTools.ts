export const LONG_BASE_NAME =
  "Application for the summer research programme, with transcripts and letters (v2)";

/** Lets `decodeCount` more image decodes run, then holds the rest until the result is called. */
export async function pauseDecoding(page, decodeCount = 0) {
  await page.evaluate((remainingCount) => {
    const decodeImage = window.createImageBitmap.bind(window);
    const resumed = new Promise((resolve) => (window.resumeDecoding = resolve));
    window.createImageBitmap = async (...parameters) => {
      if (parameters[0] instanceof Blob && remainingCount-- <= 0) await resumed;
      return decodeImage(...parameters);
    };
  }, decodeCount);
  return () => page.evaluate(() => window.resumeDecoding());
}
