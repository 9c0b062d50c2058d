import type { PDFRef } from "pdf-lib/cjs";

import { limitChunks } from "../bytes/byteSource";
import { deflateChunks } from "../bytes/flate";
import { decodeStream, LEGACY_FILTERS, listFilters } from "../document/filters";
import { updateDictionary } from "../document/objects";
import { createMemoryStream, type StreamContents } from "../document/streamContents";
import type { PdfValue } from "../document/pdfValue";
import { MAX_DECODED_STREAM_BYTES } from "../limits";
import { collectChunks } from "../task/files";
import { type PdfTask, tryOrNull } from "../task/task";

const FILTER_ENTRY_BYTES = "/Filter /FlateDecode\n".length;
const MIN_COMPRESSIBLE_BYTES = 100;

/** A stream of the input, ready to be written with its contents unchanged. */
export interface OutputStream extends StreamContents {
  source: PdfValue;
  reference: PDFRef;
}

/**
 * Removes legacy filters and deflates uncompressed data. Returns `stream` itself when that fails,
 * saves nothing or needs more than `maxBytes`. A new body is held in memory.
 */
export async function compressLosslessly(
  task: PdfTask,
  stream: OutputStream,
  maxBytes = Infinity,
): Promise<OutputStream> {
  const filters = listFilters(stream.source);
  const firstKeptIndex = filters.findIndex(({ name }) => !LEGACY_FILTERS.includes(name));
  const hasParameters = filters.some(({ parameters }) => parameters.isDefined);
  if (firstKeptIndex === 0 || hasParameters || stream.bodyBytes < MIN_COMPRESSIBLE_BYTES) {
    return stream;
  }

  const removedFilters = firstKeptIndex < 0 ? filters : filters.slice(0, firstKeptIndex);
  const keptNames = filters.slice(removedFilters.length).map(({ name }) => name);
  const body = await tryOrNull(task, () => {
    const decoded = limitChunks(
      decodeStream(stream.source, removedFilters),
      MAX_DECODED_STREAM_BYTES,
    );
    const encoded = keptNames.length > 0 ? decoded : deflateChunks(decoded);
    const maxBodyBytes = Math.min(maxBytes, stream.bodyBytes - FILTER_ENTRY_BYTES);
    return collectChunks(task, limitChunks(encoded, maxBodyBytes));
  });
  if (!body) return stream;

  const filter = keptNames.length > 0 ? keptNames : "FlateDecode";
  const dictionary = updateDictionary(stream.dictionary, {
    Filter: filter,
    DecodeParms: undefined,
  });
  return { ...stream, ...createMemoryStream(dictionary, body) };
}
