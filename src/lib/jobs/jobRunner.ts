import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "../../services/types";
import { type ErrorCode, getErrorCode, throwIfCancelled } from "../errors";
import type { Connection } from "../library/connection";
import { CACHE_DIRECTORIES, getJobDirectoryPath } from "../library/paths";
import type { Job, JobContext } from "./job";
import { saveJobState } from "./jobRecords";
import { assertTransition, type JobStatus, type JobStatuses } from "./jobStates";

export type JobRunner = ReturnType<typeof createJobRunner>;

const FULL_DISK_THRESHOLD_BYTES = 20_000_000;

type JobOutcome = Pick<JobStatus, "state" | "errorCode">;

export function createJobRunner(
  { fileSystem, createUuid }: Pick<Services, "fileSystem" | "createUuid">,
  connection: Connection,
  statuses: StoreApi<JobStatuses>,
) {
  const generationQueue = pLimit(1);
  const pdfQueue = pLimit(1);
  const activeJobs = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  function updateStatus(jobId: string, changes: Partial<JobStatus>): void {
    const status = statuses.getState()[jobId];
    if (!status) return;
    if (changes.state) assertTransition(status.state, changes.state);
    statuses.setState({ [jobId]: { ...status, ...changes } });
  }

  function getTemporaryDirectoryPath(job: Job): string {
    return `${CACHE_DIRECTORIES.temporary}/${job.id}`;
  }

  function createContext(job: Job, signal: AbortSignal): JobContext {
    return {
      signal,
      reportProgress: (progress) => updateStatus(job.id, { progress }),
      createTemporaryUri: (extension) =>
        fileSystem.getCacheUri(`${getTemporaryDirectoryPath(job)}/${createUuid()}.${extension}`),
      async storeFile(temporaryUri, extension) {
        const path = `${getJobDirectoryPath(job.kind, job.id)}/${createUuid()}.${extension}`;
        await fileSystem.moveFile(temporaryUri, fileSystem.getDocumentUri(path));
        return path;
      },
    };
  }

  async function executeJob(job: Job, signal: AbortSignal): Promise<JobOutcome> {
    throwIfCancelled(signal);
    updateStatus(job.id, { state: "running" });
    await connection.runTransaction((transaction) => saveJobState(transaction, job, "running"));

    const result = await job.execute(createContext(job, signal)).finally(() => {
      fileSystem.deleteEntry(fileSystem.getCacheUri(getTemporaryDirectoryPath(job)));
    });
    throwIfCancelled(signal);
    await connection.runTransaction(async (transaction) => {
      await result.saveOutput(transaction);
      await saveJobState(transaction, job, result.state);
    });
    return { state: result.state, errorCode: null };
  }

  /** Rejects at once when a job is cancelled while it still waits in its queue. */
  function executeInQueue(job: Job, signal: AbortSignal): Promise<JobOutcome> {
    throwIfCancelled(signal);
    const queue = job.kind === "generate" ? generationQueue : pdfQueue;
    return new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => {
        const isQueued = statuses.getState()[job.id]?.state === "queued";
        if (isQueued) reject(new Error(`job ${job.id} was cancelled while queued`));
      });
      queue(() => executeJob(job, signal)).then(resolve, reject);
    });
  }

  async function discardJob(job: Job, outcome: JobOutcome): Promise<void> {
    try {
      // Files go first: on a full disk, that frees the space which the record update needs.
      fileSystem.deleteEntry(fileSystem.getDocumentUri(getJobDirectoryPath(job.kind, job.id)));
      await connection.runTransaction((transaction) =>
        saveJobState(transaction, job, outcome.state, outcome.errorCode),
      );
    } catch {
      // The record is still active, so recovery at the next launch repeats both steps.
    }
  }

  /** iOS localizes file errors, so a full disk is also recognized by the free space. */
  function classifyError(error: unknown): ErrorCode {
    const errorCode = getErrorCode(error);
    if (errorCode !== "unknown") return errorCode;
    return fileSystem.getAvailableBytes() < FULL_DISK_THRESHOLD_BYTES ? "storage_full" : "unknown";
  }

  async function runJob(job: Job, signal: AbortSignal): Promise<void> {
    let outcome: JobOutcome;
    try {
      await connection.runTransaction((transaction) => job.insertRecord(transaction));
      outcome = await executeInQueue(job, signal);
    } catch (error) {
      outcome = signal.aborted
        ? { state: "cancelled", errorCode: null }
        : { state: "failed", errorCode: classifyError(error) };
      await discardJob(job, outcome);
    }
    activeJobs.delete(job.id);
    updateStatus(job.id, outcome);
  }

  /** Resolves when the jobs have ended and their partial output is deleted. */
  async function cancelJobs(jobIds: string[]): Promise<void> {
    const jobs = jobIds.flatMap((jobId) => activeJobs.get(jobId) ?? []);
    for (const job of jobs) job.controller.abort();
    await Promise.all(jobs.map((job) => job.completion));
  }

  return {
    /**
     * Publishes the queued statuses synchronously, so a caller can guard against a double tap.
     * Resolves when every job has ended. Never rejects: a failure is part of the job's status.
     */
    async runBatch(jobs: Job[]): Promise<void> {
      const queuedStatus = {
        batchId: createUuid(),
        state: "queued",
        progress: { percent: 0 },
        errorCode: null,
        enqueuedAtMs: Date.now(),
      } as const;
      statuses.setState(
        Object.fromEntries(jobs.map(({ id, kind }) => [id, { ...queuedStatus, id, kind }])),
      );

      const completions = jobs.map((job) => {
        const controller = new AbortController();
        const completion = runJob(job, controller.signal);
        activeJobs.set(job.id, { controller, completion });
        return completion;
      });
      await Promise.all(completions);
    },
    cancelJobs,
    cancelAllJobs: () => cancelJobs([...activeJobs.keys()]),
  };
}
