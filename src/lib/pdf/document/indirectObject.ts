import type { PDFDict } from "pdf-lib/cjs";

import { type ByteSource, readText, sliceSource } from "../bytes/byteSource";
import { MAX_OBJECT_BYTES } from "../limits";
import { parseDictionary } from "./objectParser";
import { getMatchEnd, matchFrom, scanValue } from "./syntax";

const FIRST_WINDOW_BYTES = 256;
const WINDOW_GROWTH = 4;
const KEYWORD_WINDOW_BYTES = 32;
const MAX_TRAILER_BYTES = 16_384;
const OBJECT_HEADER_PATTERN = /\s*(\d+)\s+\d+\s*obj/y;
const STREAM_KEYWORD_PATTERN = /^stream(?: *(?:\r\n|\r|\n))?/;
const STREAM_END_PATTERN = /^[\s\0]*endstream/;

interface IndirectObject {
  objectNumber: number;
  /** The serialized value. For a stream, its dictionary. */
  text: string;
  isStream: boolean;
  /** The offset after `text`. For a stream, the offset of its body. */
  endOffset: number;
}

/** Reads the object whose header is at `offset`, through windows that grow until it fits. */
export function readIndirectObject(source: ByteSource, offset: number): IndirectObject {
  for (let windowBytes = FIRST_WINDOW_BYTES; ; windowBytes *= WINDOW_GROWTH) {
    const windowText = readText(source, offset, Math.min(windowBytes, MAX_OBJECT_BYTES));
    const header = matchFrom(OBJECT_HEADER_PATTERN, windowText, 0);
    if (!header) throw new Error(`no object header at offset ${offset}`);

    const value = scanValue(windowText, getMatchEnd(header));
    if (value) {
      const { text, isStream } = value;
      const endOffset = isStream
        ? skipStreamKeyword(source, offset + value.end)
        : offset + value.end;
      return { objectNumber: Number(header[1]), text, isStream, endOffset };
    }
    if (windowText.length < windowBytes) throw new Error(`object at offset ${offset} does not end`);
  }
}

function skipStreamKeyword(source: ByteSource, offset: number): number {
  const keyword = STREAM_KEYWORD_PATTERN.exec(readText(source, offset, KEYWORD_WINDOW_BYTES));
  return offset + (keyword?.[0].length ?? 0);
}

/** Returns null unless the keyword endstream follows `length` bytes after `offset`. */
export function sliceStreamBody(source: ByteSource, offset: number, length: number | undefined) {
  if (length === undefined || !Number.isSafeInteger(length) || length < 0) return null;
  const isValid = STREAM_END_PATTERN.test(readText(source, offset + length, KEYWORD_WINDOW_BYTES));
  return isValid ? sliceSource(source, offset, offset + length) : null;
}

/** `offset` is the position after the keyword trailer. */
export function readTrailerDictionary(source: ByteSource, offset: number): PDFDict {
  return parseDictionary(readText(source, offset, MAX_TRAILER_BYTES));
}
