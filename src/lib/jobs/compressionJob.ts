import type { Services } from "../../services/types";
import { derivePdfFileName } from "../library/fileName";
import { insertPdfJob } from "../library/pdfJobRecords";
import { compressPdf } from "../pdf/compress/compressPdf";
import type { CompressionRequest, PdfServices } from "../pdf/types";
import type { Job } from "./job";
import { storePdfOutput } from "./pdfJobOutput";

const FILE_NAME_SUFFIX = " (compressed)";

interface CompressionJobRequest extends Omit<CompressionRequest, "inputUri"> {
  sourceName: string;
  file: { path: string; sizeBytes: number; thumbnailPath: string | null };
}

export function createCompressionJob(
  services: PdfServices & Pick<Services, "createUuid">,
  { sourceName, file, goal, canBreakSignature }: CompressionJobRequest,
): Job {
  const { fileSystem } = services;
  const jobId = services.createUuid();

  return {
    id: jobId,
    kind: "compress",

    insertRecord: (transaction) =>
      insertPdfJob(transaction, {
        id: jobId,
        kind: "compress",
        sourceName,
        sourcePaths: [file.path],
        // A file that is compressed a second time keeps one suffix.
        fileName: derivePdfFileName(sourceName.replace(FILE_NAME_SUFFIX, ""), FILE_NAME_SUFFIX),
        options: null,
        originalBytes: file.sizeBytes,
        targetBytes: "targetBytes" in goal ? goal.targetBytes : null,
      }),

    async execute(context) {
      const inputUri = fileSystem.getDocumentUri(file.path);
      const result = await compressPdf(services, context, { inputUri, goal, canBreakSignature });
      return storePdfOutput(services, context, {
        ...result,
        jobId,
        thumbnailPath: file.thumbnailPath,
      });
    },
  };
}
