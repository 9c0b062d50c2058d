import { expect, test } from "../support/fixtures";
import { exportNotes, generateImages } from "../support/libraryContent";

test("settings: storage, denied notifications and deletion", async ({ page, preview }) => {
  await generateImages(page, preview, ["koi pond", "poppy field"]);
  await exportNotes(page, preview, "Physics notes");
  await preview.openRoute("/explore?section=posts");
  await expect(page.getByText("Light is half of your prompt")).toBeVisible();
  await preview.pressButton("Settings");
  await preview.captureScreen("settings");

  await preview.setSwitch("isPermissionDenied", true);
  await page.getByRole("switch", { name: "New posts" }).click();
  await preview.captureScreen("settings-denied");

  await preview.pressButton("Delete all data");
  await preview.captureScreen("settings-delete");
  await preview.pressButton("Delete everything");
  await expect(page.getByText("All data deleted")).toBeVisible();
  await preview.captureScreen("settings-deleted");
});

test("settings: about, privacy and licences", async ({ page, preview }) => {
  await preview.openRoute("/about");
  await preview.captureScreen("settings-about");
  await preview.pressButton("Privacy");
  await preview.captureScreen("settings-privacy");

  await preview.openRoute("/licenses");
  await preview.captureScreen("settings-licenses");
  await preview.pressButton("@expo/vector-icons");
  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
  await preview.captureScreen("settings-license-text");
});
