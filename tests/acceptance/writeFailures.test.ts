import { deleteRecords } from "../../src/store/deleteRecords";
import { findStorageFaults, interceptWrites } from "../support/faultInjection";
import { JOB_DRAFTS, launchRuntime, runJobs } from "../support/jobDrafts";
import { createTestServices } from "../support/testServices";

jest.mock("react-native", () => ({ AppState: { currentState: "active" } }));

const FAILURE_MODES = [
  ["only that write fails", (writeIndex, failureIndex) => writeIndex === failureIndex],
  ["the process is killed", (writeIndex, failureIndex) => writeIndex >= failureIndex],
];

/** Runs the operation once for each of its writes, fails that write, relaunches and audits storage. */
async function failEachWrite({ prepareApp, runOperation, isFailing }) {
  const faults = [];
  for (let failureIndex = 0; ; failureIndex++) {
    const services = createTestServices();
    let writeCount = null;
    const app = await launchRuntime(
      interceptWrites(services, () => {
        if (writeCount !== null && isFailing(writeCount++, failureIndex))
          throw new Error("injected failure");
      }),
    );
    await prepareApp(app);

    writeCount = 0;
    await Promise.allSettled([runOperation(app)]);

    const runFaults = await findStorageFaults(await launchRuntime(services));
    faults.push(...runFaults.map((fault) => `write ${failureIndex}: ${fault}`));
    if (writeCount <= failureIndex) return { faults, writeCount };
  }
}

describe.each(FAILURE_MODES)(
  "storage is consistent after a relaunch when %s",
  (_mode, isFailing) => {
    test.each(["generate", "convert", "compress"])("at each write of a %s job", async (kind) => {
      const { fillDraft, startJobs } = JOB_DRAFTS[kind];

      const { faults, writeCount } = await failEachWrite({
        prepareApp: fillDraft,
        runOperation: startJobs,
        isFailing,
      });

      expect(faults).toEqual([]);
      expect(writeCount).toBeGreaterThan(10);
    });

    test.each([
      ["images", "generate"],
      ["documents", "compress"],
    ])("at each write of deleting %s", async (recordKind, jobKind) => {
      const { faults, writeCount } = await failEachWrite({
        prepareApp: (app) => runJobs(app, jobKind),
        runOperation: async (app) =>
          deleteRecords(app, recordKind, await app.library[recordKind].listIds("")),
        isFailing,
      });

      expect(faults).toEqual([]);
      expect(writeCount).toBeGreaterThan(5);
    });
  },
);
