import { expect, test } from "../support/fixtures";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

async function selectOption(page, picker, option) {
  await page.getByRole("button", { name: `${picker}:` }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

async function fillBuilder(page) {
  await getField(page, "Subject").fill("a cat on a windowsill");
  await selectOption(page, "Style", "Watercolor");
  await selectOption(page, "Lighting", "Golden hour");
  await selectOption(page, "Framing", "Close-up");
  await selectOption(page, "Colour palette", "Pastel");
  await getField(page, "Negative terms").fill("text");
}

test.beforeEach(({ preview }) => preview.openRoute("/prompt-builder"));

test("form, pickers and presets", async ({ page, preview }) => {
  await preview.captureScreen("builder-empty");
  await preview.pressButton("Use in generator");
  await preview.captureScreen("builder-subject-required");

  await fillBuilder(page);
  await preview.captureScreen("builder-filled");
  for (const picker of ["style", "lighting", "palette"]) {
    await page.getByRole("button", { name: `${picker}:` }).click();
    await preview.captureScreen(`builder-picker-${picker}`);
    await preview.pressButton("Close");
  }

  await preview.pressButton("Mood: Any");
  await getField(page, "Your own mood").fill("lazy Sunday afternoon");
  await preview.captureScreen("builder-picker-custom");
  await preview.pressButton("Done");

  await preview.pressButton("Save preset");
  await getField(page, "Preset name").fill("Window cat");
  await preview.captureScreen("builder-preset-save");
  await preview.pressButton("Save");
  await expect(page.getByText("Editing “Window cat”")).toBeVisible();
  await preview.captureScreen("builder-preset-saved");
  await expect(page.getByText("Preset saved")).toBeHidden();
  await preview.pressButton("Save preset");
  await preview.captureScreen("builder-preset-update");
});

test("Enhance and the length limit", async ({ page, preview }) => {
  await fillBuilder(page);

  await preview.setApiMode("slow");
  await preview.pressButton("Enhance with AI");
  await preview.captureScreen("builder-enhance-running");
  await preview.pressButton("Cancel");

  await preview.setApiMode("safety_blocked");
  await preview.pressButton("Enhance with AI");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await preview.captureScreen("builder-enhance-failed");

  await preview.setApiMode("normal");
  await preview.pressButton("Retry");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await preview.captureScreen("builder-enhance-done");
  await preview.pressButton("Undo");

  await preview.setSwitch("isOffline", true);
  await preview.captureScreen("builder-offline");
  await preview.setSwitch("isOffline", false);

  await getField(page, "Extra details").fill("lace curtains moving in the breeze, ".repeat(27));
  await preview.captureScreen("builder-truncated");
});

test("a prompt offered by the generator", async ({ page, preview }) => {
  await preview.pressButton("Shuffle");
  await preview.pressButton("Use in generator");
  await getField(page, "Prompt").fill("a lighthouse at dusk");
  await preview.pressButton("Open Prompt Builder");
  await preview.captureScreen("builder-offered-prompt");
  await preview.pressButton("Clear all");
  await preview.captureScreen("builder-clear");
});
