import { type CompressionSettings, parseCompressionGoal } from "../lib/compressionSettings";
import type { ErrorCode } from "../lib/errors";
import { hasOutput, isActiveState, type JobStatuses } from "../lib/jobs/jobStates";
import type { InputFile } from "../lib/jobs/loadInputFile";
import type { PdfInspection } from "../lib/pdf/types";
import { DEFAULT_TARGET_SIZE } from "../lib/targetSize";
import type { KeyValueStore } from "../services/storage";
import type { AppRuntime } from "./appRuntime";
import { createInputDraftStore, type DraftInput, hasFile, removeInputs } from "./draftInputs";
import type { Stores } from "./stores";

export interface CompressionRow extends DraftInput<InputFile<PdfInspection>> {
  canBreakSignature: boolean;
  jobId: string | null;
}

interface CompressionDraft {
  inputs: CompressionRow[];
  settings: CompressionSettings;
}

/** "signed" waits for the user's consent. "rejected" cannot succeed, however often it runs. */
export type RowStage =
  "loading" | "rejected" | "signed" | "ready" | "active" | "retryable" | "finished";

export const STARTABLE_STAGES: RowStage[] = ["ready", "retryable"];

const PERMANENT_ERROR_CODES: ErrorCode[] = [
  "encrypted",
  "invalid_pdf",
  "too_large",
  "missing_file",
];

export function createCompressionDraftStore(keyValueStore: KeyValueStore) {
  return createInputDraftStore<CompressionDraft>(keyValueStore, "compressionDraft", {
    inputs: [],
    settings: { mode: "target", target: DEFAULT_TARGET_SIZE, preset: "medium" },
  });
}

export function getRowStage(row: CompressionRow, statuses: JobStatuses): RowStage {
  if (row.errorCode) return "rejected";
  if (!row.file) return "loading";

  const status = row.jobId ? statuses[row.jobId] : undefined;
  const isSigned = row.file.isSigned || status?.errorCode === "signed";
  if (isSigned && !row.canBreakSignature) return "signed";
  if (!status) return "ready";
  if (isActiveState(status.state)) return "active";
  if (hasOutput(status.state)) return "finished";
  return status.errorCode && PERMANENT_ERROR_CODES.includes(status.errorCode)
    ? "rejected"
    : "retryable";
}

export function getBatchPhase(stages: RowStage[]): "editing" | "running" | "finished" {
  if (stages.includes("active")) return "running";
  const hasUnstartedRow = stages.includes("ready") || stages.includes("loading");
  return stages.includes("finished") && !hasUnstartedRow ? "finished" : "editing";
}

export function listRowsAtStages(stores: Stores, stages: RowStage[]): CompressionRow[] {
  const statuses = stores.jobs.getState();
  return stores.compressionDraft
    .getState()
    .inputs.filter((row) => stages.includes(getRowStage(row, statuses)));
}

export function listJobIds(rows: CompressionRow[]): string[] {
  return rows.flatMap((row) => row.jobId ?? []);
}

export function parseGoalForRows(settings: CompressionSettings, rows: CompressionRow[]) {
  const files = rows.filter(hasFile).map(({ name, file }) => ({ name, sizeBytes: file.sizeBytes }));
  return parseCompressionGoal(settings, files);
}

/** Makes every row ready to run again. Earlier results stay in the Library. */
export function resetRowJobs({ compressionDraft }: Stores): void {
  const { inputs } = compressionDraft.getState();
  compressionDraft.setState({ inputs: inputs.map((row) => ({ ...row, jobId: null })) });
}

/** Also cancels the rows' active jobs. */
export function removeRows(app: AppRuntime, rows: CompressionRow[]): Promise<void> {
  return removeInputs(app, app.stores.compressionDraft, rows, listJobIds(rows));
}

/** Returns the rows of an ended batch that need no more work. */
export function listSettledRows(stores: Stores): CompressionRow[] {
  const hasRowAtStage = (stage: RowStage) => listRowsAtStages(stores, [stage]).length > 0;
  const hasBatchEnded = hasRowAtStage("finished") && !hasRowAtStage("active");
  return hasBatchEnded ? listRowsAtStages(stores, ["finished", "rejected"]) : [];
}
