import type { FileSystem } from "../../services/fileSystem";
import { savePdfJobOutput } from "../library/pdfJobRecords";
import type { CompressionResult } from "../pdf/types";
import type { JobContext, JobResult } from "./job";

interface PdfOutput extends CompressionResult {
  jobId: string;
  /** A draft owns this file, so the job stores a copy. */
  thumbnailPath: string | null;
}

async function storeCopy(fileSystem: FileSystem, context: JobContext, jpegPath: string) {
  const copyUri = context.createTemporaryUri("jpg");
  await fileSystem.copyFile(fileSystem.getDocumentUri(jpegPath), copyUri);
  return context.storeFile(copyUri, "jpg");
}

/** Moves the engine's files into the job's directory and returns the result that records them. */
export async function storePdfOutput(
  fileSystem: FileSystem,
  context: JobContext,
  { jobId, state, outputUri, thumbnailPath, comparison, ...measurements }: PdfOutput,
): Promise<JobResult> {
  const output = {
    ...measurements,
    outputPath: await context.storeFile(outputUri, "pdf"),
    thumbnailPath: thumbnailPath && (await storeCopy(fileSystem, context, thumbnailPath)),
    beforeImagePath:
      comparison && (await context.storeFile(comparison.beforeUri, comparison.beforeExtension)),
    afterImagePath: comparison && (await context.storeFile(comparison.afterUri, "jpg")),
  };
  return { state, saveOutput: (transaction) => savePdfJobOutput(transaction, jobId, output) };
}
