import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createColorImages,
  findButton,
  pauseDecoding,
  pressAfterDoubleTapInterval,
  readPdfPages,
  renderWithImages,
} from "../../../../tests/support/pdfTools";
import { renderApp } from "../../../../tests/support/renderApp";
import { createNotePhoto, writePickedFiles } from "../../../../tests/support/sampleFiles";
import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";
import { startGeneration } from "../../../store/generatorDraft";

const route = "/images-to-pdf";
const renderWithColorImages = async () => renderWithImages(await createColorImages());
const listFilesIn = (services, directory) =>
  listStoredFiles(services).filter((path) => path.startsWith(`documents/${directory}/`));

async function exportAndShare({ user, services }) {
  await user.press(await findButton("Export PDF"));
  await user.press(await findButton("Share"));
  await waitFor(() => expect(services.fileExporter.shareFiles).toHaveBeenCalled());
  return services.fileExporter.shareFiles.mock.lastCall[0][0];
}

async function selectOption(user, name) {
  await user.press(await findButton("PDF options"));
  await user.press(screen.getByRole("radio", { name }));
  await user.press(await findButton("Done"));
}

async function setTarget(user, kilobytesText) {
  await user.press(await findButton("PDF options"));
  await user.press(screen.getByRole("switch", { name: "Keep under a size" }));
  await user.press(screen.getByRole("radio", { name: "KB" }));
  await user.paste(screen.getByLabelText("The PDF at most"), kilobytesText);
  await user.press(await findButton("Done"));
}

describe("adding pages", () => {
  test("asks the picker for no more than the remaining capacity", async () => {
    const { services, user } = await renderWithColorImages();

    await user.press(await findButton("Photos"));

    expect(services.imagePicker.pickPhotos).toHaveBeenLastCalledWith(97);
  });

  test("recovers photos that were picked while Android had destroyed the activity", async () => {
    const services = createTestServices();
    services.imagePicker.getPendingPhotos.mockResolvedValueOnce(
      writePickedFiles(services, await createColorImages()),
    );

    await renderApp({ route, services });

    expect(await findButton("Rotate page 3")).toBeOnTheScreen();
  });

  test("adds an image from the Library", async () => {
    const { app, user } = await renderApp({ route });
    app.stores.generatorDraft.setState({ prompt: "a lighthouse" });
    await act(() => startGeneration(app));

    await user.press(await findButton("Library"));
    await user.press(await screen.findByRole("checkbox", { name: "a lighthouse" }));
    await user.press(await findButton("Add 1 image"));

    expect(await findButton("Rotate page 1")).toBeOnTheScreen();
  });

  test("names an empty image, which can be removed without losing the rest", async () => {
    const emptyImage = { name: "empty.jpg", buffer: Buffer.alloc(0) };
    const { user } = await renderWithImages([emptyImage, ...(await createColorImages())]);
    expect(screen.getByText("“empty.jpg” can't be read")).toBeOnTheScreen();

    await user.press(await findButton("Remove"));

    expect(screen.getByText("3 pages")).toBeOnTheScreen();
    expect(await findButton("Export PDF")).toBeEnabled();
  });

  test("reports a picker failure", async () => {
    const { services, user } = await renderApp({ route });
    services.imagePicker.pickPhotos.mockRejectedValueOnce(new Error("copy failed"));

    await user.press(await findButton("Choose photos"));

    expect(
      await screen.findByText("Your selection couldn't be loaded. Try again"),
    ).toBeOnTheScreen();
  });
});

