import type { DecodedImage, EncodeOptions, Size } from "../../../services/imageCodec";
import { getLongEdge, limitLongEdge } from "../geometry";
import type { PdfTask } from "../task/task";

/** A file that the codec can decode. Its URI is never reused for other contents. */
export interface ImageFile {
  uri: string;
  size: Size;
  isUpsideDown?: boolean;
}

/** Decoded pixels that are replaced in place, so that only the latest version holds memory. */
interface WorkingImage {
  reduceTo(maxEdgePixels: number): Promise<void>;
  /** Returns the URI of a file that is deleted when the task ends. */
  encode(options: EncodeOptions): Promise<string>;
}

/** Decodes `file` within `maxEdgePixels`, and releases the pixels when `action` settles. */
export async function processImage<Result>(
  task: PdfTask,
  file: ImageFile,
  maxEdgePixels: number,
  action: (image: WorkingImage) => Promise<Result>,
): Promise<Result> {
  await task.yieldIfDue();
  // Decoding without a bound bypasses the codec's cache.
  const bound = maxEdgePixels < getLongEdge(file.size) ? maxEdgePixels : undefined;
  let pixels = await task.imageCodec.decodeImage(file.uri, bound);
  const decodedSize = { width: pixels.width, height: pixels.height };

  function replacePixels(nextPixels: DecodedImage) {
    pixels.release();
    pixels = nextPixels;
  }

  const image: WorkingImage = {
    async reduceTo(edgePixels) {
      // Android aliases when one resize reduces by more than 2x.
      while (getLongEdge(pixels) > edgePixels) {
        const nextEdge = Math.max(edgePixels, Math.ceil(getLongEdge(pixels) / 2));
        replacePixels(await pixels.resize(limitLongEdge(decodedSize, nextEdge)));
      }
    },
    async encode(options) {
      await task.yieldIfDue();
      const { uri } = await pixels.encode(options);
      task.trackFile(uri);
      return uri;
    },
  };

  try {
    await image.reduceTo(maxEdgePixels);
    if (file.isUpsideDown) replacePixels(await pixels.rotate(180));
    return await action(image);
  } finally {
    pixels.release();
  }
}
