import type { PDFDict } from "pdf-lib/cjs";

import { type ByteSource, limitChunks, readText } from "../bytes/byteSource";
import { splitRows } from "../bytes/rows";
import { MAX_DECODED_STREAM_BYTES, MAX_OBJECT_COUNT } from "../limits";
import type { PdfTask } from "../task/task";
import { ENTRY_TYPES, type ObjectLocation } from "./crossReferenceFormat";
import { decodeStream } from "./filters";
import { readIndirectObject, readTrailerDictionary, sliceStreamBody } from "./indirectObject";
import { parseDictionary } from "./objectParser";
import { FileStream, PdfValue } from "./pdfValue";
import { getMatchEnd, matchFrom } from "./syntax";

const FOOTER_WINDOW_BYTES = 4096;
const TABLE_WINDOW_BYTES = 16_384;
const KEYWORD_WINDOW_BYTES = 32;
const MAX_STREAM_ROW_BYTES = 24;
const START_OFFSET_PATTERN = /^startxref\s+(\d+)/;
const TABLE_KEYWORD_PATTERN = /^\s*xref/;
/** An entry, or without its type a subsection header. The lookahead rejects a cut-off line. */
const TABLE_LINE_PATTERN = /\s*(\d+) +\d+(?: +([nf])|(?=\s+[\dt]))/y;
const TRAILER_KEYWORD_PATTERN = /\s*trailer/y;

/** By object number. Null marks a deleted object. */
export type ObjectLocations = Map<number, ObjectLocation | null>;

export interface CrossReference {
  locations: ObjectLocations;
  /** Newest first. */
  trailers: PDFDict[];
}

interface Section {
  locations: ObjectLocations;
  trailer: PDFDict;
}

export function setLocation(
  locations: ObjectLocations,
  objectNumber: number,
  location: ObjectLocation | null,
): void {
  locations.set(objectNumber, location);
  if (locations.size > MAX_OBJECT_COUNT) {
    throw new Error(`object count exceeds MAX_OBJECT_COUNT ${MAX_OBJECT_COUNT}`);
  }
}

async function readTable(task: PdfTask, source: ByteSource, start: number): Promise<Section> {
  const locations: ObjectLocations = new Map();
  let objectNumber = 0;

  for (let windowOffset = start; ;) {
    await task.yieldIfDue();
    const text = readText(source, windowOffset, TABLE_WINDOW_BYTES);
    let index = 0;
    for (let line; (line = matchFrom(TABLE_LINE_PATTERN, text, index)); index = getMatchEnd(line)) {
      const firstField = Number(line[1]);
      if (line[2] === undefined) {
        objectNumber = firstField;
      } else {
        // macOS marks unused numbers as in use at offset 0.
        const isInUse = line[2] === "n" && firstField > 0;
        setLocation(locations, objectNumber, isInUse ? { type: "file", offset: firstField } : null);
        objectNumber += 1;
      }
    }

    const keyword = matchFrom(TRAILER_KEYWORD_PATTERN, text, index);
    if (keyword) {
      return {
        locations,
        trailer: readTrailerDictionary(source, windowOffset + getMatchEnd(keyword)),
      };
    }
    if (index === 0) throw new Error(`invalid cross-reference entry at offset ${windowOffset}`);
    windowOffset += index;
  }
}

function readBigEndian(bytes: Uint8Array, start: number, end: number): number {
  let value = 0;
  for (let index = start; index < end; index++) value = value * 256 + (bytes[index] ?? 0);
  return value;
}

function parseStreamRow(
  row: Uint8Array,
  typeWidth: number,
  offsetWidth: number,
): ObjectLocation | null {
  const type = typeWidth === 0 ? ENTRY_TYPES.file : readBigEndian(row, 0, typeWidth);
  const offset = readBigEndian(row, typeWidth, typeWidth + offsetWidth);
  if (type === ENTRY_TYPES.file && offset > 0) return { type: "file", offset };
  if (type !== ENTRY_TYPES.packed) return null;
  const index = readBigEndian(row, typeWidth + offsetWidth, row.length);
  return { type: "packed", streamNumber: offset, index };
}

