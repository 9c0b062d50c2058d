import { ERROR_MESSAGES, type ErrorCode } from "../errors";
import type { Connection, Transaction } from "../library/connection";
import { getJobDirectoryPath } from "../library/paths";
import { scheduleDeletions } from "../library/pendingDeletions";
import { IN_JSON_ARRAY } from "../library/recordQueries";
import {
  getStoredState,
  hasOutput,
  isActiveState,
  type JobState,
  type JobStatus,
} from "./jobStates";

type JobIdentity = Pick<JobStatus, "id" | "kind">;

type JobRow = Pick<JobStatus, "id" | "kind" | "state" | "errorCode"> & { createdAt: string };

/** Both job tables, with `state` translated back to a `JobState`. */
const ALL_JOBS_SQL = `(
  SELECT id, 'generate' AS kind, state, error_code AS errorCode, started_at AS createdAt
  FROM generation_jobs
  UNION ALL
  SELECT id, kind, CASE state WHEN 'pending' THEN 'queued' WHEN 'done' THEN 'succeeded' ELSE state END,
    error_code, created_at
  FROM pdf_jobs
)`;

export function saveJobState(
  transaction: Transaction,
  job: JobIdentity,
  state: JobState,
  errorCode: ErrorCode | null = null,
): Promise<void> {
  const table = job.kind === "generate" ? "generation_jobs" : "pdf_jobs";
  return transaction.runStatement(
    `UPDATE ${table} SET state = ?, error_code = ?, error_message = ?, finished_at = ? WHERE id = ?`,
    [
      getStoredState(job.kind, state),
      errorCode,
      errorCode && ERROR_MESSAGES[errorCode],
      isActiveState(state) ? null : new Date().toISOString(),
      job.id,
    ],
  );
}

/** Marks the jobs of a killed process as failed and schedules the deletion of their files. */
export async function failInterruptedJobs(connection: Connection): Promise<JobIdentity[]> {
  const jobs = await connection.selectRows<JobIdentity>(
    `SELECT id, kind FROM ${ALL_JOBS_SQL} WHERE state IN ('queued', 'running')`,
  );
  if (jobs.length === 0) return [];

  await connection.runTransaction(async (transaction) => {
    for (const job of jobs) {
      await saveJobState(transaction, job, "failed", "interrupted");
      await scheduleDeletions(transaction, [getJobDirectoryPath(job.kind, job.id)]);
    }
  });
  return jobs;
}

/** Deletes failed and cancelled records, which hold prompts and file names that no screen shows. */
export function deleteAbandonedJobs(connection: Connection, retainedJobIds: string[]) {
  return connection.runTransaction(async (transaction) => {
    for (const table of ["generation_jobs", "pdf_jobs"]) {
      await transaction.runStatement(
        `DELETE FROM ${table} WHERE state IN ('failed', 'cancelled') AND id NOT ${IN_JSON_ARRAY}`,
        [JSON.stringify(retainedJobIds)],
      );
    }
  });
}

export async function loadJobStatuses(connection: Connection, ids: string[]): Promise<JobStatus[]> {
  const rows = await connection.selectRows<JobRow>(
    `SELECT * FROM ${ALL_JOBS_SQL} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    batchId: row.id,
    progress: { percent: hasOutput(row.state) ? 100 : 0 },
    enqueuedAtMs: Date.parse(createdAt),
  }));
}
