export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/**
 * A `uri` is absolute and opaque: it is never concatenated or persisted. A `path` is relative and
 * uses "/". Methods that create a file also create its parent directories.
 */
export interface FileSystem {
  getDocumentUri(path: string): string;
  getCacheUri(path: string): string;
  /** Returns the source that an image view can load for the file at `uri`. */
  getDisplayUri(uri: string): string;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): number | null;
  /** Returns the total bytes of all descendants, or 0 when the directory does not exist. */
  getDirectorySize(uri: string): number;
  getAvailableBytes(): number;
  /** Returns the names of the children, or [] when the directory does not exist. */
  listDirectory(uri: string): string[];
  openReader(uri: string): FileReader;
  /** Creates or truncates the file. */
  openWriter(uri: string): FileWriter;
  writeBase64(uri: string, base64: string): void;
  /** Rejects when `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Rejects when `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Has no timeout, and may leave a partial file when it rejects. */
  downloadFile(url: string, destinationUri: string, signal: AbortSignal): Promise<void>;
  /** Deletes a file, or a directory recursively. Does nothing when `uri` does not exist. */
  deleteEntry(uri: string): void;
}
