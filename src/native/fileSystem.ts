import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileSystem } from "../services/fileSystem";

/** `Paths.join` leaves these characters raw, and Android's `java.net.URI` rejects them. */
const UNENCODED_CHARACTER_PATTERN = /[[\]|^]/g;

function joinUri(directory: Directory, path: string): string {
  return Paths.join(directory, path).replace(UNENCODED_CHARACTER_PATTERN, encodeURIComponent);
}

/** Returns the file at `uri`, after creating its parent directories. */
function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  getDocumentUri: (path) => joinUri(Paths.document, path),
  getCacheUri: (path) => joinUri(Paths.cache, path),
  getDisplayUri: (uri) => uri,
  getAvailableBytes: () => Paths.availableDiskSpace,

  getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getDirectorySize(uri) {
    const directory = new Directory(uri);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  openWriter(uri) {
    const file = prepareDestination(uri);
    // iOS cannot open a handle on a missing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  writeBase64: (uri, base64) => prepareDestination(uri).write(base64, { encoding: "base64" }),

  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(prepareDestination(destinationUri)),

  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(prepareDestination(destinationUri)),

  async downloadFile(url, destinationUri, signal) {
    await File.downloadFileAsync(url, prepareDestination(destinationUri), {
      signal,
      idempotent: true,
    });
  },

  deleteEntry(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },
};
