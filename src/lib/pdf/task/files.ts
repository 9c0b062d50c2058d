import { BufferedWriter } from "../bytes/bufferedWriter";
import {
  type ByteSource,
  type Chunks,
  concatenateChunks,
  limitChunks,
  readChunks,
} from "../bytes/byteSource";
import { MAX_DECODED_STREAM_BYTES } from "../limits";
import type { PdfTask } from "./task";

/** Keeps the file at `uri` open while `action` runs. */
export async function readFile<Result>(
  task: PdfTask,
  uri: string,
  action: (source: ByteSource) => Result | Promise<Result>,
): Promise<Result> {
  const reader = task.fileSystem.openReader(uri);
  try {
    return await action(reader);
  } finally {
    reader.close();
  }
}

/** Keeps the file at `uri` open while the chunks are iterated. */
export function* readFileChunks(
  task: PdfTask,
  uri: string,
  selectChunks: (source: ByteSource) => Chunks = readChunks,
): Chunks {
  const reader = task.fileSystem.openReader(uri);
  try {
    yield* selectChunks(reader);
  } finally {
    reader.close();
  }
}

/** Keeps a new file at `uri` open while `action` writes it. */
export async function writeFile<Result>(
  task: PdfTask,
  uri: string,
  action: (writer: BufferedWriter) => Promise<Result>,
): Promise<Result> {
  const file = task.fileSystem.openWriter(uri);
  try {
    const writer = new BufferedWriter(file);
    const result = await action(writer);
    writer.flushBuffer();
    return result;
  } finally {
    file.close();
  }
}

/** Returns the URI of the new file. */
export function writeTemporaryFile(
  task: PdfTask,
  extension: string,
  chunks: Chunks,
): Promise<string> {
  const uri = task.createTemporaryUri(extension);
  return writeFile(task, uri, async (writer) => {
    for (const chunk of chunks) {
      writer.writeBytes(chunk);
      await task.yieldIfDue();
    }
    return uri;
  });
}

/** Reads `chunks` into memory without blocking the thread. */
export async function collectChunks(task: PdfTask, chunks: Chunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (const chunk of limitChunks(chunks, MAX_DECODED_STREAM_BYTES)) {
    parts.push(chunk);
    await task.yieldIfDue();
  }
  return concatenateChunks(parts);
}

/** Moves an output of the codec to a URI that can be returned to the engine's caller. */
export async function keepEncodedImage(task: PdfTask, encodedUri: string, extension: string) {
  const uri = task.createTemporaryUri(extension);
  await task.fileSystem.moveFile(encodedUri, uri);
  return task.keepFile(uri);
}
