import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../../tests/support/interactions";
import { renderApp } from "../../../../tests/support/renderApp";
import { seedDocument, seedImages, seedPreset } from "../../../../tests/support/seedLibrary";
import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";
import { replaceDraftWithPrompt } from "../../../store/promptDraft";

async function renderSegment(segment, seedRecords) {
  const services = createTestServices();
  const records = await seedRecords(services);
  return { records, ...(await renderApp({ route: `/library?segment=${segment}`, services })) };
}

describe("Images", () => {
  const renderImages = (prompts = ["Café at dawn", "a red kite"]) =>
    renderSegment("images", (services) => seedImages(services, prompts));

  test("search shows only the matches", async () => {
    await renderImages();
    await screen.findByRole("button", { name: "a red kite" });

    fireEvent.changeText(screen.getByLabelText("Search by prompt"), "CAFE");

    await waitFor(() => expect(screen.queryByRole("button", { name: "a red kite" })).toBeNull());
    expect(screen.getByRole("button", { name: "Café at dawn" })).toBeOnTheScreen();
  });

  test("a search with no results names the query", async () => {
    await renderImages();

    fireEvent.changeText(screen.getByLabelText("Search by prompt"), "100%");

    expect(await screen.findByText("Nothing here matches “100%”.")).toBeVisible();
  });

  test("the grid loads thumbnails only", async () => {
    const services = createTestServices();
    const [image] = await seedImages(services, ["a red kite"]);
    const displayUriSpy = jest.spyOn(services.fileSystem, "getDisplayUri");

    await renderApp({ route: "/library", services });
    await screen.findByRole("button", { name: "a red kite" });

    expect(new Set(displayUriSpy.mock.calls.flat())).toEqual(new Set([image.thumbnailUri]));
  });

  test("a long press starts multi-select", async () => {
    const { user } = await renderImages();

    await user.longPress(await screen.findByRole("button", { name: "a red kite" }), {
      duration: 600,
    });

    expect(screen.getByRole("checkbox", { name: "a red kite" })).toBeChecked();
  });

  test("changing the segment ends multi-select", async () => {
    await renderImages();
    await pressButton("Select");

    await pressControl("tab", "Prompts");

    expect(screen.getByRole("heading", { name: "Library" })).toBeVisible();
  });

  test("Select all and Delete include the pages that are not loaded", async () => {
    const { services } = await renderImages(Array(200).fill("a red kite"));
    await pressButton("Select");

    await pressButton("Select all");
    await pressButton("Delete");
    await pressButton("Delete 200 images");

    await screen.findByText("200 images deleted");
    expect(listStoredFiles(services)).toEqual([]);
  });

  test("Share refuses more than 100 images", async () => {
    await renderImages(Array(101).fill("a red kite"));
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Share");

    expect(await screen.findByText("You can share up to 100 files at a time")).toBeOnTheScreen();
  });

  test("Save saves every selected image", async () => {
    const { services } = await renderImages();
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Save");

    await screen.findByText("2 images saved to your photos");
    expect(services.fileExporter.saveToPhotos).toHaveBeenCalledTimes(2);
  });
});

describe("Prompts", () => {
  test("Use opens the generator with the prompt", async () => {
    await renderSegment("presets", seedPreset);

    await pressButton("Use Window cat");

    expect(await screen.findByLabelText("Prompt")).toHaveDisplayValue("a cat, watercolor style");
  });

  test("a preset reopens in the builder", async () => {
    await renderSegment("presets", seedPreset);

    await pressButton("Window cat");

    expect(await screen.findByDisplayValue("a cat")).toBeVisible();
  });

  test("opening a preset asks before it replaces an unsaved prompt", async () => {
    const { app } = await renderSegment("presets", seedPreset);
    replaceDraftWithPrompt(app.stores, "an unsaved idea");

    await pressButton("Window cat");

    expect(await screen.findByText("Discard your unsaved prompt?")).toBeVisible();
  });

  test("a preset can be deleted", async () => {
    await renderSegment("presets", seedPreset);

    await pressButton("More actions for Window cat");
    await pressButton("Delete");
    await pressButton("Delete 1 prompt");

    expect(await screen.findByText("No prompts yet")).toBeVisible();
  });
});

describe("Documents", () => {
  const renderDocument = () =>
    renderSegment("documents", (services) => seedDocument(services, "Notes.pdf"));

  const renderDocumentWithoutFile = () =>
    renderSegment("documents", async (services) => {
      const document = await seedDocument(services, "Notes.pdf");
      services.fileSystem.deleteEntry(document.outputUri);
    });

  async function renameDocument(fileName) {
    await pressButton("More actions for Notes.pdf");
    await pressButton("Rename");
    fireEvent.changeText(await screen.findByLabelText("File name"), fileName);
    await pressButton("Save name");
  }

  test.each([
    ["Open", "openFile"],
    ["Save to files", "saveToFiles"],
  ])("%s uses the document's name", async (action, methodName) => {
    const { services } = await renderDocument();
    await pressButton("More actions for Notes.pdf");

    await pressButton(action);

    await waitFor(() =>
      expect(services.fileExporter[methodName]).toHaveBeenCalledWith(
        expect.objectContaining({ name: "Notes.pdf" }),
      ),
    );
  });

  test("a renamed document is shared under its new name", async () => {
    const { services } = await renderDocument();
    await renameDocument("物理 notes");

    await pressButton("More actions for 物理 notes.pdf");
    await pressButton("Share");

    await waitFor(() => expect(services.fileExporter.shareFiles).toHaveBeenCalled());
    const [[file]] = services.fileExporter.shareFiles.mock.lastCall;
    expect(decodeURIComponent(file.uri)).toMatch(/\/物理 notes\.pdf$/);
  });

  test("a compressed document can be compared with its original", async () => {
    await renderDocument();
    await pressButton("More actions for Notes.pdf");

    await pressButton("Compare");

    expect(await screen.findByLabelText("Original picture")).toBeOnTheScreen();
  });

  test("an unusable name is refused with its reason", async () => {
    await renderDocument();

    await renameDocument(".notes");

    expect(await screen.findByText("A file name can't start with a dot")).toBeVisible();
  });

  test("a document whose file is missing says so", async () => {
    await renderDocumentWithoutFile();

    expect(await screen.findByText("This file is no longer on this phone")).toBeOnTheScreen();
  });

  test("a document whose file is missing can be deleted", async () => {
    await renderDocumentWithoutFile();

    await pressButton("Notes.pdf");
    await pressButton("Delete");
    await pressButton("Delete 1 document");

    expect(await screen.findByText("No documents yet")).toBeVisible();
  });
});
