import { sumBy } from "../collections";
import { getArea } from "../geometry";
import type { SearchImage } from "./searchImage";
import type { Step } from "./steps";

const SAMPLE_COUNT = 4;
/** A detailed photo at quality 0.8. */
const TYPICAL_BYTES_PER_PIXEL = 0.15;

interface Prediction {
  /** The exact total of the images that are measured at the step. */
  measuredBytes: number;
  /** The estimated total of the others. */
  estimatedBytes: number;
}

/** Returns a rough size at a step of high quality, without encoding anything. */
export function guessBytes(images: SearchImage[], step: Step): number {
  return sumBy(images, (image) =>
    Math.min(image.maxBytes, image.getPixelCount(step) * TYPICAL_BYTES_PER_PIXEL),
  );
}

/** Returns images at even intervals of the source bytes, so that large ones are more likely. */
export function selectSamples<Image extends SearchImage>(images: Image[]): Image[] {
  const sortedImages = [...images].sort((a, b) => b.source.sourceBytes - a.source.sourceBytes);
  const intervalBytes = sumBy(images, (image) => image.source.sourceBytes) / SAMPLE_COUNT;
  const samples: Image[] = [];
  let cumulativeBytes = 0;

  for (const image of sortedImages) {
    cumulativeBytes += image.source.sourceBytes;
    if (cumulativeBytes > (samples.length + 0.5) * intervalBytes) samples.push(image);
  }
  return samples;
}

/** Returns a value that is proportional, across images, to the encoded bytes per pixel. */
function getComplexity(image: SearchImage, completeStep: Step | undefined): number {
  if (completeStep) {
    return (image.getEncoding(completeStep)?.sizeBytes ?? 0) / image.getPixelCount(completeStep);
  }
  // The source's bytes per pixel also reflect its format and quality, so they count only in part.
  return Math.sqrt(image.source.sourceBytes / getArea(image.source.size));
}

/**
 * Extrapolates from the images that are encoded at `step` to the others. `completeStep`, at which
 * every image is measured, makes the estimate far more accurate.
 */
export function predictBytes(images: SearchImage[], step: Step, completeStep?: Step): Prediction {
  const getWeight = (image: SearchImage) =>
    image.getPixelCount(step) * getComplexity(image, completeStep);
  const encodedImages = images.filter((image) => image.getEncoding(step));
  const encodedBytes = sumBy(encodedImages, (image) => image.getEncoding(step)?.sizeBytes ?? 0);
  const encodedWeight = sumBy(encodedImages, getWeight);
  const bytesPerWeight = encodedWeight > 0 ? encodedBytes / encodedWeight : 0;

  const prediction = { measuredBytes: 0, estimatedBytes: 0 };
  for (const image of images) {
    if (image.isMeasured(step)) prediction.measuredBytes += image.getOutputBytes(step);
    else prediction.estimatedBytes += Math.min(image.maxBytes, getWeight(image) * bytesPerWeight);
  }
  return prediction;
}
