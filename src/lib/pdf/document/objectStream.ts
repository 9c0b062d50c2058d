import { decodeLatin1 } from "../bytes/byteSource";
import { readDecodedBytes } from "./filters";
import type { PdfValue } from "./pdfValue";

export interface ObjectStream {
  /** The serialized values, by object number. */
  texts: Map<number, string>;
  decodedBytes: number;
}

export function readObjectStream(stream: PdfValue): ObjectStream {
  const text = decodeLatin1(readDecodedBytes(stream));
  const firstOffset = stream.get("First").asNumber() ?? 0;
  const entries = [...text.slice(0, firstOffset).matchAll(/\b(\d{1,10})\s+(\d+)/g)]
    .slice(0, stream.get("N").asNumber())
    .map((match) => ({ objectNumber: Number(match[1]), start: firstOffset + Number(match[2]) }))
    .sort((a, b) => a.start - b.start);

  const texts = new Map<number, string>();
  entries.forEach(({ objectNumber, start }, index) => {
    texts.set(objectNumber, text.slice(start, entries[index + 1]?.start));
  });
  return { texts, decodedBytes: text.length };
}
