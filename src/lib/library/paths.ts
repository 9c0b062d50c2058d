import type { JobKind } from "../jobs/jobStates";

/** Directories under document storage, which also holds the SQLite and MMKV files. */
export const DOCUMENT_DIRECTORIES = {
  images: "images",
  pdfs: "pdfs",
  inputs: "inputs",
  feedImages: "feed-images",
};

/** Directories under cache storage. Both are deleted at launch. */
export const CACHE_DIRECTORIES = { temporary: "temporary", exports: "exports" };

/** A job writes every result into one directory, so deleting it discards partial output. */
export function getJobDirectoryPath(kind: JobKind, jobId: string): string {
  return `${kind === "generate" ? DOCUMENT_DIRECTORIES.images : DOCUMENT_DIRECTORIES.pdfs}/${jobId}`;
}

export function getExportDirectoryPath(recordId: string): string {
  return `${CACHE_DIRECTORIES.exports}/${recordId}`;
}
