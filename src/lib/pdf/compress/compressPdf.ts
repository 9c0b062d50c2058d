import { AppError } from "../../errors";
import { findMaxBy } from "../collections";
import { openPdf } from "../document/openPdf";
import { hasSignature, removeUsageRights } from "../document/signatures";
import type { CompressionGoal, TargetMissReason } from "../options";
import { COMPRESSION_STEPS, PRESET_STEPS } from "../search/steps";
import { createProgressReporter, SEARCH_WEIGHTS } from "../task/progress";
import { type PdfTask, runJobTask, tryOrNull } from "../task/task";
import type { CompressionRequest, CompressionResult, PdfContext, PdfServices } from "../types";
import { exportComparison } from "./comparison";
import { type RewritePlan, rewritePdf } from "./rewritePdf";

const MISS_REASONS: TargetMissReason[] = [
  "text_and_fonts",
  "attachments",
  "kept_images",
  "lowest_quality",
];

function createPlan(goal: CompressionGoal, inputBytes: number): RewritePlan {
  // No lossless result meets a target of 0, so a preset's step always runs.
  if ("preset" in goal) return { steps: [PRESET_STEPS[goal.preset]], targetBytes: 0 };
  const isAlreadyMet = inputBytes <= goal.targetBytes;
  return { steps: COMPRESSION_STEPS, targetBytes: isAlreadyMet ? Infinity : goal.targetBytes };
}

async function copyInput(task: PdfTask, inputUri: string): Promise<string> {
  const uri = task.createTemporaryUri("pdf");
  await task.fileSystem.copyFile(inputUri, uri);
  return uri;
}

/** The input is only read. The output is a copy of it when rewriting saves nothing. */
export function compressPdf(
  services: PdfServices,
  context: PdfContext,
  { inputUri, goal, canBreakSignature }: CompressionRequest,
): Promise<CompressionResult> {
  const progress = createProgressReporter(context, SEARCH_WEIGHTS);

  return runJobTask(services, context, (task) =>
    openPdf(task, inputUri, async (pdf) => {
      if (!canBreakSignature && (await hasSignature(task, pdf.reader))) {
        throw new AppError("signed", "the PDF is signed and canBreakSignature is false");
      }
      removeUsageRights(pdf.reader);

      const rewrite = await rewritePdf(task, pdf, createPlan(goal, pdf.sizeBytes), progress);
      const isSmaller = rewrite.outputBytes < pdf.sizeBytes;
      const outputUri = isSmaller ? rewrite.outputUri : await copyInput(task, inputUri);
      const outputBytes = Math.min(rewrite.outputBytes, pdf.sizeBytes);
      const comparison = isSmaller
        ? await tryOrNull(task, () => exportComparison(task, rewrite.images))
        : null;
      progress.reportWriting(1);

      const isTargetMet = "preset" in goal || outputBytes <= goal.targetBytes;
      const largestCategory = findMaxBy(MISS_REASONS, (reason) => rewrite.bytesByCategory[reason]);
      return {
        state: isTargetMet ? "succeeded" : "target_not_met",
        outputUri: task.keepFile(outputUri),
        outputBytes,
        pageCount: pdf.pages.length,
        missReason: isTargetMet ? null : (largestCategory ?? null),
        comparison,
      };
    }),
  );
}
