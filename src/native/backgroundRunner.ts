import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import type { BackgroundRunner } from "../services/background";
import { createBackgroundTime } from "./backgroundTime";
import { createForegroundService } from "./foregroundService";
import type { NotificationEvents } from "./notificationEvents";

const PERIODIC_TASK_NAME = "check-new-posts";
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export function createBackgroundRunner(events: NotificationEvents): BackgroundRunner {
  return {
    ...(Platform.OS === "android" ? createForegroundService(events) : createBackgroundTime()),

    definePeriodicTask(task) {
      defineTask(PERIODIC_TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
    },

    setPeriodicTaskEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(PERIODIC_TASK_NAME),
  };
}
