import { getBatchProgress, listFinishedBatches } from "../batches";

function createStatuses(...states) {
  const status = {
    kind: "compress",
    batchId: "batch",
    progress: { percent: 60 },
    errorCode: "encrypted",
    enqueuedAtMs: 5,
  };
  return Object.fromEntries(states.map((state, index) => [`job${index}`, { ...status, state }]));
}

test("counts finished jobs as complete in a batch's progress", () => {
  expect(getBatchProgress(createStatuses("failed", "running"), "compress")).toEqual({
    title: "Compressing 2 of 2",
    percent: 80,
    startedAtMs: 5,
  });
});

test("reports no result while a job of the batch is queued", () => {
  expect(
    listFinishedBatches(createStatuses("succeeded", "queued"), createStatuses("running", "queued")),
  ).toEqual([]);
});

test("reports no result for a cancelled batch", () => {
  expect(listFinishedBatches(createStatuses("cancelled"), createStatuses("running"))).toEqual([]);
});

test.each([
  [["succeeded", "cancelled"], "Compression finished", "1 PDF ready"],
  [
    ["succeeded", "target_not_met", "failed"],
    "Compression finished",
    "2 PDFs ready, 1 over the target size, 1 failed",
  ],
  [["failed"], "Compression failed", "Password-protected PDFs aren't supported"],
])("describes a batch that ended as %j", (states, title, body) => {
  expect(listFinishedBatches(createStatuses(...states), createStatuses("running"))).toMatchObject([
    { title, body },
  ]);
});
