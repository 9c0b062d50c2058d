import { buf as computeCrc32 } from "crc-32";
import { PDFArray } from "pdf-lib/cjs";

import { type ByteSource, createDataView } from "../bytes/byteSource";
import type { PdfReader } from "../document/pdfReader";
import type { FileStream, PdfValue } from "../document/pdfValue";
import type { PdfTask } from "../task/task";

const SAMPLE_BYTES = 128;
const COMPARISON_CHUNK_BYTES = 65_536;
/** The limits keep the work linear in a file of many similar streams. */
const MAX_COMPARISON_COUNT = 4;
const MAX_COMPARED_VALUE_COUNT = 500;

/** Equal streams have equal fingerprints. The converse is never assumed. */
function getFingerprint({ body }: FileStream): string {
  const middle = body.readBytes(Math.floor(body.sizeBytes / 2), SAMPLE_BYTES);
  const tail = body.readBytes(Math.max(0, body.sizeBytes - SAMPLE_BYTES), SAMPLE_BYTES);
  return `${body.sizeBytes} ${computeCrc32(middle, computeCrc32(tail))}`;
}

function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  const leftView = createDataView(left);
  const rightView = createDataView(right);
  const wordsEnd = left.length - (left.length % 4);
  for (let offset = 0; offset < wordsEnd; offset += 4) {
    if (leftView.getInt32(offset) !== rightView.getInt32(offset)) return false;
  }
  return left.subarray(wordsEnd).every((byte, index) => byte === right[wordsEnd + index]);
}

async function areBodiesEqual(task: PdfTask, left: ByteSource, right: ByteSource) {
  if (left.sizeBytes !== right.sizeBytes) return false;
  for (let offset = 0; offset < left.sizeBytes; offset += COMPARISON_CHUNK_BYTES) {
    await task.yieldIfDue();
    const readChunk = (source: ByteSource) => source.readBytes(offset, COMPARISON_CHUNK_BYTES);
    if (!areBytesEqual(readChunk(left), readChunk(right))) return false;
  }
  return true;
}

/** Returns the children of `value`, and a label that covers everything else but a stream's body. */
function expandValue(value: PdfValue): { label: string; children: PdfValue[] } {
  const dictionary = value.asDictionary();
  if (dictionary) {
    const keys = dictionary
      .keys()
      .map((key) => key.asString().slice(1))
      .filter((key) => key !== "Length" || !value.asStream())
      .sort();
    const label = `${value.asStream() ? "stream" : "dictionary"} ${keys.join("/")}`;
    return { label, children: keys.map((key) => value.get(key)) };
  }
  if (!(value.object instanceof PDFArray)) return { label: String(value.object), children: [] };
  return { label: `array ${value.object.size()}`, children: value.listElements() };
}

/** Compares whole bodies and dictionaries, through references. False when a limit is reached. */
async function areEquivalent(task: PdfTask, first: PdfValue, second: PdfValue): Promise<boolean> {
  const pairs = [{ left: first, right: second }];
  for (const { left, right } of pairs) {
    await task.yieldIfDue();
    if (left.rawObject === right.rawObject) continue;
    if (pairs.length > MAX_COMPARED_VALUE_COUNT) return false;
    // Layers with equal entries are still switched on and off separately.
    if (left.get("Type").asName() === "OCG") return false;

    const leftParts = expandValue(left);
    const rightParts = expandValue(right);
    if (leftParts.label !== rightParts.label) return false;
    const leftBody = left.asStream()?.body;
    const rightBody = right.asStream()?.body;
    if (leftBody && rightBody && !(await areBodiesEqual(task, leftBody, rightBody))) return false;

    leftParts.children.forEach((child, index) => {
      pairs.push({ left: child, right: rightParts.children[index] ?? right });
    });
  }
  return true;
}

/** Returns a function that maps a stream to the first equivalent one that it was called with. */
export function createStreamMerger(task: PdfTask, reader: PdfReader) {
  const streamsByFingerprint = new Map<string, FileStream[]>();
  const hasFormFields = reader.catalog.get("AcroForm").get("Fields").listElements().length > 0;

  return async (stream: FileStream): Promise<FileStream> => {
    const value = reader.resolveValue(stream);
    // Viewers redraw a field by editing its appearance stream, so fields must not share one.
    if (hasFormFields && value.get("BBox").isDefined) return stream;

    const fingerprint = getFingerprint(stream);
    const similarStreams = streamsByFingerprint.get(fingerprint) ?? [];
    for (const similarStream of similarStreams) {
      if (await areEquivalent(task, reader.resolveValue(similarStream), value)) {
        return similarStream;
      }
    }
    streamsByFingerprint.set(
      fingerprint,
      [stream, ...similarStreams].slice(0, MAX_COMPARISON_COUNT),
    );
    return stream;
  };
}
