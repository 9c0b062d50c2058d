import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileSystem } from "../../src/services/fileSystem";

/** Returns the path of `uri`, after creating its parent directories. */
function prepareDestination(uri: string): string {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function getTotalBytes(entryPath: string): number {
  const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return fs
    .readdirSync(entryPath)
    .reduce((totalBytes, name) => totalBytes + getTotalBytes(path.join(entryPath, name)), 0);
}

/** Keeps document and cache storage in `rootDirectory`. Any other `file:` URI works too. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const getUri = (...segments: string[]) =>
    pathToFileURL(path.join(rootDirectory, ...segments)).href;

  return {
    getDocumentUri: (relativePath) => getUri("documents", relativePath),
    getCacheUri: (relativePath) => getUri("cache", relativePath),
    getDisplayUri: (uri) => uri,
    getFileSize: (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    getDirectorySize: (uri) => getTotalBytes(fileURLToPath(uri)),

    getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },

    listDirectory(uri) {
      const directory = fileURLToPath(uri);
      return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
    },

    openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), "r");
      const sizeBytes = fs.fstatSync(descriptor).size;
      return {
        sizeBytes,
        readBytes(offset, length) {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
          fs.readSync(descriptor, bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => fs.closeSync(descriptor),
      };
    },

    openWriter(uri) {
      const descriptor = fs.openSync(prepareDestination(uri), "w");
      return {
        writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    },

    writeBase64: (uri, base64) => fs.writeFileSync(prepareDestination(uri), base64, "base64"),

    async copyFile(sourceUri, destinationUri) {
      const destinationPath = prepareDestination(destinationUri);
      await fs.promises.copyFile(
        fileURLToPath(sourceUri),
        destinationPath,
        fs.constants.COPYFILE_EXCL,
      );
    },

    async moveFile(sourceUri, destinationUri) {
      const destinationPath = prepareDestination(destinationUri);
      if (fs.existsSync(destinationPath)) throw new Error(`${destinationUri} already exists`);
      await fs.promises.rename(fileURLToPath(sourceUri), destinationPath);
    },

    async downloadFile(url, destinationUri, signal) {
      const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
        http.get(url, { signal, agent: false }, resolve).on("error", reject);
      });
      if (response.statusCode !== 200) {
        response.destroy();
        throw new Error(`GET ${url} returned ${response.statusCode}`);
      }
      await pipeline(response, fs.createWriteStream(prepareDestination(destinationUri)));
    },

    deleteEntry: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
  };
}
