import { AppState } from "react-native";

import { launchRuntime, runJobs } from "../../../tests/support/jobDrafts";

jest.mock("react-native", () => ({ AppState: {} }));

beforeEach(() => (AppState.currentState = "background"));

/** Runs a job to its end and returns the titles of all notifications so far. */
async function collectNotificationTitles(app, kind = "generate") {
  await runJobs(app, kind);
  await app.services.yieldToEventLoop();
  return app.services.notifications.shownNotifications.map(({ title }) => title);
}

const listJobStates = (app) => Object.values(app.stores.jobs.getState()).map(({ state }) => state);

test.each([
  ["generate", "Generation finished"],
  ["convert", "Export finished"],
])("notifies when a %s job ends in the background", async (kind, expectedTitle) => {
  expect(await collectNotificationTitles(await launchRuntime(), kind)).toEqual([expectedTitle]);
});

test("notifies a failure", async () => {
  const app = await launchRuntime();
  app.services.api.setMode("rate_limited");

  expect(await collectNotificationTitles(app)).toEqual(["Generation failed"]);
});

test("does not notify in the foreground", async () => {
  AppState.currentState = "active";

  expect(await collectNotificationTitles(await launchRuntime())).toEqual([]);
});

test("does not notify with the toggle off", async () => {
  const app = await launchRuntime();
  app.services.notifications.permission = "granted";
  app.stores.settings.setState({ notifyJobs: false });

  expect(await collectNotificationTitles(app)).toEqual([]);
});

test("does not ask for permission at launch", async () => {
  const app = await launchRuntime();

  expect(app.services.notifications.permission).toBe("undetermined");
});

test("asks for permission only at the first job", async () => {
  const app = await launchRuntime();
  const requestSpy = jest.spyOn(app.services.notifications, "requestPermission");

  await runJobs(app, "generate");
  await runJobs(app, "convert");

  expect(requestSpy).toHaveBeenCalledTimes(1);
});

test("a job succeeds when permission is denied", async () => {
  const app = await launchRuntime();
  app.services.notifications.permissionAnswer = "denied";

  await runJobs(app, "convert");

  expect(listJobStates(app)).toEqual(["succeeded"]);
});

test("a job succeeds when the OS refuses the background session", async () => {
  const app = await launchRuntime();
  jest.spyOn(app.services.backgroundRunner, "startSession").mockRejectedValue(new Error("refused"));

  await runJobs(app, "convert");

  expect(listJobStates(app)).toEqual(["succeeded"]);
});

test("the session's Cancel action cancels the job", async () => {
  const app = await launchRuntime();
  app.services.api.setMode("slow");
  const completion = runJobs(app, "generate");
  await app.services.yieldToEventLoop();

  app.services.backgroundRunner.session.onCancel();
  await completion;

  expect(listJobStates(app)).toEqual(["cancelled"]);
});
