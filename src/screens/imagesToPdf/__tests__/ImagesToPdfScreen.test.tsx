import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { advanceClock, pressButton, pressControl } from "../../../../tests/support/interactions";
import {
  createColorImages,
  findButton,
  pauseDecoding,
  readPdfPages,
  renderWithImages,
} from "../../../../tests/support/pdfTools";
import { renderApp } from "../../../../tests/support/renderApp";
import { createNotePhoto, writePickedFiles } from "../../../../tests/support/sampleFiles";
import { seedImages } from "../../../../tests/support/seedLibrary";
import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";

const route = "/images-to-pdf";
const renderWithColorImages = async () => renderWithImages(await createColorImages());
const listFilesIn = (services, directory) =>
  listStoredFiles(services).filter((path) => path.startsWith(`documents/${directory}/`));

async function exportAndShare(services) {
  await pressButton("Export PDF");
  await pressButton("Share");
  await waitFor(() => expect(services.fileExporter.shareFiles).toHaveBeenCalled());
  return services.fileExporter.shareFiles.mock.lastCall[0][0];
}

async function selectOption(name) {
  await pressButton("PDF options");
  await pressControl("radio", name);
  await pressButton("Done");
}

async function setTarget(kilobytesText) {
  await pressButton("PDF options");
  await pressControl("switch", "Keep under a size");
  await pressControl("radio", "KB");
  await userEvent.paste(screen.getByLabelText("The PDF at most"), kilobytesText);
  await pressButton("Done");
}

describe("adding pages", () => {
  test("asks the picker for no more than the remaining capacity", async () => {
    const { services } = await renderWithColorImages();

    await pressButton("Photos");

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
    const services = createTestServices();
    const [{ buffer }] = await createColorImages();
    await seedImages(services, ["a lighthouse"], buffer);
    await renderApp({ route, services });

    await pressButton("Library");
    await pressControl("checkbox", "a lighthouse");
    await pressButton("Add 1 image");

    expect(await findButton("Rotate page 1")).toBeOnTheScreen();
  });

  test("names an empty image, which can be removed without losing the rest", async () => {
    const emptyImage = { name: "empty.jpg", buffer: Buffer.alloc(0) };
    await renderWithImages([emptyImage, ...(await createColorImages())]);
    expect(screen.getByText("“empty.jpg” can't be read")).toBeOnTheScreen();

    await pressButton("Remove");

    expect(screen.getByText("3 pages")).toBeOnTheScreen();
    expect(await findButton("Export PDF")).toBeEnabled();
  });

  test("reports a picker failure", async () => {
    const { services } = await renderApp({ route });
    services.imagePicker.pickPhotos.mockRejectedValueOnce(new Error("copy failed"));

    await pressButton("Choose photos");

    expect(
      await screen.findByText("Your selection couldn't be loaded. Try again"),
    ).toBeOnTheScreen();
  });
});

