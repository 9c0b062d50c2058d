import { decodeLatin1 } from "../bytes/byteSource";
import { sumBy } from "../collections";
import { decodeStream } from "../document/filters";
import type { PdfDocument } from "../document/openPdf";
import { type PdfWriter, writePdf } from "../document/pdfWriter";
import type { TargetMissReason } from "../options";
import type { Step } from "../search/steps";
import { collectChunks } from "../task/files";
import type { ProgressReporter } from "../task/progress";
import { type PdfTask, tryOrNull } from "../task/task";
import { findCandidates, listReplacedStreams, measureCandidate } from "./candidates";
import { ObjectCopier } from "./objectCopier";
import { compressLosslessly, type OutputStream } from "./outputStream";
import { type ReducedImage, reduceImages, type Reduction } from "./reduceImages";
import { writeReencodedImage } from "./reencodeImage";

const OBJECT_STREAM_VERSION = "1.5";
const PDF_A_1_PATTERN = /pdfaid:part\s*(?:>|=\s*["'])\s*1\b/;

export interface RewritePlan {
  steps: Step[];
  targetBytes: number;
}

export interface RewriteResult extends Reduction {
  outputUri: string;
  outputBytes: number;
  bytesByCategory: Record<TargetMissReason, number>;
}

/** PDF/A-1 forbids object streams and compressed metadata. */
async function isPdfA1(task: PdfTask, { reader }: PdfDocument): Promise<boolean> {
  const metadata = reader.catalog.get("Metadata");
  if (!metadata.asStream()) return false;
  const bytes = await tryOrNull(task, () => collectChunks(task, decodeStream(metadata)));
  return bytes !== null && PDF_A_1_PATTERN.test(decodeLatin1(bytes));
}

async function writeImage(writer: PdfWriter, { candidate, reencoded }: ReducedImage) {
  if (reencoded) return writeReencodedImage(writer, candidate, reencoded);
  for (const stream of listReplacedStreams(candidate))
    await writer.writeStream(stream.reference, stream);
}

/**
 * Writes the output once. Everything but the re-encodable images goes first, which leaves an exact
 * budget for them; the images follow when the search has chosen their step.
 */
export async function rewritePdf(
  task: PdfTask,
  pdf: PdfDocument,
  { steps, targetBytes }: RewritePlan,
  progress: ProgressReporter,
): Promise<RewriteResult> {
  const { reader, pages } = pdf;
  const isArchival = await isPdfA1(task, pdf);
  const version =
    isArchival || pdf.version > OBJECT_STREAM_VERSION ? pdf.version : OBJECT_STREAM_VERSION;
  const outputUri = task.createTemporaryUri("pdf");

  return writePdf(task, outputUri, { version, hasObjectStreams: !isArchival }, async (writer) => {
    const copier = new ObjectCopier(task, reader, writer);
    const imageStreams = new Set<OutputStream>();
    let attachmentBytes = 0;
    let keptImageBytes = 0;

    async function writeLosslessly(original: OutputStream): Promise<number> {
      const type = original.source.get("Type").asName();
      const stream =
        isArchival && type === "Metadata" ? original : await compressLosslessly(task, original);
      await writer.writeStream(stream.reference, stream);
      if (type === "EmbeddedFile") attachmentBytes += stream.bodyBytes;
      return stream.bodyBytes;
    }

    const trailer = await copier.translateDictionary(reader.trailer);
    await copier.copyQueuedObjects(async (stream) => {
      if (stream.source.get("Subtype").asName() === "Image") imageStreams.add(stream);
      else await writeLosslessly(stream);
    }, progress.reportReading);

    const candidates = await findCandidates(task, copier, [...imageStreams]);
    for (const stream of candidates.flatMap(listReplacedStreams)) imageStreams.delete(stream);
    for (const stream of imageStreams) keptImageBytes += await writeLosslessly(stream);

    const budgetBytes =
      candidates.length > 0 ? targetBytes - (await writer.measureFixedBytes(trailer)) : 0;
    const { images, step } = await reduceImages(task, {
      candidates,
      pages,
      copier,
      steps,
      budgetBytes,
      progress,
    });
    for (const [index, image] of images.entries()) {
      progress.reportWriting(index / images.length);
      await writeImage(writer, image);
    }

    const outputBytes = await writer.finishFile(trailer);
    const reducedBytes = sumBy(
      images,
      ({ candidate, reencoded }) => reencoded?.sizeBytes ?? measureCandidate(candidate),
    );
    const bytesByCategory = {
      text_and_fonts: outputBytes - attachmentBytes - keptImageBytes - reducedBytes,
      attachments: attachmentBytes,
      kept_images: keptImageBytes,
      lowest_quality: reducedBytes,
    };
    return { outputUri, outputBytes, images, step, bytesByCategory };
  });
}
