import type { Transaction } from "../library/connection";
import type { JobKind, JobProgress } from "./jobStates";

export interface JobContext {
  signal: AbortSignal;
  reportProgress: (progress: JobProgress) => void;
  /** Returns a new URI in the job's temporary directory, which is deleted when the job ends. */
  createTemporaryUri: (extension: string) => string;
  /** Moves a finished file into the job's directory and returns its document path. */
  storeFile: (temporaryUri: string, extension: string) => Promise<string>;
}

export interface JobResult {
  state: "succeeded" | "target_not_met";
  /** Runs in the transaction that stores `state`. */
  saveOutput(transaction: Transaction): Promise<void>;
}

export interface Job {
  id: string;
  kind: JobKind;
  /** Inserts the record in its initial state. */
  insertRecord(transaction: Transaction): Promise<void>;
  /** Writes the output files. The runner deletes them unless the result is committed. */
  execute(context: JobContext): Promise<JobResult>;
}
