import { predictBytes, selectSamples } from "../search/prediction";
import { measureImages } from "../search/stepSearch";
import { runTask } from "../task/task";
import type { ConversionRequest, PdfContext, PdfServices } from "../types";
import { getChosenStep, openPageImages } from "./pageImages";
import { getStructureBytes } from "./writePages";

/** Predicts the size at the chosen quality from up to four pages. Ignores `request.targetBytes`. */
export function estimatePdfBytes(
  services: PdfServices,
  context: PdfContext,
  request: ConversionRequest,
): Promise<number> {
  return runTask(services, context, async (task) => {
    const images = await openPageImages(task, request);
    const step = getChosenStep(request.options);
    await measureImages(selectSamples(images), [step]);

    const { measuredBytes, estimatedBytes } = predictBytes(images, step);
    return Math.round(getStructureBytes(images.length) + measuredBytes + estimatedBytes);
  });
}
