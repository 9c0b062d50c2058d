import { getStoredState } from "../jobs/jobStates";
import type { ConversionOptions, TargetMissReason } from "../pdf/options";
import type { Transaction } from "./connection";
import { writeRow } from "./recordQueries";
import { normalizeSearchText } from "./search";

interface NewPdfJob {
  id: string;
  kind: "convert" | "compress";
  sourceName: string;
  sourcePaths: string[];
  fileName: string;
  /** Null for compression. */
  options: ConversionOptions | null;
  originalBytes: number | null;
  targetBytes: number | null;
}

interface PdfJobOutput {
  outputPath: string;
  outputBytes: number;
  pageCount: number;
  thumbnailPath: string | null;
  beforeImagePath: string | null;
  afterImagePath: string | null;
  missReason: TargetMissReason | null;
}

export function insertPdfJob(transaction: Transaction, job: NewPdfJob): Promise<void> {
  return writeRow(transaction, "pdf_jobs", {
    id: job.id,
    kind: job.kind,
    source_name: job.sourceName,
    source_paths: JSON.stringify(job.sourcePaths),
    file_name: job.fileName,
    page_size: job.options?.pageSize ?? null,
    orientation: job.options?.orientation ?? null,
    margin: job.options?.margin ?? null,
    quality: job.options?.quality ?? null,
    original_bytes: job.originalBytes,
    target_bytes: job.targetBytes,
    state: getStoredState(job.kind, "queued"),
    search_text: normalizeSearchText(job.fileName),
    created_at: new Date().toISOString(),
  });
}

export function savePdfJobOutput(transaction: Transaction, jobId: string, output: PdfJobOutput) {
  return transaction.runStatement(
    `UPDATE pdf_jobs SET output_path = ?, output_bytes = ?, page_count = ?, thumbnail_path = ?,
       before_image_path = ?, after_image_path = ?, miss_reason = ?, progress = 100
     WHERE id = ?`,
    [
      output.outputPath,
      output.outputBytes,
      output.pageCount,
      output.thumbnailPath,
      output.beforeImagePath,
      output.afterImagePath,
      output.missReason,
      jobId,
    ],
  );
}
