import { decodePDFRawStream, PDFRawStream } from "pdf-lib/cjs";

import { type Chunks, concatenateChunks, limitChunks, readChunks } from "../bytes/byteSource";
import { inflateChunks } from "../bytes/flate";
import { unfilterRows } from "../bytes/rows";
import { MAX_DECODED_STREAM_BYTES } from "../limits";
import { createDictionary } from "./objects";
import { PdfValue } from "./pdfValue";

/** The lossless filters that pdf-lib decodes. Each is less compact than Flate. */
export const LEGACY_FILTERS = ["ASCII85Decode", "ASCIIHexDecode", "LZWDecode", "RunLengthDecode"];

const NO_PREDICTOR = 1;
const FIRST_PNG_PREDICTOR = 10;
const LEGACY_CHUNK_BYTES = 16_384;
const MAX_PREDICTOR_ROW_BYTES = 1_000_000;

export interface Filter {
  name: string;
  parameters: PdfValue;
}

/** In decoding order. */
export function listFilters(stream: PdfValue): Filter[] {
  const parameters = stream.get("DecodeParms").listElements();
  return stream
    .get("Filter")
    .listElements()
    .map((filter, index) => ({
      name: filter.asName() ?? "",
      parameters: parameters[index] ?? new PdfValue(undefined),
    }));
}

/** Returns null when `filter` has no predictor. Throws for the TIFF predictor. */
export function readPngPredictor({ parameters }: Filter) {
  const predictor = parameters.get("Predictor").asNumber() ?? NO_PREDICTOR;
  if (predictor === NO_PREDICTOR) return null;
  if (predictor < FIRST_PNG_PREDICTOR) throw new Error(`unsupported Predictor ${predictor}`);
  return {
    columnCount: parameters.get("Columns").asNumber() ?? 1,
    componentCount: parameters.get("Colors").asNumber() ?? 1,
    bitDepth: parameters.get("BitsPerComponent").asNumber() ?? 8,
  };
}

function* decodeLegacyFilter(chunks: Chunks, { name, parameters }: Filter): Chunks {
  const dictionary = createDictionary({
    Filter: name,
    DecodeParms: createDictionary({ EarlyChange: parameters.get("EarlyChange").asNumber() }),
  });
  const bytes = concatenateChunks(limitChunks(chunks, MAX_DECODED_STREAM_BYTES));
  const decoder = decodePDFRawStream(PDFRawStream.of(dictionary, bytes));
  for (;;) {
    const chunk = new Uint8Array(decoder.getBytes(LEGACY_CHUNK_BYTES));
    if (chunk.length === 0) return;
    yield chunk;
  }
}

function decodeFilter(chunks: Chunks, filter: Filter): Chunks {
  const decodedChunks =
    filter.name === "FlateDecode" ? inflateChunks(chunks) : decodeLegacyFilter(chunks, filter);
  const predictor = readPngPredictor(filter);
  if (!predictor) return decodedChunks;

  const pixelBits = predictor.componentCount * predictor.bitDepth;
  const rowBytes = Math.ceil((predictor.columnCount * pixelBits) / 8);
  if (rowBytes > MAX_PREDICTOR_ROW_BYTES) throw new Error(`rowBytes ${rowBytes} is too large`);
  return unfilterRows(decodedChunks, rowBytes, Math.ceil(pixelBits / 8));
}

/** Decodes the body of `stream` lazily, through `filters`. The consumer must bound the output. */
export function decodeStream(stream: PdfValue, filters = listFilters(stream)): Chunks {
  const body = stream.asStream()?.body;
  if (!body) throw new Error("value is not a stream");
  return filters.reduce(decodeFilter, readChunks(body));
}

/** Blocks the thread, so it is for streams that are normally small. */
export function readDecodedBytes(stream: PdfValue): Uint8Array {
  return concatenateChunks(limitChunks(decodeStream(stream), MAX_DECODED_STREAM_BYTES));
}
