import { typedArrayFor } from "pdf-lib/cjs";

import type { FileReader } from "../../../services/fileSystem";

/** Random access to bytes that may stay on disk. */
export type ByteSource = Pick<FileReader, "sizeBytes" | "readBytes">;

/** Bytes that are produced on demand. Each chunk takes a few milliseconds at most. */
export type Chunks = Iterable<Uint8Array>;

const FILE_CHUNK_BYTES = 262_144;
const MAX_ARGUMENT_COUNT = 8192;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function sliceSource(source: ByteSource, start: number, end = source.sizeBytes): ByteSource {
  const sizeBytes = Math.max(0, Math.min(end, source.sizeBytes) - start);
  return {
    sizeBytes,
    readBytes: (offset, length) =>
      offset < sizeBytes
        ? source.readBytes(start + offset, Math.min(length, sizeBytes - offset))
        : new Uint8Array(),
  };
}

export function* readChunks(source: ByteSource, chunkBytes = FILE_CHUNK_BYTES): Chunks {
  for (let offset = 0; offset < source.sizeBytes; offset += chunkBytes) {
    yield source.readBytes(offset, chunkBytes);
  }
}

export function* splitChunks(chunks: Chunks, maxChunkBytes: number): Chunks {
  for (const chunk of chunks) yield* readChunks(createMemorySource(chunk), maxChunkBytes);
}

/** Throws as soon as `chunks` exceed `maxBytes` in total. */
export function* limitChunks(chunks: Chunks, maxBytes: number): Chunks {
  let totalBytes = 0;
  for (const chunk of chunks) {
    totalBytes += chunk.length;
    if (totalBytes > maxBytes) throw new Error(`decoded data exceeds maxBytes ${maxBytes}`);
    yield chunk;
  }
}

export function concatenateChunks(chunks: Chunks): Uint8Array {
  const parts = [...chunks];
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns one character per byte. The phone's TextDecoder supports only UTF-8. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = "";
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const codes = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, codes);
  }
  return text;
}

export const encodeLatin1: (text: string) => Uint8Array = typedArrayFor;

export function* encodeLatin1Chunks(text: string): Chunks {
  for (let index = 0; index < text.length; index += FILE_CHUNK_BYTES) {
    yield encodeLatin1(text.slice(index, index + FILE_CHUNK_BYTES));
  }
}

export function readText(source: ByteSource, offset: number, length: number): string {
  return decodeLatin1(source.readBytes(offset, length));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
