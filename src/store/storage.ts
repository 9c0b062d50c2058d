import { CACHE_DIRECTORIES, DOCUMENT_DIRECTORIES } from "../lib/library/paths";
import type { AppRuntime } from "./appRuntime";
import { clearFeedCache } from "./feeds";
import { resetUserStores } from "./stores";

export interface StorageUsage {
  imageBytes: number;
  /** Includes the inputs that the PDF tools hold. */
  pdfBytes: number;
  /** What `clearCache` frees. */
  cacheBytes: number;
}

export function measureStorage({ services: { fileSystem } }: AppRuntime): StorageUsage {
  const measureDocuments = (path: string) =>
    fileSystem.getDirectorySize(fileSystem.getDocumentUri(path));
  const exportBytes = fileSystem.getDirectorySize(
    fileSystem.getCacheUri(CACHE_DIRECTORIES.exports),
  );

  return {
    imageBytes: measureDocuments(DOCUMENT_DIRECTORIES.images),
    pdfBytes:
      measureDocuments(DOCUMENT_DIRECTORIES.pdfs) + measureDocuments(DOCUMENT_DIRECTORIES.inputs),
    cacheBytes: measureDocuments(DOCUMENT_DIRECTORIES.feedImages) + exportBytes,
  };
}

/** Leaves the Library, drafts, their inputs and the temporary files of running jobs. */
export async function clearCache(app: AppRuntime): Promise<void> {
  const { fileSystem, imageCodec } = app.services;
  await clearFeedCache(app);
  fileSystem.deleteEntry(fileSystem.getCacheUri(CACHE_DIRECTORIES.exports));
  await imageCodec.clearCache();
}

export async function deleteAllData(app: AppRuntime): Promise<void> {
  const { fileSystem, imageCodec, imagePicker, keyValueStore, notifications } = app.services;
  await app.jobRunner.cancelAllJobs();
  resetUserStores(app.stores);
  await clearCache(app);
  await app.library.deleteAllRecords();

  keyValueStore.removeAllItems();
  fileSystem.deleteEntry(fileSystem.getCacheUri(CACHE_DIRECTORIES.temporary));
  imageCodec.deleteEncodedImages();
  imagePicker.deleteTemporaryCopies();
  await notifications.dismissAllNotifications();
}
