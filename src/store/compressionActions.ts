import { AppError } from "../lib/errors";
import { createCompressionJob } from "../lib/jobs/compressionJob";
import { type InputSource, loadInputFile } from "../lib/jobs/loadInputFile";
import { inspectPdf } from "../lib/pdf/compress/inspectPdf";
import { MAX_COMPRESSION_FILE_COUNT, MAX_PDF_BYTES } from "../lib/pdf/options";
import type { Services } from "../services/types";
import type { AppRuntime } from "./appRuntime";
import {
  type CompressionRow,
  listRowsAtStages,
  parseGoalForRows,
  STARTABLE_STAGES,
} from "./compressionDraft";
import { addInputs, hasFile, updateInput } from "./draftInputs";

/** Refuses an oversized file before it is copied. */
async function loadPdf(services: Services, source: InputSource) {
  const sizeBytes = "sizeBytes" in source ? source.sizeBytes : null;
  if (sizeBytes !== null && sizeBytes > MAX_PDF_BYTES) {
    throw new AppError("too_large", `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
  return loadInputFile(services, source, { extension: "pdf", inspectFile: inspectPdf });
}

/** Appends a row for each source, except a Library document that already has one. */
export function addRows({ services, stores }: AppRuntime, sources: InputSource[]) {
  const recordIds = stores.compressionDraft.getState().inputs.map((row) => row.recordId);
  const newSources = sources.filter(
    (source) => !("recordId" in source && recordIds.includes(source.recordId)),
  );

  return addInputs(services, stores.compressionDraft, newSources, {
    maxCount: MAX_COMPRESSION_FILE_COUNT,
    createInput: (input) => ({ ...input, canBreakSignature: false, jobId: null }),
    loadFile: (source) => loadPdf(services, source),
  });
}

/** Starts the ready and retryable rows, or only those in `rowIds`, if the goal is valid for them. */
export async function startCompression(app: AppRuntime, rowIds?: string[]): Promise<void> {
  const { services, stores, jobRunner } = app;
  const rows = listRowsAtStages(stores, STARTABLE_STAGES).filter(
    (row) => rowIds?.includes(row.id) ?? true,
  );
  const { goal } = parseGoalForRows(stores.compressionDraft.getState().settings, rows);
  if (!goal) return;

  const jobs = [];
  for (const { id, name, file, canBreakSignature } of rows.filter(hasFile)) {
    const job = createCompressionJob(services, { sourceName: name, file, goal, canBreakSignature });
    updateInput(stores.compressionDraft, id, { jobId: job.id });
    jobs.push(job);
  }
  await jobRunner.runBatch(jobs);
}

export function retryCompression(app: AppRuntime): Promise<void> {
  const rowIds = listRowsAtStages(app.stores, ["retryable"]).map((row) => row.id);
  return startCompression(app, rowIds);
}

/** Records the user's consent. The row starts at once if its batch has already started. */
export async function allowBreakingSignature(app: AppRuntime, row: CompressionRow): Promise<void> {
  if (!listRowsAtStages(app.stores, ["signed"]).includes(row)) return;
  updateInput(app.stores.compressionDraft, row.id, { canBreakSignature: true, jobId: null });
  const hasBatchStarted = listRowsAtStages(app.stores, ["active", "finished"]).length > 0;
  if (hasBatchStarted) await startCompression(app, [row.id]);
}
