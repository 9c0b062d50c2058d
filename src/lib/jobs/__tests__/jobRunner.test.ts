import { createStore } from "zustand/vanilla";

import { createTestServices, listStoredFiles } from "../../../../tests/support/testServices";
import { createLibrary } from "../../library/library";
import { createGenerationJob } from "../generationJob";
import { createJobRunner } from "../jobRunner";

const REQUEST = { prompt: "a lighthouse", aspectRatio: "4:3", count: 2 };
const SUCCESS = { state: "succeeded", saveOutput: async () => undefined };

async function createRunner() {
  const services = createTestServices();
  const library = createLibrary(services);
  await library.openDatabase();
  const statuses = createStore(() => ({}));
  return {
    services,
    library,
    statuses,
    runner: createJobRunner(services, library.connection, statuses),
  };
}

function createJob(id, kind, execute = async () => SUCCESS) {
  return { id, kind, execute, insertRecord: async () => undefined };
}

/** Starts a job that stores one file, then runs until it is cancelled. */
function startBlockingJob({ runner, services }, id) {
  return new Promise((resolveStart) => {
    const job = createJob(id, "compress", async (context) => {
      const uri = context.createTemporaryUri("pdf");
      services.fileSystem.writeBase64(uri, "AAAA");
      await context.storeFile(uri, "pdf");
      resolveStart();
      await new Promise((resolve) => context.signal.addEventListener("abort", resolve));
      return SUCCESS;
    });
    runner.runBatch([job]);
  });
}

test("moves a job from queued through running to succeeded", async () => {
  const { runner, statuses } = await createRunner();
  const states = [];
  statuses.subscribe(({ first }) => states.push(first.state));

  await runner.runBatch([createJob("first", "convert")]);

  expect(states).toEqual(["queued", "running", "succeeded"]);
});

test("runs a generation while a PDF job is running", async () => {
  const context = await createRunner();
  await startBlockingJob(context, "pdf");

  await context.runner.runBatch([createJob("image", "generate")]);

  expect(context.statuses.getState()).toMatchObject({
    pdf: { state: "running" },
    image: { state: "succeeded" },
  });
});

test("cancels a queued job without waiting for the running one", async () => {
  const context = await createRunner();
  await startBlockingJob(context, "first");
  context.runner.runBatch([createJob("second", "convert")]);
  await context.services.yieldToEventLoop();

  await context.runner.cancelJobs(["second"]);

  expect(context.statuses.getState()).toMatchObject({
    first: { state: "running" },
    second: { state: "cancelled" },
  });
});

test("deletes the partial output of a cancelled job", async () => {
  const context = await createRunner();
  await startBlockingJob(context, "first");

  await context.runner.cancelAllJobs();

  expect(listStoredFiles(context.services)).toEqual([]);
});

test("continues a batch after a failure", async () => {
  const { runner, statuses } = await createRunner();
  const failingJob = createJob("first", "compress", () => Promise.reject(new Error("failure")));

  await runner.runBatch([failingJob, createJob("second", "compress")]);

  expect(statuses.getState()).toMatchObject({
    first: { state: "failed" },
    second: { state: "succeeded" },
  });
});

test.each([
  ["write failed: ENOSPC (No space left on device)", 1e9, "storage_full"],
  ["Das Volume ist voll.", 0, "storage_full"],
  ["permission denied", 1e9, "unknown"],
])("classifies %j with %d bytes free as %s", async (message, availableBytes, expectedCode) => {
  const { runner, statuses, services } = await createRunner();
  services.fileSystem.getAvailableBytes = () => availableBytes;

  await runner.runBatch([createJob("first", "convert", () => Promise.reject(new Error(message)))]);

  expect(statuses.getState().first.errorCode).toBe(expectedCode);
});

describe("a generation job", () => {
  async function generateFromPayloads(changePayloads) {
    const { runner, services, library } = await createRunner();
    const payloads = await services.api.generateImages(REQUEST);
    services.api.generateImages = async () => changePayloads(payloads);
    await runner.runBatch([createGenerationJob(services, { ...REQUEST, aspectRatio: "1:1" })]);
    return library.images.listPage({ query: "", offset: 0, limit: 10 });
  }

  test("stores the dimensions of the pixels, not those requested or reported", async () => {
    const images = await generateFromPayloads(([payload]) => [
      { ...payload, width: 10, height: 10 },
    ]);

    expect(images).toMatchObject([{ width: 1152, height: 864 }]);
  });

  test("keeps the readable images of a batch", async () => {
    const images = await generateFromPayloads(([first, second]) => [
      { ...first, base64: "AAAA" },
      second,
    ]);

    expect(images).toHaveLength(1);
  });
});
