import fc from "fast-check";

import { SearchImage } from "../search/searchImage";
import { COMPRESSION_STEPS } from "../search/steps";
import { findStep } from "../search/stepSearch";
import { createProgressReporter, SEARCH_WEIGHTS } from "../task/progress";

/** A model of a codec, in which `detail` scales an image's bytes per pixel. */
const getModelBytes = (detail, edgePixels, quality) =>
  Math.round(detail * edgePixels ** 1.8 * quality);
const getTotalBytes = (details, { dpi, quality }) =>
  details.reduce((total, detail) => total + getModelBytes(detail, dpi * 10, quality), 0);

async function searchSteps(details, budgetBytes) {
  let decodeCount = 0;
  const images = details.map(
    (detail, pageIndex) =>
      new SearchImage({
        size: { width: 3000, height: 3000 },
        sourceBytes: 5_000_000,
        canKeepSource: true,
        pageIndex,
        getMaxEdgePixels: (dpi) => dpi * 10,
        async encode(settingsList) {
          decodeCount += 1;
          return settingsList.map(({ maxEdgePixels, quality }) => ({
            sizeBytes: getModelBytes(detail, maxEdgePixels, quality),
          }));
        },
      }),
  );
  const progress = createProgressReporter({ reportProgress: jest.fn() }, SEARCH_WEIGHTS);
  const search = {
    images,
    steps: COMPRESSION_STEPS,
    budgetBytes,
    pageCount: images.length,
    progress,
  };
  const step = await findStep({ yieldIfDue: jest.fn() }, search);
  return { step, decodeCount };
}

const SIMILAR_PAGES = Array(20).fill(1);

test("prefers a higher resolution at a low quality to the next resolution", async () => {
  const { step } = await searchSteps(
    SIMILAR_PAGES,
    getTotalBytes(SIMILAR_PAGES, { dpi: 110, quality: 0.8 }),
  );

  expect(step).toEqual({ dpi: 150, quality: 0.35 });
});

test.each([
  ["a generous budget", 100_000_000],
  ["a tight budget", 2_500_000],
  ["an unreachable budget", 1000],
])("decodes each of 20 similar pages once for %s", async (_budget, budgetBytes) => {
  const { decodeCount } = await searchSteps(SIMILAR_PAGES, budgetBytes);

  expect(decodeCount).toBe(20);
});

test("agrees with an exhaustive search even when the samples are not representative", async () => {
  const detailLists = fc.array(fc.double({ min: 0.02, max: 3, noNaN: true }), {
    minLength: 1,
    maxLength: 30,
    size: "max",
  });
  const property = fc.asyncProperty(
    detailLists,
    fc.integer({ min: 5, max: 110 }),
    async (details, percent) => {
      const budgetBytes = (getTotalBytes(details, COMPRESSION_STEPS[0]) * percent) / 100;
      const firstFit = COMPRESSION_STEPS.find(
        (step) => getTotalBytes(details, step) <= budgetBytes,
      );

      const { step } = await searchSteps(details, budgetBytes);

      expect(step).toBe(firstFit ?? COMPRESSION_STEPS.at(-1));
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 300 });
});
