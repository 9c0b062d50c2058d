import { savePdfJobOutput } from "../library/pdfJobRecords";
import { THUMBNAIL_SETTINGS } from "../pdf/images/encodeJpeg";
import type { CompressionResult, PdfServices, Rotation } from "../pdf/types";
import type { JobContext, JobResult } from "./job";

interface PdfOutput extends CompressionResult {
  jobId: string;
  /** A draft owns this file, so the job stores a copy. */
  thumbnailPath: string | null;
  thumbnailRotation?: Rotation;
}

async function copyThumbnail(
  { fileSystem, imageCodec }: PdfServices,
  context: JobContext,
  path: string,
  rotation: Rotation,
): Promise<string> {
  const uri = fileSystem.getDocumentUri(path);
  if (rotation === 0) {
    const copyUri = context.createTemporaryUri("jpg");
    await fileSystem.copyFile(uri, copyUri);
    return copyUri;
  }

  const image = await imageCodec.decodeImage(uri);
  const rotatedImage = await image.rotate(rotation).finally(() => image.release());
  try {
    return (await rotatedImage.encode({ format: "jpeg", quality: THUMBNAIL_SETTINGS.quality })).uri;
  } finally {
    rotatedImage.release();
  }
}

/** Moves the engine's files into the job's directory and returns the result that records them. */
export async function storePdfOutput(
  services: PdfServices,
  context: JobContext,
  pdfOutput: PdfOutput,
): Promise<JobResult> {
  const { jobId, state, outputUri, outputBytes, pageCount, missReason } = pdfOutput;
  const { thumbnailPath, thumbnailRotation = 0, comparison } = pdfOutput;
  const { storeFile } = context;

  const thumbnailUri =
    thumbnailPath && (await copyThumbnail(services, context, thumbnailPath, thumbnailRotation));
  const output = {
    outputBytes,
    pageCount,
    missReason,
    thumbnailPath: thumbnailUri && (await storeFile(thumbnailUri, "jpg")),
    outputPath: await storeFile(outputUri, "pdf"),
    beforeImagePath:
      comparison && (await storeFile(comparison.beforeUri, comparison.beforeExtension)),
    afterImagePath: comparison && (await storeFile(comparison.afterUri, "jpg")),
  };
  return { state, saveOutput: (transaction) => savePdfJobOutput(transaction, jobId, output) };
}
