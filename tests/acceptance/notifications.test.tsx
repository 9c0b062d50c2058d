import { act, screen, waitFor } from "@testing-library/react-native";

import { setAppState } from "../support/appState";
import { pressButton, pressControl } from "../support/interactions";
import { killDuringJob, launchRuntime, runJobs } from "../support/jobDrafts";
import { pauseDecoding, renderWithPdfs } from "../support/pdfTools";
import { renderApp } from "../support/renderApp";
import { createScanPdf } from "../support/sampleFiles";
import { createTestServices } from "../support/testServices";

const RESULT_BUTTONS = [
  ["generate", "Result 2 of 2"],
  ["convert", "Save to files"],
  ["compress", /^Compare/],
];

test('one "Compression finished" notification arrives when the app is backgrounded during a batch', async () => {
  const pdf = await createScanPdf({ pageCount: 1, width: 1400 });
  const { services } = await renderWithPdfs([pdf, pdf]);
  const resumeDecoding = pauseDecoding(services);
  await pressControl("radio", "Preset");
  await pressButton("Start");

  setAppState("background");
  resumeDecoding();

  await waitFor(() => expect(services.backgroundRunner.session).toBeNull());
  expect(services.notifications.shownNotifications).toMatchObject([
    { title: "Compression finished", body: "2 PDFs ready" },
  ]);
});

test.each(RESULT_BUTTONS)(
  "a tap on the %s notification opens the result from a cold start",
  async (kind, name) => {
    const services = createTestServices();
    setAppState("background");
    await runJobs(await launchRuntime(services), kind);
    await waitFor(() => expect(services.notifications.shownNotifications).toHaveLength(1));

    services.notifications.pressNotification(services.notifications.shownNotifications[0]);
    await renderApp({ services });

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  },
);

test("a press that the OS reports again does not navigate again", async () => {
  const { services } = await renderApp();
  const reportPress = () =>
    act(async () => services.notifications.pressNotification({ id: "batch", route: "/generator" }));
  await reportPress();
  await pressButton("Back");

  await reportPress();

  expect(screen.getByRole("heading", { name: "Sparkfold" })).toBeVisible();
});

describe("after the app is killed during a job", () => {
  async function relaunchAfterKill(kind) {
    const services = createTestServices();
    await killDuringJob(services, kind);
    await renderApp({ services });
  }

  test.each([
    ["generate", "Generation was interrupted"],
    ["convert", "Export was interrupted"],
    ["compress", "Compression was interrupted"],
  ])("the next launch shows the %s job as interrupted", async (kind, expectedText) => {
    await relaunchAfterKill(kind);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each(RESULT_BUTTONS)("Retry completes the %s job", async (kind, name) => {
    await relaunchAfterKill(kind);

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });
});
