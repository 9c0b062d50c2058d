import type { Size } from "../../../services/imageCodec";
import type { Chunks } from "../bytes/byteSource";
import { deflateChunks } from "../bytes/flate";
import { updateDictionary } from "../document/objects";
import type { EmbeddedImage } from "../embedded/embeddedImage";
import { readSampleRows } from "../embedded/samples";
import { describeNewPixels } from "../images/imageObject";
import { collectChunks } from "../task/files";
import type { PdfTask } from "../task/task";
import { moveBodyToDisk, type OutputStream } from "./outputStream";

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

/** Returns the rows of `source` reduced to `size`, each sample the mean of those that it covers. */
function* downsampleRows({ size: sourceSize, samples }: GrayRaster, size: Size): Chunks {
  const { width: sourceWidth, height: sourceHeight } = sourceSize;
  const columns = Array.from({ length: size.width }, (_, x) => ({
    left: Math.floor((x * sourceWidth) / size.width),
    right: Math.ceil(((x + 1) * sourceWidth) / size.width),
  }));

  for (let y = 0; y < size.height; y++) {
    const top = Math.floor((y * sourceHeight) / size.height);
    const bottom = Math.ceil(((y + 1) * sourceHeight) / size.height);
    const row = new Uint8Array(size.width);
    let x = 0;
    for (const { left, right } of columns) {
      let sum = 0;
      for (let offset = top * sourceWidth; offset < bottom * sourceWidth; offset += sourceWidth) {
        for (let index = offset + left; index < offset + right; index++) sum += samples[index] ?? 0;
      }
      row[x++] = sum / ((right - left) * (bottom - top)) + 0.5;
    }
    yield row;
  }
}

/** Returns a function that gives `mask` for an image of `size`. Sizes must not increase. */
export function createMaskResizer(task: PdfTask, mask: SoftMask) {
  let raster: GrayRaster | undefined;
  let resizedStream = mask.stream;

  return async (size: Size): Promise<OutputStream> => {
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
    const stream = { ...mask.stream, dictionary, bodyBytes: body.length, readBody: () => [body] };
    resizedStream = await moveBodyToDisk(task, stream);
    return resizedStream;
  };
}
