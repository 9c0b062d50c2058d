import { buf as computeCrc32 } from "crc-32";

import type { Size } from "../../../services/imageCodec";
import {
  type ByteSource,
  type Chunks,
  createDataView,
  decodeLatin1,
  encodeLatin1,
  readChunks,
  sliceSource,
  splitChunks,
} from "../bytes/byteSource";

export const PNG_SIGNATURE = "\x89PNG\r\n\x1a\n";
export const PNG_COLOR_TYPES = { gray: 0, rgb: 2, palette: 3, grayAlpha: 4, rgbAlpha: 6 };

/** The length and type fields. */
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;
const IHDR_BYTES = 13;
const MAX_IDAT_BYTES = 65_536;

export interface PngHeader {
  size: Size;
  bitDepth: number;
  colorType: number;
}

function* readPngChunks(source: ByteSource): Iterable<{ type: string; data: ByteSource }> {
  for (let offset = PNG_SIGNATURE.length; offset < source.sizeBytes;) {
    const header = source.readBytes(offset, CHUNK_HEADER_BYTES);
    const start = offset + CHUNK_HEADER_BYTES;
    const end = start + createDataView(header).getUint32(0);
    yield { type: decodeLatin1(header.subarray(4)), data: sliceSource(source, start, end) };
    offset = end + CRC_BYTES;
  }
}

export function readPngHeader(source: ByteSource): PngHeader {
  const view = createDataView(
    source.readBytes(PNG_SIGNATURE.length + CHUNK_HEADER_BYTES, IHDR_BYTES),
  );
  return {
    size: { width: view.getUint32(0), height: view.getUint32(4) },
    bitDepth: view.getUint8(8),
    colorType: view.getUint8(9),
  };
}

export function hasAlphaChannel({ colorType }: PngHeader): boolean {
  return colorType === PNG_COLOR_TYPES.grayAlpha || colorType === PNG_COLOR_TYPES.rgbAlpha;
}

export function hasTransparencyChunk(source: ByteSource): boolean {
  for (const { type } of readPngChunks(source)) {
    if (type === "tRNS") return true;
    if (type === "IDAT") break;
  }
  return false;
}

/** Returns the zlib data of the filtered rows. */
export function* readPngImageData(source: ByteSource): Chunks {
  for (const { type, data } of readPngChunks(source)) {
    if (type === "IDAT") yield* readChunks(data);
  }
}

function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(CHUNK_HEADER_BYTES + data.length + CRC_BYTES);
  const view = createDataView(chunk);
  view.setUint32(0, data.length);
  chunk.set(encodeLatin1(type), 4);
  chunk.set(data, CHUNK_HEADER_BYTES);
  view.setInt32(chunk.length - CRC_BYTES, computeCrc32(chunk.subarray(4, -CRC_BYTES)));
  return chunk;
}

/** `imageData` is the zlib data of the filtered rows. `palette` holds RGB triples. */
export function* createPng(
  header: PngHeader,
  palette: Uint8Array | null,
  imageData: Chunks,
): Chunks {
  const headerData = new Uint8Array(IHDR_BYTES);
  const view = createDataView(headerData);
  view.setUint32(0, header.size.width);
  view.setUint32(4, header.size.height);
  view.setUint8(8, header.bitDepth);
  view.setUint8(9, header.colorType);

  yield encodeLatin1(PNG_SIGNATURE);
  yield createPngChunk("IHDR", headerData);
  if (palette) yield createPngChunk("PLTE", palette);
  for (const data of splitChunks(imageData, MAX_IDAT_BYTES)) yield createPngChunk("IDAT", data);
  yield createPngChunk("IEND", new Uint8Array());
}