describe("editing", () => {
  test("a page's menu moves it without dragging", async () => {
    await renderWithColorImages();

    await pressButton("Page 1, red.png");
    await pressButton("Move to end");

    expect(await findButton("Page 3, red.png")).toBeOnTheScreen();
  });

  test("a rotated image turns its page with Auto orientation", async () => {
    const { services } = await renderWithColorImages();
    await selectOption("Auto");

    await pressButton("Rotate page 2");

    const pages = await readPdfPages((await exportAndShare(services)).uri);
    expect(pages.map((page) => page.width)).toEqual([595, 842, 595]);
  });

  test("remembers the options across a restart", async () => {
    const { services } = await renderWithColorImages();
    await selectOption("Letter");

    await renderApp({ route, services });

    expect(screen.getByText("Letter · Portrait · Small margin · Medium quality")).toBeOnTheScreen();
  });

  test("shows a size estimate in the options", async () => {
    await renderWithColorImages();

    await pressButton("PDF options");

    expect(await screen.findByText(/^About \d+ KB$/)).toBeOnTheScreen();
  });

  test("explains an unusable file name as it is typed", async () => {
    await renderWithColorImages();
    await pressButton("PDF options");

    await userEvent.type(screen.getByLabelText("File name"), "/", { skipBlur: true });

    expect(await screen.findByText(/^A file name can't contain/)).toBeOnTheScreen();
  });

  test("Export reopens the options when the file name is unusable", async () => {
    await renderWithColorImages();
    await pressButton("PDF options");
    await userEvent.paste(screen.getByLabelText("File name"), "notes/2027");
    await pressButton("Close");

    await pressButton("Export PDF");

    expect(await screen.findByText(/^A file name can't contain/)).toBeOnTheScreen();
  });

  test("switching the size limit off discards its invalid text", async () => {
    await renderWithColorImages();
    await setTarget("abc");

    await pressControl("switch", "Keep under a size");
    await pressButton("Done");

    expect(
      await screen.findByText("A4 · Portrait · Small margin · Medium quality"),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("The PDF at most")).not.toBeOnTheScreen();
  });

  test("a remembered size limit can be switched off", async () => {
    const { services } = await renderWithColorImages();
    await setTarget("200");
    await renderApp({ route, services });
    await pressButton("PDF options");

    await pressControl("switch", "Keep under a size");

    expect(screen.getByRole("switch", { name: "Keep under a size" })).not.toBeChecked();
  });

  test("rejects an ambiguous target with the reason", async () => {
    await renderWithColorImages();

    await setTarget("1,000");

    expect(await screen.findByText(/could mean 1 or 1000/)).toBeOnTheScreen();
  });
});

describe("exporting", () => {
  test("shares the PDF under a name in any script", async () => {
    const { services } = await renderWithColorImages();
    await pressButton("PDF options");
    await userEvent.paste(screen.getByLabelText("File name"), " 物理 ノート.PDF ");
    await pressButton("Done");

    expect((await exportAndShare(services)).name).toBe("物理 ノート.pdf");
  });

  test("keeps the PDF under a size", async () => {
    const { services } = await renderWithImages([await createNotePhoto({ width: 2480 })]);
    await setTarget("100");

    const { uri } = await exportAndShare(services);

    expect(services.fileSystem.getFileSize(uri)).toBeLessThanOrEqual(100_000);
  });

  test("says when the size cannot be reached", async () => {
    await renderWithImages([await createNotePhoto()]);
    await setTarget("2");

    await pressButton("Export PDF");

    expect(await screen.findByText(/^Couldn't reach 2 KB/)).toBeOnTheScreen();
  });

  test("Cancel keeps the pages and leaves no PDF", async () => {
    const { services } = await renderWithColorImages();
    const resumeDecoding = pauseDecoding(services);
    await pressButton("Export PDF");

    advanceClock(1000);
    await pressButton("Cancel");
    resumeDecoding();

    expect(await findButton("Export PDF")).toBeEnabled();
    expect(listFilesIn(services, "pdfs")).toEqual([]);
  });

  test("a full disk shows its message, and Retry then succeeds", async () => {
    const { services } = await renderWithColorImages();
    jest.spyOn(services.fileSystem, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
    await pressButton("Export PDF");
    await screen.findByText(/^Your phone is out of storage/);

    await pressButton("Retry");

    expect(await screen.findByText("Your PDF is ready")).toBeOnTheScreen();
  });

  test("shows the result after a cold start", async () => {
    const { services } = await renderWithColorImages();
    await exportAndShare(services);

    await renderApp({ route, services });

    expect(await screen.findByText("Your PDF is ready")).toBeOnTheScreen();
  });

  test("leaving after an export deletes the input copies", async () => {
    const { services } = await renderWithColorImages();
    await exportAndShare(services);
    await pressButton("Close");

    await pressButton("Back");

    await waitFor(() => expect(listFilesIn(services, "inputs")).toEqual([]));
  });

  test("Too big? Compress it opens the compressor with the PDF", async () => {
    await renderWithColorImages();
    await pressButton("Export PDF");

    await pressButton("Too big? Compress it");

    expect(await screen.findByText(/^\d+ KB · 3 pages$/)).toBeOnTheScreen();
  });
});
