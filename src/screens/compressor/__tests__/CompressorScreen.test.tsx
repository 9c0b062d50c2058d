import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { advanceClock, pressButton, pressControl } from "../../../../tests/support/interactions";
import { findButton, pauseDecoding, renderWithPdfs } from "../../../../tests/support/pdfTools";
import { renderApp } from "../../../../tests/support/renderApp";
import {
  createEncryptedPdf,
  createScanPdf,
  createSignedPdf,
  createTextPdf,
} from "../../../../tests/support/sampleFiles";
import { listStoredFiles } from "../../../../tests/support/testServices";

const route = "/compressor";

let firstScan;
let secondScan;
beforeAll(async () => {
  firstScan = await createScanPdf({ name: "First.pdf", width: 1400 });
  secondScan = { ...firstScan, name: "Second.pdf" };
});

async function renderFinishedBatch(samples) {
  const result = await renderWithPdfs(samples);
  await pressButton("Start");
  await findButton("Change size");
  return result;
}

async function renderPausedBatch() {
  const result = await renderWithPdfs([firstScan, secondScan]);
  const resumeDecoding = pauseDecoding(result.services);
  await pressButton("Start");
  await screen.findByText(/^Compressing/);
  return { ...result, resumeDecoding };
}

describe("adding files", () => {
  test("shows each file's size and page count", async () => {
    await renderWithPdfs([firstScan]);

    expect(screen.getByText(/^1\.\d MB · 2 pages$/)).toBeOnTheScreen();
  });

  test("leaves out the 11th file with a message", async () => {
    await renderWithPdfs(Array(11).fill(await createTextPdf({ pageCount: 1 })));

    expect(
      screen.getByText("You can compress up to 10 PDFs at a time. 1 file left out"),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Password-protected PDFs aren't supported", createEncryptedPdf],
    ["This file is damaged or isn't a PDF", () => ({ name: "a.pdf", buffer: Buffer.from("text") })],
  ])("a row that says %j does not stop the others", async (message, createSample) => {
    await renderFinishedBatch([await createSample(), firstScan]);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await findButton("Share First.pdf")).toBeOnTheScreen();
  });

  test("a signed PDF starts only after Compress anyway", async () => {
    await renderWithPdfs([await createSignedPdf()]);
    expect(await findButton("Start")).toBeDisabled();

    await pressButton("Compress anyway: Contract.pdf");
    await pressButton("Start");

    expect(await findButton("Share Contract.pdf")).toBeOnTheScreen();
  });
});

describe("while running", () => {
  test("a progress update renders only its own row", async () => {
    const { app, services, resumeDecoding } = await renderPausedBatch();
    const [{ jobId, file }] = app.stores.compressionDraft.getState().inputs;
    const status = app.stores.jobs.getState()[jobId];
    // A row resolves its thumbnail each time that it renders.
    const getDisplayUri = jest.spyOn(services.fileSystem, "getDisplayUri");

    act(() => app.stores.jobs.setState({ [jobId]: { ...status, progress: { percent: 64 } } }));
    resumeDecoding();

    expect(getDisplayUri.mock.calls).toEqual([
      [services.fileSystem.getDocumentUri(file.thumbnailPath)],
    ]);
  });

  test("cancelling one row lets the next one finish", async () => {
    const { resumeDecoding } = await renderPausedBatch();

    await pressButton("Cancel First.pdf");
    resumeDecoding();

    await findButton("Share Second.pdf");
    expect(screen.getByText(/^Cancelled/)).toBeOnTheScreen();
  });

  test("Cancel all leaves no output", async () => {
    const { services, resumeDecoding } = await renderPausedBatch();

    advanceClock(1000);
    await pressButton("Cancel all");
    resumeDecoding();

    await findButton("Start");
    expect(listStoredFiles(services).filter((path) => !path.includes("/inputs/"))).toEqual([]);
  });

  test("a job that was killed shows as interrupted, and Retry finishes it", async () => {
    const { app, services, resumeDecoding } = await renderPausedBatch();
    resumeDecoding();
    await act(() => app.jobRunner.cancelAllJobs());
    await services.database.executeScript("UPDATE pdf_jobs SET state = 'running'");
    await renderApp({ route, services });
    expect(screen.getAllByText("Interrupted when Sparkfold closed")).toHaveLength(2);

    await pressButton("Retry First.pdf");

    expect(await findButton("Share First.pdf")).toBeOnTheScreen();
  });
});

describe("results", () => {
  async function renderMissedTarget() {
    await renderWithPdfs([await createTextPdf()]);
    await pressControl("radio", "KB");
    await pressButton("Start");
    await findButton("Share Essay.pdf");
  }

  test("a missed target shows the best size and the reason", async () => {
    await renderMissedTarget();

    expect(screen.getByText(/^Best size \d+ KB$/)).toBeOnTheScreen();
    expect(screen.getByText("Couldn't reach 1 KB. Mostly text and fonts.")).toBeOnTheScreen();
  });

  test("Compare is hidden when no image changed", async () => {
    await renderMissedTarget();

    expect(screen.queryByRole("button", { name: "Compare Essay.pdf" })).not.toBeOnTheScreen();
  });

  test("Share all shares every output under its own name", async () => {
    const { services } = await renderFinishedBatch([firstScan, secondScan]);

    await pressButton("Share all");

    await waitFor(() => expect(services.fileExporter.shareFiles).toHaveBeenCalled());
    const names = services.fileExporter.shareFiles.mock.lastCall[0].map((file) => file.name);
    expect(names.sort()).toEqual(["First (compressed).pdf", "Second (compressed).pdf"]);
  });

  test("Change size runs the same file again with a preset", async () => {
    const { app } = await renderFinishedBatch([firstScan]);

    await pressButton("Change size");
    await pressControl("radio", "Preset");
    await pressControl("radio", "High compression");
    await pressButton("Start");

    await findButton("Share First.pdf");
    const [second, first] = await app.library.documents.listPage({
      query: "",
      offset: 0,
      limit: 2,
    });
    expect(second.outputBytes).toBeLessThan(first.outputBytes);
  });

  test("shows the results after a cold start", async () => {
    const { services } = await renderFinishedBatch([firstScan]);

    await renderApp({ route, services });

    expect(await findButton("Share First.pdf")).toBeOnTheScreen();
  });

  test("leaving a finished batch deletes the input copies", async () => {
    const { services } = await renderFinishedBatch([firstScan]);

    await pressButton("Back");

    expect(listStoredFiles(services).filter((path) => path.includes("/inputs/"))).toEqual([]);
  });
});

describe("Compare", () => {
  test("a screen reader can move the divider", async () => {
    await renderFinishedBatch([firstScan]);
    await pressButton("Compare First.pdf");

    fireEvent(await screen.findByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 65 });
  });

  test("says when the document no longer exists", async () => {
    await renderApp({ route: "/compare/deleted-id" });

    expect(await screen.findByText("This PDF is no longer in your Library.")).toBeOnTheScreen();
  });
});
