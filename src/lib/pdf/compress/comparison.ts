import { findMaxBy } from "../collections";
import { extractImage } from "../embedded/extractImage";
import { getArea } from "../geometry";
import { processImage } from "../images/decodedImages";
import { keepEncodedImage } from "../task/files";
import type { PdfTask } from "../task/task";
import type { CompressionResult } from "../types";
import type { ReducedImage } from "./reduceImages";

/** An A4 page at 300 dpi. */
const MAX_ORIGINAL_EDGE_PIXELS = 3508;

function findLargest(images: ReducedImage[]): ReducedImage | undefined {
  return findMaxBy(images, ({ reencoded }) => (reencoded ? getArea(reencoded.jpeg.size) : 0));
}

/** Exports both versions of the largest re-encoded image. Null when no image changed. */
export async function exportComparison(
  task: PdfTask,
  images: ReducedImage[],
): Promise<CompressionResult["comparison"]> {
  const changedImages = images.filter(({ reencoded }) => reencoded);
  // Without its mask, an image can look nothing like it does on the page.
  const opaqueImages = changedImages.filter(
    ({ candidate }) => !candidate.image.stream.get("SMask").isDefined,
  );
  const { candidate, reencoded } = findLargest(opaqueImages) ?? findLargest(changedImages) ?? {};
  if (!candidate || !reencoded) return null;

  const original = reencoded.cachedFile ?? (await extractImage(task, candidate.image));
  let beforeUri = original.uri;
  if (!candidate.image.isJpeg) {
    const pngUri = await processImage(task, original, MAX_ORIGINAL_EDGE_PIXELS, (image) =>
      image.encode({ format: "png" }),
    );
    beforeUri = await keepEncodedImage(task, pngUri, "png");
  }
  return {
    beforeUri: task.keepFile(beforeUri),
    beforeExtension: candidate.image.isJpeg ? "jpg" : "png",
    afterUri: await keepEncodedImage(task, reencoded.jpeg.uri, "jpg"),
  };
}
