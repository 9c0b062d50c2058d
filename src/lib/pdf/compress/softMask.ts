import type { Size } from "../../../services/imageCodec";
import type { Chunks } from "../bytes/byteSource";
import { deflateChunks } from "../bytes/flate";
import { updateDictionary } from "../document/objects";
import {
  createMemoryStream,
  moveStreamToDisk,
  type StreamContents,
} from "../document/streamContents";
import type { EmbeddedImage } from "../embedded/embeddedImage";
import { readSampleRows } from "../embedded/samples";
import { describeNewPixels } from "../images/imageObject";
import { collectChunks } from "../task/files";
import type { PdfTask } from "../task/task";
import type { OutputStream } from "./outputStream";

/** A soft mask that is resized with its image. It stays lossless: the codec cannot write gray. */
export interface SoftMask {
  stream: OutputStream;
  image: EmbeddedImage;
  /** A Matte entry requires the mask to have the dimensions of its image. */
  hasMatte: boolean;
  /** The original of a shared mask is always written, for the other images. */
  isShared: boolean;
}

interface GrayRaster {
  size: Size;
  samples: Uint8Array;
}

/** Returns the rows of a raster reduced to `size`, each sample the mean of those that it covers. */
function* downsampleRows(
  { size: sourceSize, samples }: GrayRaster,
  { width, height }: Size,
): Chunks {
  const stride = sourceSize.width;
  const columnStarts = new Int32Array(width).map((_, x) => (x * stride) / width);
  const columnEnds = new Int32Array(width).map((_, x) => Math.ceil(((x + 1) * stride) / width));

  for (let y = 0; y < height; y++) {
    const top = Math.floor((y * sourceSize.height) / height);
    const rowCount = Math.ceil(((y + 1) * sourceSize.height) / height) - top;
    const columnSums = new Int32Array(samples.subarray(top * stride, (top + 1) * stride));
    for (let offset = (top + 1) * stride; offset < (top + rowCount) * stride; offset += stride) {
      for (let x = 0; x < stride; x++) {
        columnSums[x] = (columnSums[x] ?? 0) + (samples[offset + x] ?? 0);
      }
    }

    const row = new Uint8ClampedArray(width);
    for (let x = 0; x < width; x++) {
      const start = columnStarts[x] ?? 0;
      const end = columnEnds[x] ?? 0;
      let sum = 0;
      for (let column = start; column < end; column++) sum += columnSums[column] ?? 0;
      row[x] = sum / ((end - start) * rowCount);
    }
    yield new Uint8Array(row.buffer);
  }
}

/** Returns a function that gives `mask` for an image of `size`. Sizes must not increase. */
export function createMaskResizer(task: PdfTask, mask: SoftMask) {
  let raster: GrayRaster | undefined;
  let resizedStream: StreamContents = mask.stream;

  return async (size: Size): Promise<StreamContents> => {
    const { width, height } = raster?.size ?? mask.image.size;
    if (size.width >= width && size.height >= height) return resizedStream;

    raster ??= {
      size: mask.image.size,
      samples: await collectChunks(task, readSampleRows(mask.image)),
    };
    raster = { size, samples: await collectChunks(task, downsampleRows(raster, size)) };
    const body = await collectChunks(task, deflateChunks([raster.samples]));
    if (!mask.hasMatte && body.length >= resizedStream.bodyBytes) return resizedStream;

    const dictionary = updateDictionary(mask.stream.dictionary, {
      ...describeNewPixels(size),
      Filter: "FlateDecode",
    });
    resizedStream = await moveStreamToDisk(task, createMemoryStream(dictionary, body));
    return resizedStream;
  };
}
