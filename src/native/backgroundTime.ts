import { AppState, type NativeEventSubscription } from "react-native";
import BackgroundService from "react-native-background-actions";

import type { BackgroundSession } from "../services/background";

/** The type requires these fields. Only Android, where the library is not linked, reads them. */
const TASK_OPTIONS = {
  taskName: "jobs",
  taskTitle: "",
  taskDesc: "",
  taskIcon: { name: "", type: "" },
};

function beginBackgroundTask(): Promise<void> {
  // The task never resolves: it lasts until `stop` or until iOS ends it.
  return BackgroundService.start(() => new Promise(() => undefined), TASK_OPTIONS);
}

/** iOS: asks for background time. When it expires, jobs are suspended until the user returns. */
export function createBackgroundTime(): BackgroundSession {
  let appStateSubscription: NativeEventSubscription | undefined;

  return {
    async startSession() {
      // An expired task is not renewed, so each return to the app begins a new one.
      appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "active") void beginBackgroundTask();
      });
      await beginBackgroundTask();
    },

    // iOS shows no progress outside the app.
    updateSession: async () => undefined,

    async stopSession() {
      appStateSubscription?.remove();
      await BackgroundService.stop();
    },
  };
}
