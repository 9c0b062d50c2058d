import dayjs from "dayjs";

import type { ExportFile } from "../../services/device";
import type { FileSystem } from "../../services/fileSystem";
import { AppError } from "../errors";
import type { LibraryDocument } from "./documentRepository";
import { type GeneratedImage, IMAGE_EXTENSIONS } from "./imageRepository";
import { getExportDirectoryPath } from "./paths";

/** Copies a stored file, which is named by UUID, to a cache file that has its display name. */
async function createExportCopy(
  fileSystem: FileSystem,
  recordId: string,
  source: ExportFile,
): Promise<ExportFile> {
  const sizeBytes = fileSystem.getFileSize(source.uri);
  if (sizeBytes === null) throw new AppError("missing_file", `record ${recordId} has no file`);

  const uri = fileSystem.getCacheUri(`${getExportDirectoryPath(recordId)}/${source.name}`);
  // A complete copy is reused, because another app may still be reading it.
  if (fileSystem.getFileSize(uri) !== sizeBytes) {
    fileSystem.deleteEntry(uri);
    await fileSystem.copyFile(source.uri, uri);
  }
  return { ...source, uri };
}

export function exportDocument(fileSystem: FileSystem, document: LibraryDocument) {
  return createExportCopy(fileSystem, document.id, {
    uri: document.outputUri,
    name: document.fileName,
    mimeType: "application/pdf",
  });
}

export function exportImage(fileSystem: FileSystem, image: GeneratedImage) {
  const date = dayjs(image.createdAt).format("YYYY-MM-DD");
  return createExportCopy(fileSystem, image.id, {
    uri: image.fileUri,
    name: `Sparkfold-${date}-${image.id.slice(0, 8)}.${IMAGE_EXTENSIONS[image.mimeType]}`,
    mimeType: image.mimeType,
  });
}
