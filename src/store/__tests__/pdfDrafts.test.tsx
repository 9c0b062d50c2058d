import {
  createScanPdf,
  createSolidImage,
  createTextPdf,
  writePickedFiles,
} from "../../../tests/support/sampleFiles";
import { createTestServices, listStoredFiles } from "../../../tests/support/testServices";
import { createAppRuntime } from "../appRuntime";
import { addRows, retryCompression, startCompression } from "../compressionActions";
import { removeRows } from "../compressionDraft";
import { addPages, startConversion } from "../conversionActions";
import { clearPages, getConversionState, rotatePage } from "../conversionDraft";
import { removeDeletedRecordsFromDrafts } from "../draftCleanup";
import { launchApp } from "../launch";
import { resetUserStores } from "../stores";

async function launchRuntime(services = createTestServices()) {
  const app = createAppRuntime(services);
  await launchApp(app);
  return app;
}

async function pickImages(app, count) {
  const image = await createSolidImage({ name: "red.png", color: "red", width: 30, height: 40 });
  return writePickedFiles(app.services, Array(count).fill(image));
}

async function launchWithPages(pageCount) {
  const app = await launchRuntime();
  await addPages(app, await pickImages(app, pageCount)).completion;
  return app;
}

async function launchWithRow(sample) {
  const app = await launchRuntime();
  await addRows(app, writePickedFiles(app.services, [sample])).completion;
  return app;
}

const getPages = (app) => app.stores.conversionDraft.getState().inputs;
const getRows = (app) => app.stores.compressionDraft.getState().inputs;
const listJobStates = (app) => Object.values(app.stores.jobs.getState()).map((job) => job.state);
const listDocuments = (app) => app.library.documents.listPage({ query: "", offset: 0, limit: 10 });

describe("the conversion draft", () => {
  test("leaves out the 101st image and deletes its copy", async () => {
    const app = await launchRuntime();
    const files = await pickImages(app, 101);

    const { excessCount, completion } = addPages(app, files);
    await completion;

    expect([getPages(app).length, excessCount]).toEqual([100, 1]);
    expect(app.services.fileSystem.getFileSize(files[100].uri)).toBeNull();
  });

  test("deletes its files when it is cleared", async () => {
    const app = await launchWithPages(2);

    await clearPages(app);

    expect(listStoredFiles(app.services)).toEqual([]);
  });

  test("an import that finishes after a reset leaves nothing", async () => {
    const app = await launchRuntime();
    const { imageCodec } = app.services;
    const { decodeImage } = imageCodec;
    imageCodec.decodeImage = (...parameters) => {
      resetUserStores(app.stores);
      return decodeImage(...parameters);
    };

    await addPages(app, await pickImages(app, 5)).completion;

    expect([...getPages(app), ...listStoredFiles(app.services)]).toEqual([]);
  });

  test("can be exported after a restart", async () => {
    const app = await launchRuntime((await launchWithPages(2)).services);

    await startConversion(app);

    expect(getConversionState(app.stores)).toBe("succeeded");
  });

  test("drops a page that a killed process was still loading", async () => {
    const { stores, services } = await launchRuntime();
    stores.conversionDraft.setState({ inputs: [{ id: "page", file: null, errorCode: null }] });

    expect(getPages(await launchRuntime(services))).toEqual([]);
  });

  test("a double start creates one job", async () => {
    const app = await launchWithPages(1);

    await Promise.all([startConversion(app), startConversion(app)]);

    expect(listJobStates(app)).toEqual(["succeeded"]);
  });

  test("gives the document a thumbnail with the first page's rotation", async () => {
    const app = await launchWithPages(1);
    rotatePage(app.stores, getPages(app)[0]);

    await startConversion(app);

    const [{ thumbnailUri }] = await listDocuments(app);
    expect(await app.services.imageCodec.decodeImage(thumbnailUri)).toMatchObject({
      width: 40,
      height: 30,
    });
  });

  test("marks the page whose file became unreadable before the export", async () => {
    const app = await launchWithPages(2);
    const { fileSystem } = app.services;
    fileSystem.deleteEntry(fileSystem.getDocumentUri(getPages(app)[1].file.path));

    await startConversion(app);

    expect(getPages(app).map((page) => page.errorCode)).toEqual([null, "unreadable_image"]);
  });

  test("loses its input copies when the exported document is deleted", async () => {
    const app = await launchWithPages(2);
    await startConversion(app);
    const [{ id }] = await listDocuments(app);
    await app.library.documents.deleteRecords([id]);

    await removeDeletedRecordsFromDrafts(app, [id]);

    expect(listStoredFiles(app.services)).toEqual([]);
  });
});

describe("the compression draft", () => {
  test("refuses a PDF over 200 MB without copying it", async () => {
    const app = await launchRuntime();
    const file = {
      uri: "file:///absent.pdf",
      name: "a.pdf",
      sizeBytes: 200_000_001,
      isTemporaryCopy: false,
    };

    await addRows(app, [file]).completion;

    expect(getRows(app)[0].errorCode).toBe("too_large");
  });

  test("a double start creates one job", async () => {
    const app = await launchWithRow(await createScanPdf({ width: 1400 }));

    await Promise.all([startCompression(app), startCompression(app)]);

    expect(listJobStates(app)).toEqual(["succeeded"]);
  });

  test("removing an active row cancels its job before deleting its input", async () => {
    const app = await launchWithRow(await createScanPdf({ width: 1400 }));
    void startCompression(app);

    await removeRows(app, getRows(app));

    expect(listJobStates(app)).toEqual(["cancelled"]);
    expect(listStoredFiles(app.services)).toEqual([]);
  });

  test("retries a row that failed on a full disk", async () => {
    const app = await launchWithRow(await createScanPdf({ width: 1400 }));
    jest.spyOn(app.services.fileSystem, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));
    await startCompression(app);

    await retryCompression(app);

    expect(listJobStates(app)).toEqual(["failed", "succeeded"]);
  });

  test("keeps one suffix on a file that is compressed again", async () => {
    const app = await launchWithRow(await createTextPdf({ name: "Essay (compressed).pdf" }));
    app.stores.compressionDraft.setState({ settings: { mode: "preset", preset: "low" } });

    await startCompression(app);

    expect(await listDocuments(app)).toMatchObject([{ fileName: "Essay (compressed).pdf" }]);
  });

  describe("with a Library document", () => {
    async function launchWithLibraryRow() {
      const app = await launchWithPages(1);
      await startConversion(app);
      const [document] = await listDocuments(app);
      const source = { name: document.fileName, recordId: document.id, path: document.outputPath };
      await addRows(app, [source]).completion;
      return { app, document, source };
    }

    test("adds it only once", async () => {
      const { app, source } = await launchWithLibraryRow();

      await addRows(app, [source]).completion;

      expect(getRows(app)).toHaveLength(1);
    });

    test("removing its row keeps its file", async () => {
      const { app, document } = await launchWithLibraryRow();

      await removeRows(app, getRows(app));

      expect(app.services.fileSystem.getFileSize(document.outputUri)).toBe(document.outputBytes);
    });

    test("deleting it removes its row", async () => {
      const { app, document } = await launchWithLibraryRow();

      await removeDeletedRecordsFromDrafts(app, [document.id]);

      expect(getRows(app)).toEqual([]);
    });
  });
});
