import type { Services } from "../../services/types";
import type { ConversionSettings } from "../conversionSettings";
import { insertPdfJob } from "../library/pdfJobRecords";
import { convertImagesToPdf } from "../pdf/convert/convertImages";
import { UnreadableImageError } from "../pdf/convert/unreadableImageError";
import type { PdfServices, Rotation } from "../pdf/types";
import type { Job } from "./job";
import { storePdfOutput } from "./pdfJobOutput";

interface ConversionJobRequest extends ConversionSettings {
  sourceName: string;
  pages: { path: string; rotation: Rotation }[];
  thumbnailPath: string | null;
  /** Called before the job fails with `unreadable_image`. */
  onUnreadablePage: (pageIndex: number) => void;
}

export function createConversionJob(
  services: PdfServices & Pick<Services, "createUuid">,
  request: ConversionJobRequest,
): Job {
  const { fileSystem } = services;
  const { sourceName, fileName, pages, options, targetBytes, thumbnailPath } = request;
  const jobId = services.createUuid();

  return {
    id: jobId,
    kind: "convert",

    insertRecord: (transaction) =>
      insertPdfJob(transaction, {
        id: jobId,
        kind: "convert",
        sourceName,
        sourcePaths: pages.map((page) => page.path),
        fileName,
        options,
        originalBytes: null,
        targetBytes,
      }),

    async execute(context) {
      const images = pages.map(({ path, rotation }) => ({
        uri: fileSystem.getDocumentUri(path),
        rotation,
      }));
      try {
        const result = await convertImagesToPdf(services, context, {
          images,
          options,
          targetBytes,
        });
        return await storePdfOutput(services, context, {
          ...result,
          jobId,
          thumbnailPath,
          thumbnailRotation: pages[0]?.rotation,
          comparison: null,
        });
      } catch (error) {
        if (error instanceof UnreadableImageError) request.onUnreadablePage(error.imageIndex);
        throw error;
      }
    },
  };
}
