import { createStore } from "zustand/vanilla";

import type { JobKind } from "../lib/jobs/jobStates";

/** State that lasts for one launch. */
interface Session {
  isOnline: boolean;
  isExportDialogOpen: boolean;
  openSheetCount: number;
  /** Kinds of the jobs that this launch found interrupted, until the user retries or dismisses. */
  interruptedKinds: JobKind[];
}

export function createSessionStore() {
  return createStore<Session>(() => ({
    isOnline: true,
    isExportDialogOpen: false,
    openSheetCount: 0,
    interruptedKinds: [],
  }));
}
