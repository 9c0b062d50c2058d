import { ERROR_MESSAGES } from "../errors";
import { formatCount } from "../format";
import {
  hasOutput,
  isActiveState,
  type JobKind,
  type JobStatus,
  type JobStatuses,
} from "./jobStates";

export const JOB_KINDS: JobKind[] = ["compress", "convert", "generate"];

/** The screen that shows each kind's progress and result. */
export const JOB_ROUTES = {
  generate: "/generator",
  convert: "/images-to-pdf",
  compress: "/compressor",
} as const;

export const JOB_NAMES: Record<JobKind, string> = {
  generate: "Generation",
  convert: "Export",
  compress: "Compression",
};

export interface BatchProgress {
  title: string;
  /** Null for generation, which reports no progress. */
  percent: number | null;
  startedAtMs: number;
}

export interface BatchResult {
  batchId: string;
  kind: JobKind;
  isSuccess: boolean;
  title: string;
  body: string;
}

function listActiveBatchIds(statuses: JobStatuses): string[] {
  const activeJobs = Object.values(statuses).filter((job) => isActiveState(job.state));
  return [...new Set(activeJobs.map((job) => job.batchId))];
}

/** Returns the combined progress of the unfinished batches of `kind`, or null when there is none. */
export function getBatchProgress(statuses: JobStatuses, kind: JobKind): BatchProgress | null {
  const batchIds = listActiveBatchIds(statuses);
  const jobs = Object.values(statuses).filter(
    (job) => job.kind === kind && batchIds.includes(job.batchId),
  );
  if (!jobs[0]) return null;

  const jobNumber = jobs.findIndex((job) => isActiveState(job.state)) + 1;
  const percentSum = jobs.reduce(
    (sum, job) => sum + (isActiveState(job.state) ? job.progress.percent : 100),
    0,
  );
  const titles = {
    generate: "Creating images",
    convert: "Exporting your PDF",
    compress:
      jobs.length === 1 ? "Compressing your PDF" : `Compressing ${jobNumber} of ${jobs.length}`,
  };
  return {
    title: titles[kind],
    percent: kind === "generate" ? null : Math.floor(percentSum / jobs.length),
    startedAtMs: jobs[0].enqueuedAtMs,
  };
}

/** Returns a result for each batch that ended between the two states, unless all of it was cancelled. */
export function listFinishedBatches(
  statuses: JobStatuses,
  previousStatuses: JobStatuses,
): BatchResult[] {
  const activeBatchIds = listActiveBatchIds(statuses);
  return listActiveBatchIds(previousStatuses)
    .filter((batchId) => !activeBatchIds.includes(batchId))
    .flatMap((batchId) => {
      const jobs = Object.values(statuses).filter(
        (job) => job.batchId === batchId && job.state !== "cancelled",
      );
      return describeBatch(jobs) ?? [];
    });
}

/** The text names no file or prompt, because it may appear on the lock screen. */
function describeBatch(jobs: JobStatus[]): BatchResult | null {
  if (!jobs[0]) return null;
  const { batchId, kind, errorCode } = jobs[0];
  const isSuccess = jobs.some((job) => hasOutput(job.state));
  const title = `${JOB_NAMES[kind]} ${isSuccess ? "finished" : "failed"}`;

  let body = describePdfOutputs(jobs);
  if (kind === "generate") body = "See what your prompt made";
  if (!isSuccess) body = ERROR_MESSAGES[errorCode ?? "unknown"];
  return { batchId, kind, isSuccess, title, body };
}

function describePdfOutputs(jobs: JobStatus[]): string {
  const missedCount = jobs.filter((job) => job.state === "target_not_met").length;
  const failedCount = jobs.filter((job) => job.state === "failed").length;
  const parts = [`${formatCount(jobs.length - failedCount, "PDF")} ready`];
  if (missedCount > 0) parts.push(`${missedCount} over the target size`);
  if (failedCount > 0) parts.push(`${failedCount} failed`);
  return parts.join(", ");
}
