import type { Chunks } from "../bytes/byteSource";
import { splitRows, takeRows } from "../bytes/rows";
import { decodeStream } from "../document/filters";
import { MAX_RASTER_BYTES } from "../limits";
import type { EmbeddedImage } from "./embeddedImage";

function unpackSamples(row: Uint8Array, sampleCount: number, bitDepth: number): Uint8Array {
  const samples = new Uint8Array(sampleCount);
  const keptBitCount = Math.min(bitDepth, 8);
  const bitMask = 2 ** keptBitCount - 1;
  for (let index = 0; index < sampleCount; index++) {
    const bitOffset = index * bitDepth;
    samples[index] = ((row[bitOffset >> 3] ?? 0) >> (8 - keptBitCount - (bitOffset % 8))) & bitMask;
  }
  return samples;
}

/** Returns the rows of a lossless image at one byte per sample, the high byte of 16 bits. */
export function* readSampleRows(image: EmbeddedImage): Chunks {
  const { size, bitDepth } = image;
  const sampleCount = size.width * image.componentCount;
  const rowBytes = Math.ceil((sampleCount * bitDepth) / 8);
  if (rowBytes * size.height > MAX_RASTER_BYTES) {
    throw new Error(`image exceeds MAX_RASTER_BYTES ${MAX_RASTER_BYTES}`);
  }

  const rows = splitRows(decodeStream(image.stream, image.losslessFilters), rowBytes);
  for (const row of takeRows(rows, size.height)) {
    yield bitDepth === 8 ? row : unpackSamples(row, sampleCount, bitDepth);
  }
}
