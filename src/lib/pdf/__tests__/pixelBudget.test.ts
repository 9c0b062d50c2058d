import { setImmediate } from "node:timers/promises";

import { runWithinPixelBudget } from "../task/pixelBudget";

test.each([
  [1000, 2],
  [8_400_000, 2],
  [12_000_000, 1],
  [200_000_000, 1],
])("runs images of %i pixels %i at a time", async (pixelCount, expectedCount) => {
  let runningCount = 0;
  let maxRunningCount = 0;

  await runWithinPixelBudget(Array(6).fill(pixelCount), Number, async () => {
    maxRunningCount = Math.max(maxRunningCount, ++runningCount);
    await setImmediate();
    runningCount -= 1;
  });

  expect(maxRunningCount).toBe(expectedCount);
});

test("finishes the running action and starts no other after a failure", async () => {
  const finishedItems = [];

  const run = runWithinPixelBudget([1, 2, 3], Number, async (item) => {
    if (item === 1) throw new Error("item 1 failed");
    await setImmediate();
    finishedItems.push(item);
  });

  await expect(run).rejects.toThrow("item 1 failed");
  expect(finishedItems).toEqual([2]);
});
