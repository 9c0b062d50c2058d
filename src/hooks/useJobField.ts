import { useStore } from "zustand";

import { useApp } from "./useApp";
import type { JobStatus } from "../lib/jobs/jobStates";

/** Subscribes to one field of a job's status, so that only readers of `progress` render on it. */
export function useJobField<Field extends keyof JobStatus>(jobId: string | null, field: Field) {
  return useStore(useApp().stores.jobs, (statuses) =>
    jobId ? statuses[jobId]?.[field] : undefined,
  );
}
