import { decodeLatin1, limitChunks } from "../bytes/byteSource";
import { MAX_DECODED_STREAM_BYTES } from "../limits";
import { decodeStream } from "./filters";
import type { PdfValue } from "./pdfValue";

const OFFSET_ENTRY_PATTERN = /\b(\d{1,10})\s+(\d+)/g;

interface ObjectStream {
  /** The serialized values, by object number. */
  texts: Map<number, string>;
  decodedBytes: number;
}

/** Yields wherever the caller may pause. */
export function* readObjectStream(stream: PdfValue): Generator<void, ObjectStream> {
  let text = "";
  for (const chunk of limitChunks(decodeStream(stream), MAX_DECODED_STREAM_BYTES)) {
    text += decodeLatin1(chunk);
    yield;
  }

  const firstOffset = stream.get("First").asNumber() ?? 0;
  const objectCount = stream.get("N").asNumber();
  const entries = [];
  for (const match of text.slice(0, firstOffset).matchAll(OFFSET_ENTRY_PATTERN)) {
    if (entries.length === objectCount) break;
    entries.push({ objectNumber: Number(match[1]), start: firstOffset + Number(match[2]) });
    yield;
  }

  const texts = new Map<number, string>();
  entries.sort((a, b) => a.start - b.start);
  for (const [index, { objectNumber, start }] of entries.entries()) {
    texts.set(objectNumber, text.slice(start, entries[index + 1]?.start));
    yield;
  }
  return { texts, decodedBytes: text.length };
}
