import { findMaxBy } from "../collections";
import { openPdf } from "../document/openPdf";
import { getRectangleSize, type Page } from "../document/pages";
import { hasSignature } from "../document/signatures";
import { canEncodeAsJpeg, describeImage } from "../embedded/embeddedImage";
import { extractImage, hasPngImageData } from "../embedded/extractImage";
import { createPageImageFinder } from "../embedded/pageImageFinder";
import { getArea } from "../geometry";
import { encodeJpegs, THUMBNAIL_SETTINGS } from "../images/encodeJpeg";
import { keepEncodedImage } from "../task/files";
import { type PdfTask, runTask, tryOrNull } from "../task/task";
import type { PdfContext, PdfInspection, PdfServices } from "../types";

const THUMBNAIL_PAGE_COUNT = 3;
/** A logo or an icon does not represent its page. */
const MIN_PAGE_SHARE = 0.1;
/** Inflating more than this in JavaScript would delay the file's row. */
const MAX_INFLATED_PIXELS = 1_500_000;

/** Returns a thumbnail of the largest opaque image on `page`. */
async function createThumbnail(task: PdfTask, page: Page): Promise<string | null> {
  const minArea = getArea(getRectangleSize(page.mediaBox)) * MIN_PAGE_SHARE;
  const drawnImages = (await createPageImageFinder(task)(page))
    .filter(({ drawnSize }) => getArea(drawnSize) >= minArea)
    .filter(({ stream }) => !stream.get("SMask").isDefined && !stream.get("Mask").isDefined);
  const largest = findMaxBy(drawnImages, ({ drawnSize }) => getArea(drawnSize));
  if (!largest) return null;

  const image = describeImage(largest.stream);
  const isQuick =
    image.isJpeg || hasPngImageData(image) || getArea(image.size) <= MAX_INFLATED_PIXELS;
  if (!isQuick || !canEncodeAsJpeg(image)) return null;

  const [thumbnail] = await encodeJpegs(task, await extractImage(task, image), [
    THUMBNAIL_SETTINGS,
  ]);
  return thumbnail ? keepEncodedImage(task, thumbnail.uri, "jpg") : null;
}

/** Rejects with the code "encrypted", "too_large", "invalid_pdf" or "missing_file". */
export function inspectPdf(
  services: PdfServices,
  context: PdfContext,
  uri: string,
): Promise<PdfInspection> {
  return runTask(services, context, (task) =>
    openPdf(task, uri, async ({ reader, pages }) => {
      const isSigned = await hasSignature(task, reader);
      let thumbnailUri: string | null = null;
      for (const page of pages.slice(0, THUMBNAIL_PAGE_COUNT)) {
        thumbnailUri ??= await tryOrNull(task, () => createThumbnail(task, page));
      }
      return { pageCount: pages.length, isSigned, thumbnailUri };
    }),
  );
}
