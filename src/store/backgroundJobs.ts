import pLimit from "p-limit";
import { AppState } from "react-native";

import {
  type BatchResult,
  getBatchProgress,
  JOB_KINDS,
  JOB_ROUTES,
  listFinishedBatches,
} from "../lib/jobs/batches";
import type { AppRuntime } from "./appRuntime";
import { requestNotificationPermission } from "./notificationSettings";

/** Android drops notification updates that arrive much faster than this. */
const PROGRESS_INTERVAL_MS = 1000;

/** Holds a background session while any job is active, and notifies when a batch ends. */
export function watchJobsInBackground(app: AppRuntime): void {
  const { backgroundRunner } = app.services;
  const runInOrder = pLimit(1);
  /** Null while there is no session. */
  let lastUpdateAtMs: number | null = null;

  /** The OS may refuse a session or a notification, and the job continues without it. */
  function enqueueCall(call: () => Promise<void>): void {
    runInOrder(call).catch(() => undefined);
  }

  app.stores.jobs.subscribe((statuses, previousStatuses) => {
    // Enqueued before the session stops, because iOS then suspends the process.
    for (const result of listFinishedBatches(statuses, previousStatuses)) {
      enqueueCall(() => notifyBatchResult(app, result));
    }

    const progress = JOB_KINDS.map((kind) => getBatchProgress(statuses, kind)).find(Boolean);
    if (!progress) {
      if (lastUpdateAtMs !== null) enqueueCall(() => backgroundRunner.stopSession());
      lastUpdateAtMs = null;
    } else if (lastUpdateAtMs === null) {
      lastUpdateAtMs = Date.now();
      enqueueCall(() => backgroundRunner.startSession(progress, app.jobRunner.cancelAllJobs));
      // After the start, which Android allows only while the app is not behind the dialog.
      enqueueCall(async () => requestPermissionAtFirstJob(app));
    } else if (Date.now() - lastUpdateAtMs >= PROGRESS_INTERVAL_MS) {
      lastUpdateAtMs = Date.now();
      enqueueCall(() => backgroundRunner.updateSession(progress));
    }
  });
}

function requestPermissionAtFirstJob(app: AppRuntime): void {
  const { notifyJobs, hasRequestedNotifications } = app.stores.settings.getState();
  if (notifyJobs && !hasRequestedNotifications) void requestNotificationPermission(app);
}

async function notifyBatchResult({ services, stores }: AppRuntime, result: BatchResult) {
  if (AppState.currentState !== "background" || !stores.settings.getState().notifyJobs) return;
  const { batchId, kind, title, body } = result;
  await services.notifications.showNotification({
    id: batchId,
    channel: "jobs",
    title,
    body,
    route: JOB_ROUTES[kind],
  });
}
