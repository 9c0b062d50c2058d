import type { ErrorCode } from "../errors";

export type JobKind = "generate" | "convert" | "compress";

export type JobState =
  "queued" | "running" | "succeeded" | "target_not_met" | "failed" | "cancelled";

export interface JobProgress {
  /** An integer from 0 to 100. */
  percent: number;
  /** The position in the current pass, for PDF jobs. */
  page?: { number: number; count: number };
}

export interface JobStatus {
  id: string;
  kind: JobKind;
  /** Shared by the jobs that one tap started. */
  batchId: string;
  state: JobState;
  progress: JobProgress;
  errorCode: ErrorCode | null;
  enqueuedAtMs: number;
}

/** Statuses by job id, in the order that the jobs were enqueued. */
export type JobStatuses = Record<string, JobStatus>;

const NEXT_STATES: Record<JobState, JobState[]> = {
  queued: ["running", "failed", "cancelled"],
  running: ["succeeded", "target_not_met", "failed", "cancelled"],
  succeeded: [],
  target_not_met: [],
  failed: [],
  cancelled: [],
};

export function assertTransition(currentState: JobState, nextState: JobState): void {
  if (!NEXT_STATES[currentState].includes(nextState)) {
    throw new Error(`job state cannot change from ${currentState} to ${nextState}`);
  }
}

export function isActiveState(state: JobState | undefined): boolean {
  return state === "queued" || state === "running";
}

export function hasOutput(state: JobState | undefined): boolean {
  return state === "succeeded" || state === "target_not_met";
}

/** Returns the name of `state` in the record: a PdfJob uses "pending" and "done". */
export function getStoredState(kind: JobKind, state: JobState): string {
  if (kind === "generate") return state;
  if (state === "queued") return "pending";
  return state === "succeeded" ? "done" : state;
}
