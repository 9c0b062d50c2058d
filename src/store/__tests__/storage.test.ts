import {
  JOB_DRAFTS,
  killDuringJob,
  launchRuntime,
  runJobs,
} from "../../../tests/support/jobDrafts";
import { createTestServices, listStoredFiles } from "../../../tests/support/testServices";
import { exportDocument } from "../../lib/library/exportFiles";
import { fetchLatestPosts } from "../feeds";
import { retryInterruptedJobs } from "../interruptedJobs";
import { clearCache, deleteAllData } from "../storage";

jest.mock("react-native", () => ({ AppState: { currentState: "active" } }));

async function launchWithRecords() {
  const app = await launchRuntime();
  await runJobs(app, "generate");
  await runJobs(app, "convert");
  await runJobs(app, "compress");
  return app;
}

async function fillCache(app) {
  const [document] = await app.library.documents.listPage({ query: "", offset: 0, limit: 1 });
  await exportDocument(app.services.fileSystem, document);
  await fetchLatestPosts(app);
}

describe("clearCache", () => {
  test("deletes the cached files and no others", async () => {
    const app = await launchWithRecords();
    const expectedFiles = listStoredFiles(app.services);
    await fillCache(app);

    await clearCache(app);

    expect(listStoredFiles(app.services)).toEqual(expectedFiles);
  });

  test("lets a running job finish", async () => {
    const app = await launchRuntime();
    await JOB_DRAFTS.compress.fillDraft(app);
    const { decodeImage } = app.services.imageCodec;
    app.services.imageCodec.decodeImage = (...parameters) =>
      clearCache(app).then(() => decodeImage(...parameters));

    await JOB_DRAFTS.compress.startJobs(app);

    expect(await app.library.documents.countRecords("")).toBe(1);
  });

  test("lets an interrupted job be retried", async () => {
    const services = createTestServices();
    await killDuringJob(services, "convert");
    const app = await launchRuntime(services);

    await clearCache(app);
    await retryInterruptedJobs(app, "convert");

    expect(await app.library.documents.countRecords("")).toBe(1);
  });
});

describe("deleteAllData", () => {
  test("leaves no file", async () => {
    const app = await launchWithRecords();
    await fillCache(app);

    await deleteAllData(app);

    expect(listStoredFiles(app.services)).toEqual([]);
  });

  test.each(["generation_jobs", "generated_images", "pdf_jobs"])(
    "leaves no row in %s",
    async (table) => {
      const app = await launchWithRecords();

      await deleteAllData(app);

      expect(await app.library.connection.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
    },
  );

  test("leaves no draft, setting or cached feed", async () => {
    const app = await launchWithRecords();
    await fillCache(app);

    await deleteAllData(app);

    expect([...app.services.keyValueStore.items.keys()]).toEqual([]);
  });

  test("aborts a running job", async () => {
    const app = await launchRuntime();
    app.services.api.setMode("slow");
    const generateSpy = jest.spyOn(app.services.api, "generateImages");
    runJobs(app, "generate");
    await app.services.yieldToEventLoop();

    await deleteAllData(app);

    expect(generateSpy.mock.lastCall[1].aborted).toBe(true);
  });
});
