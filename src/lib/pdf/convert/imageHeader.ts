import type { Size } from "../../../services/imageCodec";
import { type ByteSource, createDataView, decodeLatin1, readText } from "../bytes/byteSource";
import { findMaxBy } from "../collections";
import { getArea, transposeSize } from "../geometry";
import { JPEG_SIGNATURE, readExifData, readJpegHeader } from "../images/jpeg";
import { hasAlphaChannel, hasTransparencyChunk, PNG_SIGNATURE, readPngHeader } from "../images/png";

const EXIF_ORIENTATION_TAG = 0x0112;
const EXIF_ENTRY_BYTES = 12;
const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];
const HEIF_MAX_METADATA_BYTES = 262_144;
const HEIF_ALPHA_PATTERN = /auxid:1\0|auxiliary:alpha/;

export interface ImageHeader {
  /** After orientation. */
  size: Size;
  canBeTransparent: boolean;
}

function isTransposedByExif(exifData: Uint8Array): boolean {
  const view = createDataView(exifData);
  const isLittleEndian = decodeLatin1(exifData.subarray(0, 2)) === "II";
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * EXIF_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === EXIF_ORIENTATION_TAG) {
      return TRANSPOSING_ORIENTATIONS.includes(view.getUint16(entryOffset + 8, isLittleEndian));
    }
  }
  return false;
}

function describeJpeg(source: ByteSource): ImageHeader {
  const header = readJpegHeader(source);
  const exifData = readExifData(source, header);
  const isTransposed = exifData !== null && isTransposedByExif(exifData);
  return { size: isTransposed ? transposeSize(header.size) : header.size, canBeTransparent: false };
}

function describePng(source: ByteSource): ImageHeader {
  const header = readPngHeader(source);
  return {
    size: header.size,
    canBeTransparent: hasAlphaChannel(header) || hasTransparencyChunk(source),
  };
}

/** Tiles, thumbnails and gain maps each have an `ispe` box too; the primary image's is largest. */
function describeHeif(source: ByteSource): ImageHeader | null {
  const readBoxBytes = (offset: number) => createDataView(source.readBytes(offset, 4)).getUint32(0);
  const metaOffset = readBoxBytes(0);
  if (readText(source, metaOffset + 4, 4) !== "meta") return null;

  const metaBytes = Math.min(readBoxBytes(metaOffset), HEIF_MAX_METADATA_BYTES);
  const metaBox = source.readBytes(metaOffset, metaBytes);
  const text = decodeLatin1(metaBox);
  const view = createDataView(metaBox);
  const sizes = [...text.matchAll(/\x14ispe/g)].map(({ index }) => ({
    width: view.getUint32(index + 9),
    height: view.getUint32(index + 13),
  }));
  const size = findMaxBy(sizes, getArea);
  if (!size) return null;

  const isTransposed = /\x09irot[\x01\x03]/.test(text);
  return {
    size: isTransposed ? transposeSize(size) : size,
    canBeTransparent: HEIF_ALPHA_PATTERN.test(text),
  };
}

/** Identifies the format by signature, as Android names HEIC files ".jpeg". Null when unknown. */
export function readImageHeader(source: ByteSource): ImageHeader | null {
  const signature = readText(source, 0, PNG_SIGNATURE.length);
  if (signature.startsWith(JPEG_SIGNATURE)) return describeJpeg(source);
  if (signature === PNG_SIGNATURE) return describePng(source);
  return signature.endsWith("ftyp") ? describeHeif(source) : null;
}