describe("editing", () => {
  test("a page's menu moves it without dragging", async () => {
    const { user } = await renderWithColorImages();

    await user.press(await findButton("Page 1, red.png"));
    await user.press(await findButton("Move to end"));

    expect(await findButton("Page 3, red.png")).toBeOnTheScreen();
  });

  test("a rotated image turns its page with Auto orientation", async () => {
    const { user, services } = await renderWithColorImages();
    await selectOption(user, "Auto");

    await user.press(await findButton("Rotate page 2"));

    const pages = await readPdfPages((await exportAndShare({ user, services })).uri);
    expect(pages.map((page) => page.width)).toEqual([595, 842, 595]);
  });

  test("remembers the options across a restart", async () => {
    const { user, services } = await renderWithColorImages();
    await selectOption(user, "Letter");

    await renderApp({ route, services });

    expect(screen.getByText("Letter · Portrait · Small margin · Medium quality")).toBeOnTheScreen();
  });

  test("shows a size estimate in the options", async () => {
    const { user } = await renderWithColorImages();

    await user.press(await findButton("PDF options"));

    expect(await screen.findByText(/^About \d+ KB$/)).toBeOnTheScreen();
  });

  test("Export reopens the options when the file name is unusable", async () => {
    const { user } = await renderWithColorImages();
    await user.press(await findButton("PDF options"));
    await user.paste(screen.getByLabelText("File name"), "notes/2027");
    await user.press(await findButton("Close"));

    await user.press(await findButton("Export PDF"));

    expect(await screen.findByText(/^A file name can't contain/)).toBeOnTheScreen();
  });

  test("rejects an ambiguous target with the reason", async () => {
    const { user } = await renderWithColorImages();

    await setTarget(user, "1,000");

    expect(await screen.findByText(/could mean 1 or 1000/)).toBeOnTheScreen();
  });
});

describe("exporting", () => {
  test("shares the PDF under a name in any script", async () => {
    const { user, services } = await renderWithColorImages();
    await user.press(await findButton("PDF options"));
    await user.paste(screen.getByLabelText("File name"), " 物理 ノート.PDF ");
    await user.press(await findButton("Done"));

    expect((await exportAndShare({ user, services })).name).toBe("物理 ノート.pdf");
  });

  test("keeps the PDF under a size", async () => {
    const { user, services } = await renderWithImages([await createNotePhoto({ width: 2480 })]);
    await setTarget(user, "100");

    const { uri } = await exportAndShare({ user, services });

    expect(services.fileSystem.getFileSize(uri)).toBeLessThanOrEqual(100_000);
  });

  test("says when the size cannot be reached", async () => {
    const { user } = await renderWithImages([await createNotePhoto()]);
    await setTarget(user, "2");

    await user.press(await findButton("Export PDF"));

    expect(await screen.findByText(/^Couldn't reach 2 KB/)).toBeOnTheScreen();
  });

  test("Cancel keeps the pages and leaves no PDF", async () => {
    const { user, services } = await renderWithColorImages();
    const resumeDecoding = pauseDecoding(services);
    await user.press(await findButton("Export PDF"));

    pressAfterDoubleTapInterval(await findButton("Cancel"));
    resumeDecoding();

    expect(await findButton("Export PDF")).toBeEnabled();
    expect(listFilesIn(services, "pdfs")).toEqual([]);
  });

  test("a full disk shows its message, and Retry then succeeds", async () => {
    const { user, services } = await renderWithColorImages();
    jest.spyOn(services.fileSystem, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
    await user.press(await findButton("Export PDF"));
    await screen.findByText(/^Your phone is out of storage/);

    await user.press(await findButton("Retry"));

    expect(await screen.findByText("Your PDF is ready")).toBeOnTheScreen();
  });

  test("shows the result after a cold start", async () => {
    const { user, services } = await renderWithColorImages();
    await exportAndShare({ user, services });

    await renderApp({ route, services });

    expect(await screen.findByText("Your PDF is ready")).toBeOnTheScreen();
  });

  test("leaving after an export deletes the input copies", async () => {
    const { user, services } = await renderWithColorImages();
    await exportAndShare({ user, services });
    await user.press(await findButton("Close"));

    await user.press(await findButton("Back"));

    await waitFor(() => expect(listFilesIn(services, "inputs")).toEqual([]));
  });

  test("Too big? Compress it opens the compressor with the PDF", async () => {
    const { user } = await renderWithColorImages();
    await user.press(await findButton("Export PDF"));

    await user.press(await findButton("Too big? Compress it"));

    expect(await screen.findByText(/^\d+ KB · 3 pages$/)).toBeOnTheScreen();
  });
});
