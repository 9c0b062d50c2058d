import notifee, { EventType } from "react-native-notify-kit";

import type { BackgroundProgress, BackgroundSession } from "../services/background";
import { prepareAndroidOptions } from "./notificationChannels";
import type { NotificationEvents } from "./notificationEvents";

const NOTIFICATION_ID = "job-progress";
const CANCEL_ACTION_ID = "cancel-jobs";
/** Emitted after Android stops the service at its time limit. `EventType` has no member for it. */
const SERVICE_TIMEOUT_EVENT_TYPE: number = 9;

async function displayProgress({ title, percent }: BackgroundProgress): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    android: {
      ...(await prepareAndroidOptions("progress")),
      asForegroundService: true,
      ongoing: true,
      onlyAlertOnce: true,
      progress: percent === null ? { indeterminate: true } : { max: 100, current: percent },
      actions: [{ title: "Cancel", pressAction: { id: CANCEL_ACTION_ID } }],
    },
  });
}

/** Android: a `dataSync` foreground service with a progress notification. */
export function createForegroundService(events: NotificationEvents): BackgroundSession {
  let session: { onCancel: () => void; resolveRunner?: () => void } | null = null;

  function endSession(): void {
    session?.resolveRunner?.();
    session = null;
  }

  // JavaScript timers run in the background only while this runner is pending. It starts with no
  // session when a short job ends before Android has started the service.
  notifee.registerForegroundService(() => {
    const currentSession = session;
    if (!currentSession) return notifee.stopForegroundService();
    return new Promise((resolve) => (currentSession.resolveRunner = resolve));
  });

  events.subscribe(({ type, detail }) => {
    if (type === SERVICE_TIMEOUT_EVENT_TYPE) endSession();
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === CANCEL_ACTION_ID)
      session?.onCancel();
  });

  return {
    async startSession(progress, onCancel) {
      session = { onCancel };
      await displayProgress(progress);
    },

    async updateSession(progress) {
      // Each update issues a service start, so one after a timeout would restart the service.
      if (session) await displayProgress(progress);
    },

    stopSession: () => notifee.stopForegroundService().finally(endSession),
  };
}
