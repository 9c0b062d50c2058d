import { sumBy } from "../collections";
import { measureStream } from "../document/pdfWriter";
import { canEncodeAsJpeg, describeImage, type EmbeddedImage } from "../embedded/embeddedImage";
import { type PdfTask, tryOrNull } from "../task/task";
import type { ObjectCopier } from "./objectCopier";
import type { OutputStream } from "./outputStream";
import type { SoftMask } from "./softMask";

/** A JPEG's tables alone take about 600 bytes, so smaller images have little to gain. */
const MIN_IMAGE_BYTES = 1500;
/** Resizing a mask is slow, and gains little on a small one. */
const MIN_RESIZED_MASK_BYTES = 8000;

/** An image that the search may re-encode. */
export interface Candidate {
  stream: OutputStream;
  image: EmbeddedImage;
  /** Null when the image has no soft mask, or the mask stays as it is. */
  mask: SoftMask | null;
}

/** Returns the streams that a re-encoding of `candidate` replaces. */
export function listReplacedStreams({ stream, mask }: Candidate): OutputStream[] {
  return mask && !mask.isShared ? [stream, mask.stream] : [stream];
}

export function measureCandidate(candidate: Candidate): number {
  return sumBy(listReplacedStreams(candidate), measureStream);
}

function describeMask(stream: OutputStream, isShared: boolean): SoftMask {
  const image = describeImage(stream.source);
  if (image.isJpeg || image.bitDepth < 8 || image.componentCount !== 1) {
    throw new Error("the soft mask does not hold raw gray samples");
  }
  return { stream, image, isShared, hasMatte: stream.source.get("Matte").isDefined };
}

/** Throws when the mask has to be resized with its image but cannot be. */
async function findResizableMask(task: PdfTask, stream: OutputStream, isShared: boolean) {
  if (stream.source.get("Matte").isDefined) return describeMask(stream, isShared);
  if (isShared || stream.bodyBytes < MIN_RESIZED_MASK_BYTES) return null;
  return tryOrNull(task, () => describeMask(stream, isShared));
}

/** Returns the images among `imageStreams` that can be re-encoded faithfully. */
export async function findCandidates(
  task: PdfTask,
  copier: ObjectCopier,
  imageStreams: OutputStream[],
): Promise<Candidate[]> {
  const streamsByNumber = new Map<number | undefined, OutputStream>();
  const maskUseCounts = new Map<number | undefined, number>();
  const getMaskNumber = ({ source }: OutputStream) => copier.getOutputNumber(source.get("SMask"));
  for (const stream of imageStreams) {
    await task.yieldIfDue();
    streamsByNumber.set(stream.reference.objectNumber, stream);
    for (const maskNumber of [
      getMaskNumber(stream),
      copier.getOutputNumber(stream.source.get("Mask")),
    ]) {
      maskUseCounts.set(maskNumber, (maskUseCounts.get(maskNumber) ?? 0) + 1);
    }
  }

  async function describeCandidate(stream: OutputStream): Promise<Candidate | null> {
    const maskStream = streamsByNumber.get(getMaskNumber(stream));
    const isMask = maskUseCounts.has(stream.reference.objectNumber);
    if (isMask || stream.bodyBytes + (maskStream?.bodyBytes ?? 0) < MIN_IMAGE_BYTES) return null;

    const image = describeImage(stream.source);
    if (!canEncodeAsJpeg(image)) return null;
    const isMaskShared = maskUseCounts.get(getMaskNumber(stream)) !== 1;
    const mask = maskStream ? await findResizableMask(task, maskStream, isMaskShared) : null;
    return { stream, image, mask };
  }

  const candidates: Candidate[] = [];
  for (const stream of imageStreams) {
    await task.yieldIfDue();
    const candidate = await tryOrNull(task, () => describeCandidate(stream));
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}
