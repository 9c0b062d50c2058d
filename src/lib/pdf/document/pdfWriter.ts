import { type PDFDict, PDFRef } from "pdf-lib/cjs";

import type { BufferedWriter } from "../bytes/bufferedWriter";
import { concatenateChunks, encodeLatin1, encodeLatin1Chunks } from "../bytes/byteSource";
import { deflateChunks } from "../bytes/flate";
import { collectChunks, writeFile } from "../task/files";
import type { PdfTask } from "../task/task";
import {
  formatStreamRows,
  formatTable,
  type ObjectLocation,
  STREAM_FORMAT_ENTRIES,
} from "./crossReferenceFormat";
import { createDictionary, updateDictionary } from "./objects";
import { createMemoryStream, type StreamContents } from "./streamContents";

const OBJECTS_PER_STREAM = 500;
const STREAM_END = "\nendstream\nendobj\n";
const LARGEST_OBJECT_NUMBER = 9_999_999;
/** Writing an object changes its row of a cross-reference stream and, by prediction, the next. */
const UNWRITTEN_ENTRY_BYTES = 12;

export interface PdfFormat {
  version: string;
  /** Object streams and cross-reference streams need PDF 1.5. */
  hasObjectStreams: boolean;
}

function formatStreamStart(objectNumber: number, dictionary: PDFDict, bodyBytes: number): string {
  return `${objectNumber} 0 obj\n${updateDictionary(dictionary, { Length: bodyBytes })}\nstream\n`;
}

/** Returns an upper bound on the bytes that `writeStream` adds to the file. */
export function measureStream({ dictionary, bodyBytes }: StreamContents): number {
  const start = formatStreamStart(LARGEST_OBJECT_NUMBER, dictionary, bodyBytes);
  return start.length + bodyBytes + STREAM_END.length;
}

/** Appends objects to a file in any order, and retains only their locations. Await each call. */
export class PdfWriter {
  private readonly task: PdfTask;
  private readonly file: BufferedWriter;
  private readonly format: PdfFormat;
  /** By object number. Null until the object is written. */
  private readonly locations: (ObjectLocation | null)[] = [null];
  private readonly unpackedObjects: { objectNumber: number; text: string }[] = [];

  constructor(task: PdfTask, file: BufferedWriter, format: PdfFormat) {
    this.task = task;
    this.file = file;
    this.format = format;
    this.file.writeText(`%PDF-${format.version}\n%\xe2\xe3\xcf\xd3\n`);
  }

  allocateObjectNumber(): number {
    return this.locations.push(null) - 1;
  }

  allocateReference(): PDFRef {
    return PDFRef.of(this.allocateObjectNumber());
  }

  /** `text` is the serialized value of an object that is not a stream. */
  async writeObject(objectNumber: number, text: string): Promise<void> {
    if (this.format.hasObjectStreams) {
      this.unpackedObjects.push({ objectNumber, text });
      if (this.unpackedObjects.length === OBJECTS_PER_STREAM) await this.packObjects();
    } else {
      this.locations[objectNumber] = { type: "file", offset: this.file.sizeBytes };
      this.file.writeText(`${objectNumber} 0 obj\n${text}\nendobj\n`);
    }
  }

  async writeStream(reference: PDFRef, { dictionary, bodyBytes, readBody }: StreamContents) {
    this.locations[reference.objectNumber] = { type: "file", offset: this.file.sizeBytes };
    this.file.writeText(formatStreamStart(reference.objectNumber, dictionary, bodyBytes));
    for (const chunk of readBody()) {
      this.file.writeBytes(chunk);
      await this.task.yieldIfDue();
    }
    this.file.writeText(STREAM_END);
  }

  async addStream(stream: StreamContents): Promise<PDFRef> {
    const reference = this.allocateReference();
    await this.writeStream(reference, stream);
    return reference;
  }

  /** Returns the size of the finished file, without the streams that are still to be written. */
  async measureFixedBytes(trailer: PDFDict): Promise<number> {
    await this.packObjects();
    const unwrittenCount = this.locations.filter((location) => !location).length;
    const ending = await this.formatEnding(trailer);
    return this.file.sizeBytes + ending.length + unwrittenCount * UNWRITTEN_ENTRY_BYTES;
  }

  /** Writes the cross-reference section and `trailer`, and returns the size of the file. */
  async finishFile(trailer: PDFDict): Promise<number> {
    await this.packObjects();
    this.file.writeBytes(await this.formatEnding(trailer));
    return this.file.sizeBytes;
  }

  private async packObjects(): Promise<void> {
    const objects = this.unpackedObjects.splice(0);
    if (objects.length === 0) return;

    const reference = this.allocateReference();
    let offsetTable = "";
    let values = "";
    objects.forEach(({ objectNumber, text }, index) => {
      this.locations[objectNumber] = {
        type: "packed",
        streamNumber: reference.objectNumber,
        index,
      };
      offsetTable += `${objectNumber} ${values.length} `;
      values += `${text}\n`;
    });

    const dictionary = createDictionary({
      Type: "ObjStm",
      N: objects.length,
      First: offsetTable.length,
      Filter: "FlateDecode",
    });
    const body = await collectChunks(
      this.task,
      deflateChunks(encodeLatin1Chunks(offsetTable + values)),
    );
    await this.writeStream(reference, createMemoryStream(dictionary, body));
  }

  private async formatEnding(trailer: PDFDict): Promise<Uint8Array> {
    const footer = `startxref\n${this.file.sizeBytes}\n%%EOF\n`;
    if (!this.format.hasObjectStreams) {
      const table = await collectChunks(this.task, formatTable(this.locations));
      const dictionary = updateDictionary(trailer, { Size: this.locations.length });
      return concatenateChunks([table, encodeLatin1(`trailer\n${dictionary}\n${footer}`)]);
    }

    // The cross-reference stream is the last object, and lists itself.
    const locations = this.locations.concat({ type: "file", offset: this.file.sizeBytes });
    const rows = await collectChunks(this.task, formatStreamRows(locations));
    const body = await collectChunks(this.task, deflateChunks([rows]));
    const dictionary = updateDictionary(trailer, {
      ...STREAM_FORMAT_ENTRIES,
      Size: locations.length,
    });
    const start = formatStreamStart(locations.length - 1, dictionary, body.length);
    return concatenateChunks([encodeLatin1(start), body, encodeLatin1(STREAM_END + footer)]);
  }
}

/** Keeps a new file at `uri` open while `action` writes it. */
export function writePdf<Result>(
  task: PdfTask,
  uri: string,
  format: PdfFormat,
  action: (writer: PdfWriter) => Promise<Result>,
): Promise<Result> {
  return writeFile(task, uri, (file) => action(new PdfWriter(task, file, format)));
}
