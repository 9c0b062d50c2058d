import { AppError } from "../../errors";
import { type ByteSource, readText, sliceSource } from "../bytes/byteSource";
import { MAX_PDF_BYTES } from "../options";
import { readFile } from "../task/files";
import { type PdfTask, rethrowIfFatal } from "../task/task";
import { readCrossReference } from "./crossReference";
import { listPages, type Page } from "./pages";
import { PdfReader } from "./pdfReader";
import { recoverCrossReference } from "./recovery";

const HEADER_WINDOW_BYTES = 65_536;
const HEADER_PATTERN = /%PDF-(\d\.\d)?/;
const DEFAULT_VERSION = "1.7";

export interface PdfDocument {
  reader: PdfReader;
  pages: Page[];
  version: string;
  sizeBytes: number;
}

/** Offsets in a PDF count from its header, which a mail or web server may have prefixed. */
function skipToHeader(file: ByteSource): { source: ByteSource; version: string } {
  const header = HEADER_PATTERN.exec(readText(file, 0, HEADER_WINDOW_BYTES));
  if (!header) throw new AppError("invalid_pdf", "the %PDF- header is missing");
  return { source: sliceSource(file, header.index), version: header[1] ?? DEFAULT_VERSION };
}

/**
 * Keeps the PDF at `uri` open while `action` runs. Objects are read lazily, so damage can surface
 * inside `action`; it then runs once more, on a cross-reference rebuilt from the file's contents.
 */
export async function openPdf<Result>(
  task: PdfTask,
  uri: string,
  action: (pdf: PdfDocument) => Promise<Result>,
): Promise<Result> {
  const sizeBytes = task.fileSystem.getFileSize(uri);
  if (sizeBytes === null) throw new AppError("missing_file", `${uri} does not exist`);
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError(
      "too_large",
      `sizeBytes ${sizeBytes} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`,
    );
  }

  return readFile(task, uri, async (file) => {
    const { source, version } = skipToHeader(file);
    let cause: unknown;
    for (const loadCrossReference of [readCrossReference, recoverCrossReference]) {
      try {
        const reader = new PdfReader(source, await loadCrossReference(task, source));
        if (reader.isEncrypted) throw new AppError("encrypted", "the trailer has an Encrypt entry");
        await reader.preloadLargeObjectStreams(task);
        return await action({ reader, pages: await listPages(task, reader), version, sizeBytes });
      } catch (error) {
        if (error instanceof AppError) throw error;
        rethrowIfFatal(task, error);
        cause = error;
      }
    }
    throw new AppError("invalid_pdf", String(cause), { cause });
  });
}
