import { Deflate, Inflate } from "pako";

import { type Chunks, splitChunks } from "./byteSource";

const ZLIB_HEADER_BYTES = 2;
/** Deflate expands by up to 1,032 times, so one input slice yields at most 528 KB. */
const INFLATE_INPUT_BYTES = 512;
const DEFLATE_INPUT_BYTES = 8192;
const DEFLATE_LEVEL = 3;

/** Decodes zlib data, and throws when it is corrupt. Like PDF viewers, it ignores the checksum. */
export function* inflateChunks(chunks: Chunks): Chunks {
  const output: Uint8Array[] = [];
  let isFinished = false;
  const inflater = new Inflate({ raw: true });
  inflater.onData = (chunk: Uint8Array) => output.push(chunk);
  inflater.onEnd = (status) => {
    if (status !== 0) throw new Error(`inflate failed with zlib status ${status}`);
    isFinished = true;
  };

  let offset = 0;
  for (const slice of splitChunks(chunks, INFLATE_INPUT_BYTES)) {
    inflater.push(slice.subarray(Math.max(0, ZLIB_HEADER_BYTES - offset)));
    offset += slice.length;
    if (output.length > 0) yield* output.splice(0);
    if (isFinished) return;
  }
  if (offset > 0) inflater.push(new Uint8Array(), true);
  yield* output;
}

export function* deflateChunks(chunks: Chunks): Chunks {
  const output: Uint8Array[] = [];
  const deflater = new Deflate({ level: DEFLATE_LEVEL });
  deflater.onData = (chunk: Uint8Array) => output.push(chunk);

  for (const slice of splitChunks(chunks, DEFLATE_INPUT_BYTES)) {
    deflater.push(slice);
    // An empty chunk lets the consumer yield while compressible input produces no output.
    yield output.shift() ?? new Uint8Array();
  }
  deflater.push(new Uint8Array(), true);
  yield* output;
}
