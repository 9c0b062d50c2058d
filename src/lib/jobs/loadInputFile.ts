import type { PickedFile } from "../../services/device";
import type { Services } from "../../services/types";
import { AppError } from "../errors";
import { deleteInputFiles, importInputFile } from "../library/inputFiles";
import type { PdfContext, PdfServices } from "../pdf/types";
import { runPdfTask } from "./pdfTask";

/** A picked file, which is imported, or a Library file, which is only referenced. */
export type InputSource = PickedFile | { name: string; recordId: string; path: string };

interface Inspection {
  thumbnailUri: string | null;
}

/** An inspected file. Its paths are relative to document storage. */
export type InputFile<Details extends Inspection = Inspection> = Omit<Details, "thumbnailUri"> & {
  path: string;
  sizeBytes: number;
  thumbnailPath: string | null;
};

interface InputFormat<Details> {
  extension: string;
  inspectFile(services: PdfServices, context: PdfContext, uri: string): Promise<Details>;
}

/** Imports and inspects `source`. When it rejects, it leaves no file in document storage. */
export async function loadInputFile<Details extends Inspection>(
  services: PdfServices & Pick<Services, "createUuid">,
  source: InputSource,
  { extension, inspectFile }: InputFormat<Details>,
): Promise<InputFile<Details>> {
  const { fileSystem } = services;
  const path = "path" in source ? source.path : await importInputFile(services, source, extension);
  const uri = fileSystem.getDocumentUri(path);
  const sizeBytes = fileSystem.getFileSize(uri);
  if (sizeBytes === null) throw new AppError("missing_file", `path ${path} does not exist`);

  try {
    return await runPdfTask(services, async (context) => {
      const { thumbnailUri, ...details } = await inspectFile(services, context, uri);
      const thumbnailPath =
        thumbnailUri &&
        (await importInputFile(services, { uri: thumbnailUri, isTemporaryCopy: true }, "jpg"));
      return { ...details, path, sizeBytes, thumbnailPath };
    });
  } catch (error) {
    deleteInputFiles(fileSystem, [path]);
    throw error;
  }
}
