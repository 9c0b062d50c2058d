import { expect, test } from "../support/fixtures";
import { exportNotes, pickScans } from "../support/libraryContent";
import { pauseDecoding } from "../support/pdfTools";

test("home: Create with and without an ad", async ({ page, preview }) => {
  await preview.openRoute("/");
  await preview.captureScreen("home-create");

  await preview.setSwitch("hasAd", true);
  await preview.openRoute("/explore?section=posts");
  await expect(page.getByText("Light is half of your prompt")).toBeVisible();
  await page.getByRole("tab", { name: "Create" }).click();
  await preview.captureScreen("home-create-ad");
});

test("home: Tools empty, with a running job, and after an interruption", async ({
  page,
  preview,
}) => {
  await preview.openRoute("/tools");
  await preview.captureScreen("home-tools-empty");

  await exportNotes(page, preview, "Physics notes");
  await pickScans(preview, ["Transcript.pdf", "Lease.pdf"]);
  await expect(page.getByRole("button", { name: "Start" })).toBeEnabled();
  await pauseDecoding(page, 1);
  await preview.pressButton("Start");
  await preview.pressButton("Back");
  await page.getByRole("tab", { name: "Tools" }).click();
  await preview.captureScreen("home-tools-running");

  await preview.openRoute("/tools");
  await expect(page.getByText("Compression was interrupted")).toBeVisible();
  await preview.captureScreen("home-tools-interrupted");
});

test("home: unknown link", async ({ page, preview }) => {
  await preview.openRoute("/unknown");
  await expect(page.getByText("This link leads nowhere")).toBeVisible();
  await preview.captureScreen("home-not-found");
});
