import type { PickedFile } from "../../services/device";
import type { FileSystem } from "../../services/fileSystem";
import type { Services } from "../../services/types";
import { DOCUMENT_DIRECTORIES } from "./paths";

/** Brings a picked file into document storage and returns its path. A draft must then own it. */
export async function importInputFile(
  { fileSystem, createUuid }: Pick<Services, "fileSystem" | "createUuid">,
  file: Pick<PickedFile, "uri" | "isTemporaryCopy">,
  extension: string,
): Promise<string> {
  const path = `${DOCUMENT_DIRECTORIES.inputs}/${createUuid()}.${extension}`;
  const destinationUri = fileSystem.getDocumentUri(path);
  try {
    if (file.isTemporaryCopy) await fileSystem.moveFile(file.uri, destinationUri);
    else await fileSystem.copyFile(file.uri, destinationUri);
  } catch (error) {
    fileSystem.deleteEntry(destinationUri);
    throw error;
  }
  return path;
}

/** Deletes imported files. Paths of Library files, which a draft may also hold, are ignored. */
export function deleteInputFiles(fileSystem: FileSystem, paths: string[]): void {
  for (const path of paths) {
    if (path.startsWith(`${DOCUMENT_DIRECTORIES.inputs}/`)) {
      fileSystem.deleteEntry(fileSystem.getDocumentUri(path));
    }
  }
}

/** For launch only: an import that is in progress has no owner yet. */
export function deleteUnownedInputFiles(fileSystem: FileSystem, ownedPaths: string[]): void {
  const unownedPaths = fileSystem
    .listDirectory(fileSystem.getDocumentUri(DOCUMENT_DIRECTORIES.inputs))
    .map((name) => `${DOCUMENT_DIRECTORIES.inputs}/${name}`)
    .filter((path) => !ownedPaths.includes(path));
  deleteInputFiles(fileSystem, unownedPaths);
}