/** `ranges` holds pairs of a first object number and a count. */
function* listObjectNumbers(ranges: number[]): Generator<number> {
  for (let pairIndex = 0; pairIndex < ranges.length; pairIndex += 2) {
    const [firstNumber = 0, count = 0] = ranges.slice(pairIndex, pairIndex + 2);
    for (let index = 0; index < count; index++) yield firstNumber + index;
  }
}

async function readStream(task: PdfTask, source: ByteSource, offset: number): Promise<Section> {
  const { objectNumber, text, endOffset } = readIndirectObject(source, offset);
  const trailer = parseDictionary(text);
  const body = sliceStreamBody(source, endOffset, new PdfValue(trailer).get("Length").asNumber());
  if (!body) throw new Error(`no cross-reference stream at offset ${offset}`);

  const stream = new PdfValue(new FileStream(objectNumber, trailer, body));
  const [typeWidth = 0, offsetWidth = 0, indexWidth = 0] = stream.get("W").listNumbers();
  const ranges = stream.get("Index").isDefined
    ? stream.get("Index").listNumbers()
    : [0, ...stream.get("Size").listNumbers()];
  const rowBytes = typeWidth + offsetWidth + indexWidth;
  if (rowBytes > MAX_STREAM_ROW_BYTES) throw new Error(`rowBytes ${rowBytes} is too large`);

  const locations: ObjectLocations = new Map();
  const objectNumbers = listObjectNumbers(ranges);
  for (const row of splitRows(
    limitChunks(decodeStream(stream), MAX_DECODED_STREAM_BYTES),
    rowBytes,
  )) {
    const next = objectNumbers.next();
    if (next.done) break;
    setLocation(locations, next.value, parseStreamRow(row, typeWidth, offsetWidth));
    await task.yieldIfDue();
  }
  if (!objectNumbers.next().done) throw new Error(`cross-reference at offset ${offset} lacks rows`);
  return { locations, trailer };
}

async function readSection(task: PdfTask, source: ByteSource, offset: number): Promise<Section> {
  const keyword = TABLE_KEYWORD_PATTERN.exec(readText(source, offset, KEYWORD_WINDOW_BYTES));
  if (!keyword) return readStream(task, source, offset);

  const section = await readTable(task, source, offset + keyword[0].length);
  // A hybrid file marks packed objects as deleted in its table, and lists them in a stream.
  const streamOffset = new PdfValue(section.trailer).get("XRefStm").asNumber();
  if (streamOffset) {
    for (const [number, location] of (await readStream(task, source, streamOffset)).locations) {
      if (!section.locations.get(number)) setLocation(section.locations, number, location);
    }
  }
  return section;
}

/** Reads the chain of cross-reference sections, where the newest entry of each object wins. */
export async function readCrossReference(
  task: PdfTask,
  source: ByteSource,
): Promise<CrossReference> {
  const footerOffset = Math.max(0, source.sizeBytes - FOOTER_WINDOW_BYTES);
  const footer = readText(source, footerOffset, FOOTER_WINDOW_BYTES);
  const start = START_OFFSET_PATTERN.exec(footer.slice(footer.lastIndexOf("startxref")));
  if (!start) throw new Error("startxref is missing");

  const locations: ObjectLocations = new Map();
  const trailersByOffset = new Map<number, PDFDict>();
  let offset: number | undefined = Number(start[1]);
  while (offset && !trailersByOffset.has(offset)) {
    const section: Section = await readSection(task, source, offset);
    for (const [objectNumber, location] of section.locations) {
      if (!locations.has(objectNumber)) setLocation(locations, objectNumber, location);
    }
    trailersByOffset.set(offset, section.trailer);
    offset = new PdfValue(section.trailer).get("Prev").asNumber();
  }
  return { locations, trailers: [...trailersByOffset.values()] };
}
