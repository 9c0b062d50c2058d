import type { Page } from "../document/pages";
import { moveStreamToDisk } from "../document/streamContents";
import { getLongEdgeAtArea, getLongEdgeAtDpi } from "../geometry";
import { DECODED_PIXEL_BUDGET } from "../limits";
import { SearchImage } from "../search/searchImage";
import type { Step } from "../search/steps";
import { findStep } from "../search/stepSearch";
import type { ProgressReporter } from "../task/progress";
import type { PdfTask } from "../task/task";
import { type Candidate, measureCandidate } from "./candidates";
import type { ObjectCopier } from "./objectCopier";
import { compressLosslessly, type OutputStream } from "./outputStream";
import { findPlacements, type Placement } from "./placements";
import { createImageEncoder, type ReencodedImage } from "./reencodeImage";

/** An image that no traced content draws keeps its resolution. */
const UNKNOWN_PLACEMENT: Placement = {
  sizePoints: { width: Infinity, height: Infinity },
  firstPageIndex: 0,
};

interface ReductionRequest {
  candidates: Candidate[];
  pages: Page[];
  copier: ObjectCopier;
  steps: Step[];
  budgetBytes: number;
  progress: ProgressReporter;
}

export interface ReducedImage {
  candidate: Candidate;
  /** Null when the original is kept. */
  reencoded: ReencodedImage | null;
}

export interface Reduction {
  images: ReducedImage[];
  /** Null when no search was needed. */
  step: Step | null;
}

/** Stops compressing once `budgetBytes` is exceeded, as the images are then re-encoded. */
async function compressWithinBudget(task: PdfTask, originals: Candidate[], budgetBytes: number) {
  let remainingBytes = budgetBytes;
  async function compressStream(stream: OutputStream): Promise<OutputStream> {
    if (remainingBytes <= 0) return stream;
    const compressed = await compressLosslessly(task, stream, remainingBytes);
    return compressed === stream
      ? stream
      : { ...stream, ...(await moveStreamToDisk(task, compressed)) };
  }

  const candidates: Candidate[] = [];
  for (const { stream, image, mask } of originals) {
    await task.yieldIfDue();
    const candidate = {
      stream: await compressStream(stream),
      image,
      mask: mask && { ...mask, stream: await compressStream(mask.stream) },
    };
    candidates.push(candidate);
    remainingBytes -= measureCandidate(candidate);
  }
  return { candidates, isWithinBudget: remainingBytes >= 0 };
}

async function createSearchImage(
  task: PdfTask,
  copier: ObjectCopier,
  candidate: Candidate,
  { sizePoints, firstPageIndex }: Placement,
): Promise<SearchImage<ReencodedImage>> {
  const { size, colorSpace } = candidate.image;
  return new SearchImage({
    size,
    sourceBytes: measureCandidate(candidate),
    canKeepSource: true,
    pageIndex: firstPageIndex,
    getMaxEdgePixels: (dpi) =>
      Math.min(
        getLongEdgeAtDpi(size, sizePoints, dpi),
        getLongEdgeAtArea(size, DECODED_PIXEL_BUDGET),
      ),
    encode: createImageEncoder(task, candidate, await copier.translateValue(colorSpace.base)),
  });
}

/** Chooses the version of each image to write: lossless if that fits, else by the step search. */
export async function reduceImages(task: PdfTask, request: ReductionRequest): Promise<Reduction> {
  const { pages, copier, steps, budgetBytes, progress } = request;
  const { candidates, isWithinBudget } = await compressWithinBudget(
    task,
    request.candidates,
    budgetBytes,
  );
  if (isWithinBudget) {
    return { images: candidates.map((candidate) => ({ candidate, reencoded: null })), step: null };
  }

  const placements = await findPlacements(task, pages, (stream) => copier.getOutputNumber(stream));
  const searchImages = new Map<Candidate, SearchImage<ReencodedImage>>();
  for (const candidate of candidates) {
    await task.yieldIfDue();
    const placement = placements.get(candidate.stream.reference.objectNumber) ?? UNKNOWN_PLACEMENT;
    searchImages.set(candidate, await createSearchImage(task, copier, candidate, placement));
  }

  const step = await findStep(task, {
    images: [...searchImages.values()].sort((a, b) => a.source.pageIndex - b.source.pageIndex),
    steps,
    budgetBytes,
    pageCount: pages.length,
    progress,
  });
  const images = [...searchImages].map(([candidate, image]) => {
    const encoding = image.getEncoding(step);
    return {
      candidate,
      reencoded: encoding && encoding.sizeBytes < image.maxBytes ? encoding : null,
    };
  });
  return { images, step };
}
