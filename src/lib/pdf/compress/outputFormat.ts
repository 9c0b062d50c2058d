import { decodeLatin1 } from "../bytes/byteSource";
import { decodeStream } from "../document/filters";
import type { PdfDocument } from "../document/openPdf";
import type { PdfFormat } from "../document/pdfWriter";
import { collectChunks } from "../task/files";
import { type PdfTask, tryOrNull } from "../task/task";

const OBJECT_STREAM_VERSION = "1.5";
const PDF_A_1_PATTERN = /pdfaid:part\s*(?:>|=\s*["'])\s*1\b/;

export interface OutputFormat extends PdfFormat {
  canCompressMetadata: boolean;
}

async function isPdfA1(task: PdfTask, { reader }: PdfDocument): Promise<boolean> {
  const metadata = reader.catalog.get("Metadata");
  if (!metadata.asStream()) return false;
  const bytes = await tryOrNull(task, () => collectChunks(task, decodeStream(metadata)));
  return bytes !== null && PDF_A_1_PATTERN.test(decodeLatin1(bytes));
}

/** Returns the most compact format that `pdf` allows. PDF/A-1 forbids both kinds of compression. */
export async function selectOutputFormat(task: PdfTask, pdf: PdfDocument): Promise<OutputFormat> {
  if (await isPdfA1(task, pdf)) {
    return { version: pdf.version, hasObjectStreams: false, canCompressMetadata: false };
  }
  const version = pdf.version > OBJECT_STREAM_VERSION ? pdf.version : OBJECT_STREAM_VERSION;
  return { version, hasObjectStreams: true, canCompressMetadata: true };
}
