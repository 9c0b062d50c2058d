import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import BackgroundService from "react-native-background-actions";

import { createBackgroundRunner } from "../backgroundRunner";

jest.mock("react-native", () => ({
  Platform: { OS: "ios" },
  AppState: { addEventListener: jest.fn() },
}));
jest.mock("react-native-notify-kit", () => ({ AndroidImportance: {} }));
jest.mock("react-native-background-actions", () => ({ start: jest.fn() }));
jest.mock("expo-background-task", () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

test("asks iOS for new background time when the user returns during a session", async () => {
  await createBackgroundRunner().startSession();

  AppState.addEventListener.mock.lastCall[1]("active");

  expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});

test.each([
  ["resolves", () => Promise.resolve(), 1],
  ["rejects", () => Promise.reject(new Error("offline")), 2],
])("reports the result of a periodic task that %s", async (_description, task, expectedResult) => {
  createBackgroundRunner().definePeriodicTask(task);

  expect(await defineTask.mock.lastCall[1]()).toBe(expectedResult);
});
