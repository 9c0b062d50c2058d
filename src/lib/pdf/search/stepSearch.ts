import { findMaxBy, sumBy } from "../collections";
import { runWithinPixelBudget } from "../task/pixelBudget";
import type { ProgressReporter } from "../task/progress";
import type { PdfTask } from "../task/task";
import { guessBytes, predictBytes, selectSamples } from "./prediction";
import type { SearchImage } from "./searchImage";
import type { Step } from "./steps";

/** The factor by which an estimate is assumed to be wrong at most. */
const ESTIMATE_TOLERANCE = 1.15;

interface StepSearch {
  /** In page order. */
  images: SearchImage[];
  /** In order of preference. The last one is expected to give the smallest output. */
  steps: Step[];
  /** The bytes that all images together may take. */
  budgetBytes: number;
  pageCount: number;
  progress: ProgressReporter;
}

export function measureImages(
  images: SearchImage[],
  steps: Step[],
  onMeasured?: (image: SearchImage) => void,
): Promise<void> {
  return runWithinPixelBudget(
    images,
    (image) => Math.max(...steps.map((step) => image.getPixelCount(step))),
    async (image) => {
      await image.measureSteps(steps);
      onMeasured?.(image);
    },
  );
}

function measureSamples({ images, steps, progress }: StepSearch): Promise<void> {
  const samples = selectSamples(images);
  let measuredCount = 0;
  return measureImages(samples, steps, () => {
    measuredCount += 1;
    progress.reportSampling(measuredCount / samples.length);
  });
}

function runPass({ images, pageCount, progress }: StepSearch, steps: Step[]): Promise<void> {
  const reportFinishedPages = progress.startPass(pageCount);
  const pendingImages = new Set(images);
  reportFinishedPages(0);
  return measureImages(images, steps, (image) => {
    pendingImages.delete(image);
    const [firstPendingImage] = pendingImages;
    reportFinishedPages(firstPendingImage?.source.pageIndex ?? pageCount);
  });
}

/** Returns the steps that may fit the budget, up to the first one that is expected to. */
async function selectCandidates(task: PdfTask, search: StepSearch, completeStep?: Step) {
  const { images, steps, budgetBytes } = search;
  const candidates: Step[] = [];
  for (const step of steps) {
    await task.yieldIfDue();
    const { measuredBytes, estimatedBytes } = predictBytes(images, step, completeStep);
    if (measuredBytes + estimatedBytes / ESTIMATE_TOLERANCE <= budgetBytes) candidates.push(step);
    if (measuredBytes + estimatedBytes * ESTIMATE_TOLERANCE <= budgetBytes) break;
  }
  return candidates;
}

function getTotalBytes(images: SearchImage[], step: Step): number {
  return sumBy(images, (image) => image.getOutputBytes(step));
}

/**
 * Returns the first step at which the images fit the budget, or else the smallest. Every image is
 * measured at the returned step. Each pass refines the predictions, so a step that the samples
 * ruled out by mistake becomes a candidate of the next pass.
 */
export async function findStep(task: PdfTask, search: StepSearch): Promise<Step> {
  const { images, steps, budgetBytes } = search;
  const [firstStep] = steps;
  if (!firstStep) throw new Error("steps is empty");
  const isComplete = (step: Step) => images.every((image) => image.isMeasured(step));

  // One step, or a generous budget, needs no samples.
  if (steps.length === 1 || guessBytes(images, firstStep) <= budgetBytes) {
    await runPass(search, [firstStep]);
    if (steps.length === 1 || getTotalBytes(images, firstStep) <= budgetBytes) return firstStep;
  }
  if (budgetBytes > 0) await measureSamples(search);

  for (;;) {
    const completeSteps = steps.filter(isComplete);
    const candidates = await selectCandidates(task, search, completeSteps.at(-1));
    if (candidates[0] && completeSteps.includes(candidates[0])) return candidates[0];

    const passSteps = candidates.length > 0 ? candidates : steps.slice(-1);
    if (passSteps.every(isComplete)) {
      return findMaxBy(completeSteps, (step) => -getTotalBytes(images, step)) ?? firstStep;
    }
    await runPass(search, passSteps);
  }
}
