import { COMPRESSION_STEPS, type Step } from "../search/steps";
import { findStep } from "../search/stepSearch";
import { createProgressReporter, SEARCH_WEIGHTS, SINGLE_PASS_WEIGHTS } from "../task/progress";
import { runJobTask } from "../task/task";
import type { ConversionRequest, PdfContext, PdfResult, PdfServices } from "../types";
import { getChosenStep, openPageImages } from "./pageImages";
import { getStructureBytes, writePages } from "./writePages";

function listSteps({ options, targetBytes }: ConversionRequest): Step[] {
  const chosenStep = getChosenStep(options);
  if (targetBytes === null) return [chosenStep];

  const smallerSteps = COMPRESSION_STEPS.map(({ dpi, quality }) => ({
    dpi,
    quality: Math.min(quality, chosenStep.quality),
  }));
  return [chosenStep, ...smallerSteps];
}

/** Writes one page per image. Rejects with an UnreadableImageError that identifies a bad image. */
export function convertImagesToPdf(
  services: PdfServices,
  context: PdfContext,
  request: ConversionRequest,
): Promise<PdfResult> {
  return runJobTask(services, context, async (task) => {
    const targetBytes = request.targetBytes ?? Infinity;
    const steps = listSteps(request);
    const weights = steps.length > 1 ? SEARCH_WEIGHTS : SINGLE_PASS_WEIGHTS;
    const progress = createProgressReporter(context, weights);

    const images = await openPageImages(task, request);
    const pageCount = images.length;
    const budgetBytes = targetBytes - getStructureBytes(pageCount);
    const step = await findStep(task, { images, steps, budgetBytes, pageCount, progress });

    const outputUri = task.keepFile(task.createTemporaryUri("pdf"));
    const pages = images.flatMap((image) => image.getEncoding(step) ?? []);
    const outputBytes = await writePages(task, outputUri, pages, progress);
    const isTargetMet = outputBytes <= targetBytes;
    return {
      state: isTargetMet ? "succeeded" : "target_not_met",
      outputUri,
      outputBytes,
      pageCount,
      missReason: isTargetMet ? null : "lowest_quality",
    };
  });
}
