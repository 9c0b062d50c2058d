import { type Chunks, createMemorySource } from "../bytes/byteSource";
import { decodeStream, readPngPredictor } from "../document/filters";
import { writeBmpFile } from "../images/bmp";
import type { ImageFile } from "../images/decodedImages";
import { readJpegHeader, stripJpegMetadata } from "../images/jpeg";
import { createPng, PNG_COLOR_TYPES } from "../images/png";
import { collectChunks, writeTemporaryFile } from "../task/files";
import type { PdfTask } from "../task/task";
import { createPalette } from "./colorSpace";
import type { EmbeddedImage } from "./embeddedImage";
import { readSampleRows } from "./samples";

/** PDF viewers ignore a JPEG's EXIF orientation and ICC profile, but the codec applies them. */
async function readJpegFile(task: PdfTask, image: EmbeddedImage): Promise<Chunks> {
  const { stream, losslessFilters, size } = image;
  const body = stream.asStream()?.body;
  const source =
    body && losslessFilters.length === 0
      ? body
      : createMemorySource(await collectChunks(task, decodeStream(stream, losslessFilters)));

  const header = readJpegHeader(source);
  const isSizeEqual = header.size.width === size.width && header.size.height === size.height;
  if (!isSizeEqual || header.componentCount !== image.componentCount) {
    throw new Error("the JPEG header contradicts the image dictionary");
  }
  return stripJpegMetadata(source, header);
}

/** Flate data with a PNG predictor over whole rows is exactly what a PNG file holds. */
export function hasPngImageData(image: EmbeddedImage): boolean {
  const filter = image.losslessFilters.at(-1);
  const predictor = filter?.name === "FlateDecode" ? readPngPredictor(filter) : null;
  return (
    predictor?.columnCount === image.size.width &&
    predictor.componentCount === image.componentCount &&
    predictor.bitDepth === image.bitDepth &&
    (image.componentCount === 1 || image.bitDepth >= 8)
  );
}

function wrapAsPng(image: EmbeddedImage): Chunks {
  const { size, bitDepth } = image;
  const palette = image.colorSpace.palette?.subarray(0, 2 ** bitDepth * 3) ?? null;
  const directType = image.componentCount === 1 ? PNG_COLOR_TYPES.gray : PNG_COLOR_TYPES.rgb;
  const colorType = palette ? PNG_COLOR_TYPES.palette : directType;
  const imageData = decodeStream(image.stream, image.losslessFilters.slice(0, -1));
  return createPng({ size, bitDepth, colorType }, palette, imageData);
}

/** BMP has no gray format, so gray samples index a ramp. */
function getBmpPalette({ colorSpace, componentCount, bitDepth }: EmbeddedImage) {
  if (colorSpace.palette || componentCount > 1) return colorSpace.palette;
  const maxSample = 2 ** Math.min(bitDepth, 8) - 1;
  return createPalette((sample) => Math.min(255, (sample * 255) / maxSample));
}

/** Writes `image` to a temporary file that the codec decodes to the same sample values. */
export async function extractImage(task: PdfTask, image: EmbeddedImage): Promise<ImageFile> {
  const { size } = image;
  if (image.isJpeg) {
    return { uri: await writeTemporaryFile(task, "jpg", await readJpegFile(task, image)), size };
  }
  if (hasPngImageData(image)) {
    return { uri: await writeTemporaryFile(task, "png", wrapAsPng(image)), size };
  }
  return writeBmpFile(task, { size, palette: getBmpPalette(image), rows: readSampleRows(image) });
}
