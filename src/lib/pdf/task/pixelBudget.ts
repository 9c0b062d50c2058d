import { DECODED_PIXEL_BUDGET } from "../limits";

/** A decoder needs working memory beyond its output, so even small outputs are limited. */
const MAX_CONCURRENCY = 2;

/**
 * Runs `action` on `items` in order, as many at a time as fit in DECODED_PIXEL_BUDGET. After a
 * failure it starts no more, and rejects once the running ones have released their resources.
 */
export async function runWithinPixelBudget<Item>(
  items: Item[],
  getPixelCount: (item: Item) => number,
  action: (item: Item) => Promise<void>,
): Promise<void> {
  const runningActions = new Set<Promise<unknown>>();
  const errors: unknown[] = [];
  let availablePixels = DECODED_PIXEL_BUDGET;

  for (const item of items) {
    const pixelCount = Math.min(getPixelCount(item), DECODED_PIXEL_BUDGET);
    while (pixelCount > availablePixels || runningActions.size === MAX_CONCURRENCY) {
      await Promise.race(runningActions);
    }
    if (errors.length > 0) break;

    availablePixels -= pixelCount;
    const runningAction = action(item)
      .catch((error: unknown) => errors.push(error))
      .finally(() => {
        availablePixels += pixelCount;
        runningActions.delete(runningAction);
      });
    runningActions.add(runningAction);
  }

  await Promise.all(runningActions);
  if (errors.length > 0) throw errors[0];
}
