import type { PDFDict } from "pdf-lib/cjs";

import type { Chunks } from "../bytes/byteSource";
import { readFileChunks, writeTemporaryFile } from "../task/files";
import type { PdfTask } from "../task/task";

/** A stream that is ready to be written. Its dictionary uses the output's object numbers. */
export interface StreamContents {
  dictionary: PDFDict;
  bodyBytes: number;
  readBody(): Chunks;
}

export function createMemoryStream(dictionary: PDFDict, body: Uint8Array): StreamContents {
  return { dictionary, bodyBytes: body.length, readBody: () => [body] };
}

/** Returns a copy of `stream` whose body is in a temporary file, so that it holds no memory. */
export async function moveStreamToDisk(
  task: PdfTask,
  stream: StreamContents,
): Promise<StreamContents> {
  const { dictionary, bodyBytes } = stream;
  const uri = await writeTemporaryFile(task, "bin", stream.readBody());
  return { dictionary, bodyBytes, readBody: () => readFileChunks(task, uri) };
}
