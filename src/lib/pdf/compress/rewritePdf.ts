import { sumBy } from "../collections";
import type { PdfDocument } from "../document/openPdf";
import { type PdfWriter, writePdf } from "../document/pdfWriter";
import type { TargetMissReason } from "../options";
import type { Step } from "../search/steps";
import type { ProgressReporter } from "../task/progress";
import type { PdfTask } from "../task/task";
import { findCandidates, listReplacedStreams, measureCandidate } from "./candidates";
import { ObjectCopier } from "./objectCopier";
import { type OutputFormat, selectOutputFormat } from "./outputFormat";
import { compressLosslessly, type OutputStream } from "./outputStream";
import { type ReducedImage, reduceImages, type Reduction } from "./reduceImages";
import { writeReencodedImage } from "./reencodeImage";

export interface RewritePlan {
  steps: Step[];
  targetBytes: number;
}

interface RewriteResult extends Reduction {
  outputUri: string;
  outputBytes: number;
  bytesByCategory: Record<TargetMissReason, number>;
}

interface Output {
  writer: PdfWriter;
  copier: ObjectCopier;
  format: OutputFormat;
  progress: ProgressReporter;
}

/** Writes every reachable object except the images that can be re-encoded, which it returns. */
async function writeFixedObjects(task: PdfTask, { writer, copier, format, progress }: Output) {
  const imageStreams = new Set<OutputStream>();
  let attachmentBytes = 0;
  let keptImageBytes = 0;

  async function writeLosslessly(original: OutputStream): Promise<void> {
    const type = original.source.get("Type").asName();
    const canCompress = type !== "Metadata" || format.canCompressMetadata;
    const stream = canCompress ? await compressLosslessly(task, original) : original;
    await writer.writeStream(stream.reference, stream);
    if (type === "EmbeddedFile") attachmentBytes += stream.bodyBytes;
    if (imageStreams.has(original)) keptImageBytes += stream.bodyBytes;
  }

  await copier.copyQueuedObjects(async (stream) => {
    if (stream.source.get("Subtype").asName() === "Image") imageStreams.add(stream);
    else await writeLosslessly(stream);
  }, progress.reportReading);

  const candidates = await findCandidates(task, copier, [...imageStreams]);
  for (const stream of candidates.flatMap(listReplacedStreams)) imageStreams.delete(stream);
  for (const stream of imageStreams) await writeLosslessly(stream);
  return { candidates, attachmentBytes, keptImageBytes };
}

/** Returns the bytes that `images` take. */
async function writeReducedImages(
  { writer, progress }: Output,
  images: ReducedImage[],
): Promise<number> {
  for (const [index, { candidate, reencoded }] of images.entries()) {
    progress.reportWriting(index / images.length);
    if (reencoded) {
      await writeReencodedImage(writer, candidate, reencoded);
    } else {
      for (const stream of listReplacedStreams(candidate)) {
        await writer.writeStream(stream.reference, stream);
      }
    }
  }
  return sumBy(images, (image) => image.reencoded?.sizeBytes ?? measureCandidate(image.candidate));
}

/**
 * Writes the output once. Everything but the re-encodable images goes first, which leaves a known
 * budget for them; the images follow when the search has chosen their step.
 */
export async function rewritePdf(
  task: PdfTask,
  pdf: PdfDocument,
  { steps, targetBytes }: RewritePlan,
  progress: ProgressReporter,
): Promise<RewriteResult> {
  const format = await selectOutputFormat(task, pdf);
  const outputUri = task.createTemporaryUri("pdf");

  return writePdf(task, outputUri, format, async (writer) => {
    const copier = new ObjectCopier(task, pdf.reader, writer);
    const output = { writer, copier, format, progress };
    const trailer = await copier.translateDictionary(pdf.reader.trailer);
    const { candidates, attachmentBytes, keptImageBytes } = await writeFixedObjects(task, output);

    let reduction: Reduction = { images: [], step: null };
    if (candidates.length > 0) {
      const budgetBytes = targetBytes - (await writer.measureFixedBytes(trailer));
      const request = { candidates, pages: pdf.pages, copier, steps, budgetBytes, progress };
      reduction = await reduceImages(task, request);
    }
    const reducedBytes = await writeReducedImages(output, reduction.images);
    const outputBytes = await writer.finishFile(trailer);

    const bytesByCategory = {
      text_and_fonts: outputBytes - attachmentBytes - keptImageBytes - reducedBytes,
      attachments: attachmentBytes,
      kept_images: keptImageBytes,
      lowest_quality: reducedBytes,
    };
    return { ...reduction, outputUri, outputBytes, bytesByCategory };
  });
}
