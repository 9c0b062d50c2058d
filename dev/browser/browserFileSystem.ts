import { createStore, del, entries, set } from "idb-keyval";

import type { FileSystem } from "../../src/services/fileSystem";
import { isSwitchOn } from "./switches";

const AVAILABLE_BYTES = 2e9;

type Bytes = Uint8Array<ArrayBuffer>;

export interface BrowserFileSystem extends FileSystem {
  readBlob(uri: string, mimeType?: string): Blob;
  writeBlob(uri: string, blob: Blob): Promise<void>;
}

function concatenateBytes(chunks: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Holds files in memory, and mirrors document storage to IndexedDB so that it survives a reload. */
export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const store = createStore("sparkfold-files", "files");
  const files = new Map(await entries<string, Bytes>(store));
  const objectUrls = new Map<string, string>();

  function readFile(uri: string): Bytes {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`${uri} does not exist`);
    return bytes;
  }

  /** The file is readable at once. The promise resolves when it would survive a reload. */
  async function writeFile(uri: string, bytes: Bytes): Promise<void> {
    files.set(uri, bytes);
    if (uri.startsWith("documents/")) await set(uri, bytes, store);
  }

  function deleteFile(uri: string): void {
    files.delete(uri);
    URL.revokeObjectURL(objectUrls.get(uri) ?? "");
    objectUrls.delete(uri);
    void del(uri, store);
  }

  const listDescendants = (uri: string) =>
    [...files.keys()].filter((key) => key.startsWith(`${uri}/`));

  const fileSystem: BrowserFileSystem = {
    readBlob: (uri, type) => new Blob([readFile(uri)], { type }),
    writeBlob: async (uri, blob) => writeFile(uri, new Uint8Array(await blob.arrayBuffer())),
    getDocumentUri: (path) => `documents/${path}`,
    getCacheUri: (path) => `cache/${path}`,
    getDisplayUri(uri) {
      if (!files.has(uri)) return "data:,";
      const objectUrl = objectUrls.get(uri) ?? URL.createObjectURL(fileSystem.readBlob(uri));
      objectUrls.set(uri, objectUrl);
      return objectUrl;
    },
    getFileSize: (uri) => files.get(uri)?.length ?? null,
    getDirectorySize: (uri) =>
      listDescendants(uri).reduce((sum, key) => sum + readFile(key).length, 0),
    getAvailableBytes: () => AVAILABLE_BYTES,
    listDirectory(uri) {
      const names = listDescendants(uri).map((key) =>
        key.slice(uri.length + 1).replace(/\/.*/, ""),
      );
      return [...new Set(names)];
    },
    openReader(uri) {
      const bytes = readFile(uri);
      return {
        sizeBytes: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openWriter(uri) {
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: (bytes) => void chunks.push(bytes.slice()),
        close: () => writeFile(uri, concatenateBytes(chunks)),
      };
    },
    writeBase64: (uri, base64) => writeFile(uri, Uint8Array.fromBase64(base64)),
    async copyFile(sourceUri, destinationUri) {
      if (files.has(destinationUri)) throw new Error(`${destinationUri} already exists`);
      await writeFile(destinationUri, readFile(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      await fileSystem.copyFile(sourceUri, destinationUri);
      deleteFile(sourceUri);
    },
    async downloadFile(url, destinationUri, signal) {
      if (isSwitchOn("isOffline")) throw new Error("the isOffline switch is on");
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      await fileSystem.writeBlob(destinationUri, await response.blob());
    },
    deleteEntry: (uri) => [uri, ...listDescendants(uri)].forEach(deleteFile),
  };
  return fileSystem;
}
