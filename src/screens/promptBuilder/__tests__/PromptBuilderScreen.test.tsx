import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { clearPromptDraft, loadPresetIntoBuilder } from "../../../store/promptDraft";

const route = "/prompt-builder";
const findButton = (name) => screen.findByRole("button", { name });

async function renderBuilder(options = {}) {
  const result = await renderApp({ route, ...options });
  await userEvent.paste(screen.getByLabelText("Subject"), "a cat");
  await userEvent.paste(screen.getByLabelText("Negative terms"), "text");
  return result;
}

async function savePreset(name, buttonName = "Save") {
  await pressButton("Save preset");
  await userEvent.paste(await screen.findByLabelText("Preset name"), name);
  await pressButton(buttonName);
}

const listPresets = (app) => app.library.presets.listPage({ query: "", offset: 0, limit: 10 });

test("requires a subject", async () => {
  await renderApp({ route });

  await pressButton("Use in generator");

  expect(await screen.findByText("Describe a subject first")).toBeOnTheScreen();
});

test("previews a picker's custom value", async () => {
  await renderBuilder();

  await pressButton("Mood: Any");
  await userEvent.type(screen.getByLabelText("Your own mood"), "very sleepy", {
    submitEditing: true,
  });

  expect(await screen.findByText("a cat, very sleepy mood, avoid: text")).toBeOnTheScreen();
});

test("Clear unsets a picker", async () => {
  await renderBuilder();
  await pressButton("Shuffle");

  await pressButton(/^Mood:/);
  await pressButton("Clear");

  expect(await findButton("Mood: Any")).toBeOnTheScreen();
});

test("warns when the prompt is cut", async () => {
  await renderBuilder();

  await userEvent.paste(screen.getByLabelText("Extra details"), "a".repeat(1000));

  expect(screen.getByText(/^Cut to fit 1,000 characters/)).toBeOnTheScreen();
});

test("refuses negative terms that leave no room for the subject", async () => {
  await renderBuilder();
  await userEvent.paste(screen.getByLabelText("Negative terms"), "a".repeat(901));

  await pressButton("Use in generator");

  expect(await screen.findByText("Use at most 900 characters")).toBeOnTheScreen();
});

test("Copy puts the assembled prompt on the clipboard", async () => {
  const setStringAsync = jest.spyOn(require("expo-clipboard"), "setStringAsync");
  await renderBuilder();

  await pressButton("Copy");

  await screen.findByText("Prompt copied");
  expect(setStringAsync).toHaveBeenCalledWith("a cat, avoid: text");
});

test("keeps the draft across a restart", async () => {
  const { services } = await renderBuilder();

  await renderApp({ route, services });

  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("a cat");
});

test("Clear all empties the fields after confirmation", async () => {
  await renderBuilder();

  await pressButton("Clear all");
  await pressButton("Clear prompt");

  expect(await screen.findByLabelText("Subject")).toHaveDisplayValue("");
});

describe("with the generator", () => {
  async function openBuilderWithPrompt(prompt) {
    await userEvent.paste(await screen.findByLabelText("Prompt"), prompt);
    await pressButton("Open Prompt Builder");
  }

  test("an empty draft starts from the generator's prompt", async () => {
    await renderApp({ route: "/generator" });

    await openBuilderWithPrompt("a red fox, avoid: snow");

    expect(await screen.findByLabelText("Subject")).toHaveDisplayValue("a red fox");
    expect(screen.getByLabelText("Negative terms")).toHaveDisplayValue("snow");
  });

  test("the generator's prompt replaces a draft only on request", async () => {
    await renderBuilder();
    await pressButton("Use in generator");
    await openBuilderWithPrompt("a red fox");
    expect(await screen.findByLabelText("Subject")).toHaveDisplayValue("a cat");

    await pressButton("Replace");

    expect(screen.getByLabelText("Subject")).toHaveDisplayValue("a red fox");
  });

  test("going back and forth stacks no copy of the builder", async () => {
    await renderBuilder();

    await pressButton("Use in generator");
    await pressButton("Open Prompt Builder");

    await findButton("Use in generator");
    expect(screen.getAllByLabelText("Subject", { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe("presets", () => {
  async function renderWithSavedPreset() {
    const result = await renderBuilder();
    await savePreset("Window cat");
    await screen.findByText("Editing “Window cat”");
    const [preset] = await listPresets(result.app);
    return { ...result, preset };
  }

  test("rejects a blank name", async () => {
    await renderBuilder();

    await savePreset("   ");

    expect(await screen.findByText("Enter a name")).toBeOnTheScreen();
  });

  test("a saved preset reopens with its fields", async () => {
    const { app, preset } = await renderWithSavedPreset();
    await act(async () => clearPromptDraft(app.stores));

    await act(async () => loadPresetIntoBuilder(app.stores, preset));

    expect(screen.getByLabelText("Subject")).toHaveDisplayValue("a cat");
  });

  test.each([
    ["Update", ["Renamed"]],
    ["Save as new", ["Renamed", "Window cat"]],
  ])("%s on an open preset leaves the presets %j", async (buttonName, expectedNames) => {
    const { app } = await renderWithSavedPreset();

    await savePreset("Renamed", buttonName);

    await screen.findByText("Editing “Renamed”");
    expect((await listPresets(app)).map((preset) => preset.name)).toEqual(expectedNames);
  });

  test("keeps the fields as an unsaved draft when the open preset is deleted", async () => {
    const { app, preset } = await renderWithSavedPreset();

    await act(() => app.library.presets.deleteRecords([preset.id]));

    await waitFor(() => expect(screen.queryByText("Editing “Window cat”")).not.toBeOnTheScreen());
    expect(screen.getByText("a cat, avoid: text")).toBeOnTheScreen();
  });
});

describe("Enhance with AI", () => {
  test("rewrites the description and keeps the negative terms", async () => {
    await renderBuilder();

    await pressButton("Enhance with AI");

    expect(await screen.findByText(/cat.{20,}, avoid: text$/)).toBeOnTheScreen();
  });

  test("Undo restores the assembled prompt", async () => {
    await renderBuilder();
    await pressButton("Enhance with AI");

    await pressButton("Undo");

    expect(screen.getByText("a cat, avoid: text")).toBeOnTheScreen();
  });

  test("Cancel aborts the request", async () => {
    const { services } = await renderBuilder({ apiMode: "slow" });
    const enhancePrompt = jest.spyOn(services.api, "enhancePrompt");
    await pressButton("Enhance with AI");

    await pressButton("Cancel");

    await findButton("Enhance with AI");
    expect(enhancePrompt.mock.lastCall[1].aborted).toBe(true);
  });

  test("a failure shows the banner and keeps the text", async () => {
    await renderBuilder({ apiMode: "rate_limited" });

    await pressButton("Enhance with AI");

    expect(await screen.findByText("Busy, try again shortly")).toBeOnTheScreen();
    expect(screen.getByText("a cat, avoid: text")).toBeOnTheScreen();
  });

  test("is disabled offline, with the reason", async () => {
    await renderBuilder({ isOnline: false });

    expect(await findButton("Enhance with AI")).toBeDisabled();
    expect(screen.getByText("You're offline. Enhance needs a connection.")).toBeOnTheScreen();
  });
});
