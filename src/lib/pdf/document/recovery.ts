import type { PDFDict } from "pdf-lib/cjs";

import { type ByteSource, readText } from "../bytes/byteSource";
import type { PdfTask } from "../task/task";
import { type CrossReference, type ObjectLocations, setLocation } from "./crossReference";
import { readIndirectObject, readTrailerDictionary, sliceStreamBody } from "./indirectObject";
import { parseDictionary } from "./objectParser";
import { PdfReader } from "./pdfReader";
import { PdfValue } from "./pdfValue";

const MIN_WINDOW_BYTES = 256;
const MAX_WINDOW_BYTES = 65_536;
/** Longer than any match, so that none is lost between two windows. */
const WINDOW_OVERLAP_BYTES = 64;
const OBJECT_OR_TRAILER_PATTERN = /\d{1,10}\s{1,4}\d{1,5}\s{0,4}obj|trailer(?=\s{0,8}<<)/;
const STREAM_KEYWORD_PATTERN = /(?:\r\n|\r|\n)?endstream|>>\s{0,8}stream/;

/** Returns the first match of `pattern` at or after `start`, or null. */
async function searchSource(task: PdfTask, source: ByteSource, start: number, pattern: RegExp) {
  let windowBytes = MIN_WINDOW_BYTES;
  for (let offset = start; offset < source.sizeBytes;) {
    await task.yieldIfDue();
    const match = pattern.exec(readText(source, offset, windowBytes));
    if (match) return { offset: offset + match.index, text: match[0] };
    offset += windowBytes - WINDOW_OVERLAP_BYTES;
    windowBytes = Math.min(windowBytes * 2, MAX_WINDOW_BYTES);
  }
  return null;
}

/**
 * Trusts a direct Length that leads to endstream, and otherwise searches for that keyword. An
 * uncompressed PDF attachment has streams of its own, so the search counts their nesting.
 */
async function measureBody(
  task: PdfTask,
  source: ByteSource,
  offset: number,
  dictionary: PdfValue,
) {
  const body = sliceStreamBody(source, offset, dictionary.get("Length").asNumber());
  if (body) return body.sizeBytes;

  for (let depth = 1, nextOffset = offset; ;) {
    const keyword = await searchSource(task, source, nextOffset, STREAM_KEYWORD_PATTERN);
    if (!keyword) throw new Error(`stream at offset ${offset} is truncated`);
    depth += keyword.text.endsWith("endstream") ? -1 : 1;
    if (depth === 0) return keyword.offset - offset;
    nextOffset = keyword.offset + keyword.text.length;
  }
}

/** Adds the objects inside object streams, unless the file redefines them later. */
async function addPackedObjects(
  task: PdfTask,
  reader: PdfReader,
  locations: ObjectLocations,
  objectStreams: { streamNumber: number; offset: number }[],
): Promise<void> {
  for (const { streamNumber, offset } of objectStreams) {
    const objectNumbers = await reader.preloadObjectStream(task, streamNumber);
    objectNumbers.forEach((objectNumber, index) => {
      const location = locations.get(objectNumber);
      if (location?.type === "file" && location.offset >= offset) return;
      setLocation(locations, objectNumber, { type: "packed", streamNumber, index });
    });
  }
}

/**
 * Rebuilds the cross-reference by scanning the file, where the last definition of an object wins.
 * It rejects a file that ends inside an object, because part of the document is then lost.
 */
export async function recoverCrossReference(
  task: PdfTask,
  source: ByteSource,
): Promise<CrossReference> {
  const locations: ObjectLocations = new Map();
  const trailers: PDFDict[] = [];
  const objectStreams = [];

  let nextOffset = 0;
  for (;;) {
    const match = await searchSource(task, source, nextOffset, OBJECT_OR_TRAILER_PATTERN);
    if (!match) break;
    const { offset } = match;
    if (match.text === "trailer") {
      nextOffset = offset + match.text.length;
      trailers.unshift(readTrailerDictionary(source, nextOffset));
      continue;
    }

    const { objectNumber, text, isStream, endOffset } = readIndirectObject(source, offset);
    let recoveredBodyBytes = 0;
    if (isStream) {
      const dictionary = parseDictionary(text);
      const stream = new PdfValue(dictionary);
      recoveredBodyBytes = await measureBody(task, source, endOffset, stream);
      const type = stream.get("Type").asName();
      if (type === "XRef") trailers.unshift(dictionary);
      if (type === "ObjStm") objectStreams.push({ streamNumber: objectNumber, offset });
    }
    setLocation(locations, objectNumber, { type: "file", offset, recoveredBodyBytes });
    nextOffset = endOffset + recoveredBodyBytes;
  }

  const reader = new PdfReader(source, { locations, trailers });
  if (!reader.isEncrypted) await addPackedObjects(task, reader, locations, objectStreams);
  return { locations, trailers };
}
