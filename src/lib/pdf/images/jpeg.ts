import type { Size } from "../../../services/imageCodec";
import {
  type ByteSource,
  type Chunks,
  concatenateChunks,
  createDataView,
  readChunks,
  readText,
  sliceSource,
} from "../bytes/byteSource";

const MARKERS = {
  startOfImage: 0xffd8,
  startOfScan: 0xffda,
  exif: 0xffe1,
  iccProfile: 0xffe2,
  adobe: 0xffee,
  fill: 0xffff,
};
/** Baseline, extended and progressive: the frame types that both PDF and phones support. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const END_OF_IMAGE = "\xff\xd9";
/** The marker and the length field. */
const SEGMENT_HEADER_BYTES = 4;
const ICC_SEQUENCE_BYTES = 2;
const MAX_SEGMENT_COUNT = 2000;

export const JPEG_SIGNATURE = "\xff\xd8";

interface Segment {
  marker: number;
  start: number;
  end: number;
}

interface JpegHeader {
  size: Size;
  componentCount: number;
  /** Covers the whole file. The last one runs from the first scan to the end. */
  segments: Segment[];
}

function readSegments(source: ByteSource): Segment[] {
  if (readText(source, 0, 2) !== JPEG_SIGNATURE) throw new Error("JPEG signature is missing");
  const segments: Segment[] = [{ marker: MARKERS.startOfImage, start: 0, end: 2 }];

  for (let start = 2; segments.length < MAX_SEGMENT_COUNT;) {
    const view = createDataView(source.readBytes(start, SEGMENT_HEADER_BYTES));
    const marker = view.getUint16(0);
    if (marker >> 8 !== 0xff) throw new Error(`no JPEG marker at offset ${start}`);
    if (marker === MARKERS.startOfScan) {
      return [...segments, { marker, start, end: source.sizeBytes }];
    }
    const end = marker === MARKERS.fill ? start + 1 : start + 2 + view.getUint16(2);
    segments.push({ marker, start, end });
    start = end;
  }
  throw new Error(`JPEG has more than ${MAX_SEGMENT_COUNT} segments`);
}

export function readJpegHeader(source: ByteSource): JpegHeader {
  const segments = readSegments(source);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) throw new Error("JPEG has no baseline or progressive frame");

  const view = createDataView(source.readBytes(frame.start + SEGMENT_HEADER_BYTES, 6));
  return {
    size: { width: view.getUint16(3), height: view.getUint16(1) },
    componentCount: view.getUint8(5),
    segments,
  };
}

export function isJpegComplete(source: ByteSource): boolean {
  return source.sizeBytes > 2 && readText(source, source.sizeBytes - 2, 2) === END_OF_IMAGE;
}

/** Returns what follows `identifier` in each segment of type `marker` that starts with it. */
function readPayloads(source: ByteSource, header: JpegHeader, marker: number, identifier: string) {
  return header.segments
    .filter((segment) => segment.marker === marker)
    .map(({ start, end }) => sliceSource(source, start + SEGMENT_HEADER_BYTES, end))
    .filter((payload) => readText(payload, 0, identifier.length) === identifier)
    .map((payload) => payload.readBytes(identifier.length, payload.sizeBytes));
}

export function readExifData(source: ByteSource, header: JpegHeader): Uint8Array | null {
  return readPayloads(source, header, MARKERS.exif, "Exif\0\0")[0] ?? null;
}

export function readIccProfile(source: ByteSource, header: JpegHeader): Uint8Array | null {
  const parts = readPayloads(source, header, MARKERS.iccProfile, "ICC_PROFILE\0");
  if (parts.length === 0) return null;
  return concatenateChunks(parts.map((part) => part.subarray(ICC_SEQUENCE_BYTES)));
}

/** Omits EXIF, XMP, ICC and comments. JFIF and Adobe segments stay: they define the color model. */
export function listImageSegments(header: JpegHeader): Segment[] {
  return header.segments.filter(({ marker }) => marker < MARKERS.exif || marker === MARKERS.adobe);
}

export function* stripJpegMetadata(source: ByteSource, header: JpegHeader): Chunks {
  for (const { start, end } of listImageSegments(header)) {
    yield* readChunks(sliceSource(source, start, end));
  }
}
