import type { JobProgress } from "../../jobs/jobStates";
import type { PdfContext } from "../types";

const WRITING_START_PERCENT = 95;

interface ProgressWeights {
  /** The percent at which reading and sampling end. */
  preparationPercent: number;
  /** The share of the range before writing that each pass takes from what remains. */
  passShare: number;
}

export const SEARCH_WEIGHTS: ProgressWeights = { preparationPercent: 15, passShare: 0.8 };
export const SINGLE_PASS_WEIGHTS: ProgressWeights = { preparationPercent: 0, passShare: 1 };

/** Each `fraction` is in the range 0 to 1. */
export interface ProgressReporter {
  reportReading(fraction: number): void;
  reportSampling(fraction: number): void;
  /** Returns the function that reports the number of finished pages in the new pass. */
  startPass(pageCount: number): (finishedPageCount: number) => void;
  reportWriting(fraction: number): void;
}

/** Reports only changes, and never a lower percent. */
export function createProgressReporter(
  context: PdfContext,
  { preparationPercent, passShare }: ProgressWeights,
): ProgressReporter {
  let reported: JobProgress = { percent: 0 };
  let passEndPercent = preparationPercent;

  function reportPercent(exactPercent: number, page?: JobProgress["page"]) {
    const percent = Math.max(reported.percent, Math.floor(exactPercent));
    if (percent === reported.percent && page?.number === reported.page?.number) return;
    reported = page ? { percent, page } : { percent };
    context.reportProgress(reported);
  }

  return {
    reportReading: (fraction) => reportPercent((preparationPercent * fraction * 2) / 3),
    reportSampling: (fraction) => reportPercent((preparationPercent * (2 + fraction)) / 3),
    startPass(pageCount) {
      const startPercent = passEndPercent;
      const spanPercent = (WRITING_START_PERCENT - startPercent) * passShare;
      passEndPercent += spanPercent;
      return (finishedPageCount) =>
        reportPercent(startPercent + (spanPercent * finishedPageCount) / pageCount, {
          number: Math.min(finishedPageCount + 1, pageCount),
          count: pageCount,
        });
    },
    reportWriting: (fraction) =>
      reportPercent(WRITING_START_PERCENT + (100 - WRITING_START_PERCENT) * fraction),
  };
}
