import pLimit from "p-limit";

import type { FileSystem } from "../../services/fileSystem";
import type { Services } from "../../services/types";
import { AppError, throwIfCancelled } from "../errors";
import { CACHE_DIRECTORIES, DOCUMENT_DIRECTORIES } from "../library/paths";
import type { FeedImageSource } from "./feedImages";

const DOWNLOAD_TIMEOUT_MS = 30_000;
const MAX_CONCURRENT_DOWNLOADS = 5;
/** Below MAX_CONCURRENT_DOWNLOADS, so that a visible image never waits for a whole prefetch. */
const MAX_CONCURRENT_PREFETCHES = 2;
const JPEG_SIGNATURE = [0xff, 0xd8];

export type FeedImageCache = ReturnType<typeof createFeedImageCache>;

/** Keeps feed images in document storage, where the OS and the image cache cannot evict them. */
export function createFeedImageCache(services: Pick<Services, "fileSystem" | "createUuid">) {
  const { fileSystem } = services;
  const directoryUri = fileSystem.getDocumentUri(DOCUMENT_DIRECTORIES.feedImages);
  const getFileUri = (fileName: string) =>
    fileSystem.getDocumentUri(`${DOCUMENT_DIRECTORIES.feedImages}/${fileName}`);

  const limitDownload = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const limitPrefetch = pLimit(MAX_CONCURRENT_PREFETCHES);
  const downloadsByFileName = new Map<string, Promise<string>>();
  let clearController = new AbortController();

  function findCachedUri({ fileName }: FeedImageSource): string | undefined {
    const fileUri = getFileUri(fileName);
    return fileSystem.getFileSize(fileUri) === null ? undefined : fileUri;
  }

  async function downloadImage({ url, fileName }: FeedImageSource, signal: AbortSignal) {
    const temporaryPath = `${CACHE_DIRECTORIES.temporary}/${services.createUuid()}.jpg`;
    const temporaryUri = fileSystem.getCacheUri(temporaryPath);
    try {
      await downloadWithDeadline(fileSystem, url, temporaryUri, signal);
      // An error page sent with status 200 would otherwise stay cached as the image.
      if (!isJpegFile(fileSystem, temporaryUri)) {
        throw new AppError("bad_response", `${url} is not a JPEG`);
      }
      await fileSystem.moveFile(temporaryUri, getFileUri(fileName));
      return getFileUri(fileName);
    } finally {
      fileSystem.deleteEntry(temporaryUri);
    }
  }

  /** Resolves with the URI of the local file. Concurrent calls share one download. */
  async function loadImage(source: FeedImageSource): Promise<string> {
    const existingResult = downloadsByFileName.get(source.fileName) ?? findCachedUri(source);
    if (existingResult) return existingResult;

    const download = limitDownload(downloadImage, source, clearController.signal).finally(() =>
      downloadsByFileName.delete(source.fileName),
    );
    downloadsByFileName.set(source.fileName, download);
    return download;
  }

  /** Never rejects: an image that fails here is requested again when it is shown. */
  async function prefetchImages(sources: FeedImageSource[]): Promise<void> {
    const { signal } = clearController;
    const prefetches = sources.map((source) =>
      limitPrefetch(() => (signal.aborted ? undefined : loadImage(source))),
    );
    await Promise.allSettled(prefetches);
  }

  function deleteImagesExcept(retainedSources: FeedImageSource[]): void {
    const retainedNames = new Set(retainedSources.map((source) => source.fileName));
    for (const fileName of fileSystem.listDirectory(directoryUri)) {
      if (!retainedNames.has(fileName)) fileSystem.deleteEntry(getFileUri(fileName));
    }
  }

  /** Cancels running and queued downloads, then deletes every image. */
  async function clearImages(): Promise<void> {
    clearController.abort();
    await Promise.allSettled([...downloadsByFileName.values()]);
    clearController = new AbortController();
    fileSystem.deleteEntry(directoryUri);
  }

  return { findCachedUri, loadImage, prefetchImages, deleteImagesExcept, clearImages };
}

async function downloadWithDeadline(
  fileSystem: FileSystem,
  url: string,
  destinationUri: string,
  signal: AbortSignal,
): Promise<void> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  const deadlineTimer = setTimeout(abortDownload, DOWNLOAD_TIMEOUT_MS);
  signal.addEventListener("abort", abortDownload);
  try {
    await fileSystem.downloadFile(url, destinationUri, controller.signal);
  } finally {
    clearTimeout(deadlineTimer);
    signal.removeEventListener("abort", abortDownload);
  }
}

function isJpegFile(fileSystem: FileSystem, uri: string): boolean {
  const reader = fileSystem.openReader(uri);
  try {
    const header = reader.readBytes(0, JPEG_SIGNATURE.length);
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  } finally {
    reader.close();
  }
}
