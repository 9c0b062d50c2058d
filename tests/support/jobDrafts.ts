import { createAppRuntime } from "../../src/store/appRuntime";
import { addRows, startCompression } from "../../src/store/compressionActions";
import { addPages, startConversion } from "../../src/store/conversionActions";
import { startGeneration } from "../../src/store/generatorDraft";
import { launchApp } from "../../src/store/launch";
import { createScanPdf, createSolidImage, writePickedFiles } from "./sampleFiles";
import { createTestServices } from "./testServices";

const samplePromises = {
  image: createSolidImage({ name: "page.png", color: "red" }),
  pdf: createScanPdf({ pageCount: 1, width: 900 }),
};

/** For each job kind: `fillDraft` makes its draft valid and `startJobs` runs it. */
export const JOB_DRAFTS = {
  generate: {
    fillDraft: async (app) =>
      app.stores.generatorDraft.setState({ prompt: "a lighthouse", count: 2 }),
    startJobs: startGeneration,
  },
  convert: {
    fillDraft: async (app) =>
      addPages(app, writePickedFiles(app.services, [await samplePromises.image])).completion,
    startJobs: startConversion,
  },
  compress: {
    async fillDraft(app) {
      app.stores.compressionDraft.setState(({ settings }) => ({
        settings: { ...settings, mode: "preset", preset: "high" },
      }));
      await addRows(app, writePickedFiles(app.services, [await samplePromises.pdf])).completion;
    },
    startJobs: startCompression,
  },
};

/** Launches the app with no screens. */
export async function launchRuntime(services = createTestServices()) {
  const app = createAppRuntime(services);
  await launchApp(app);
  return app;
}

export async function runJobs(app, kind) {
  await JOB_DRAFTS[kind].fillDraft(app);
  await JOB_DRAFTS[kind].startJobs(app);
}

/** Leaves `services` as a process leaves them that is killed at its job's first image decode. */
export async function killDuringJob(services, kind) {
  const imageCodec = { ...services.imageCodec };
  const app = await launchRuntime({ ...services, imageCodec });
  await JOB_DRAFTS[kind].fillDraft(app);
  await new Promise((resolveKill) => {
    imageCodec.decodeImage = () => new Promise(() => resolveKill());
    JOB_DRAFTS[kind].startJobs(app);
  });
}
