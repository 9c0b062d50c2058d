import { type PDFDict, type PDFObject, PDFRef } from "pdf-lib/cjs";

import { readChunks } from "../bytes/byteSource";
import { parseDictionary, parseObject } from "../document/objectParser";
import { updateDictionary } from "../document/objects";
import type { PdfReader, SourceObject } from "../document/pdfReader";
import type { PdfWriter } from "../document/pdfWriter";
import { FileStream, type PdfValue } from "../document/pdfValue";
import { splitAtReferences } from "../document/syntax";
import type { PdfTask } from "../task/task";
import { createStreamMerger } from "./duplicateStreams";
import type { OutputStream } from "./outputStream";

/**
 * Copies objects under new, consecutive numbers. An object is queued when a reference to it is
 * first translated, so unreachable objects are never read, and duplicate streams share a number.
 */
export class ObjectCopier {
  private readonly task: PdfTask;
  private readonly reader: PdfReader;
  private readonly writer: PdfWriter;
  private readonly findFirstEquivalent: (stream: FileStream) => Promise<FileStream>;
  /** By input number. Null for an object that the input does not define. */
  private readonly outputNumbers = new Map<number, number | null>();
  private readonly queue: { object: SourceObject; outputNumber: number }[] = [];

  constructor(task: PdfTask, reader: PdfReader, writer: PdfWriter) {
    this.task = task;
    this.reader = reader;
    this.writer = writer;
    this.findFirstEquivalent = createStreamMerger(task, reader);
  }

  /** Returns `dictionary` with the output's object numbers, and queues what it refers to. */
  async translateDictionary(dictionary: PDFDict): Promise<PDFDict> {
    const text = dictionary.toString();
    const translatedText = await this.translateText(text);
    return translatedText === text ? dictionary : parseDictionary(translatedText);
  }

  /** Returns `value`, which is part of a copied object, with the output's object numbers. */
  async translateValue(value: PdfValue): Promise<PDFObject> {
    return parseObject(await this.translateText(String(value.rawObject)));
  }

  /** Returns the output number of a stream that is already copied. */
  getOutputNumber(stream: PdfValue): number | undefined {
    const inputNumber = stream.asStream()?.objectNumber;
    return inputNumber === undefined
      ? undefined
      : (this.outputNumbers.get(inputNumber) ?? undefined);
  }

  /** Writes every queued object and all that it reaches. `handleStream` must write the streams. */
  async copyQueuedObjects(
    handleStream: (stream: OutputStream) => Promise<void>,
    reportFraction: (fraction: number) => void,
  ): Promise<void> {
    let copiedCount = 0;
    // Breadth-first order puts similar objects side by side, where they compress best.
    while (this.queue.length > 0) {
      for (const { object, outputNumber } of this.queue.splice(0)) {
        await this.task.yieldIfDue();
        if (object instanceof FileStream) {
          await handleStream(await this.translateStream(object, outputNumber));
        } else {
          await this.writer.writeObject(outputNumber, await this.translateText(object));
        }
        copiedCount += 1;
        reportFraction(copiedCount / this.reader.objectCount);
      }
    }
  }

  private async translateStream(stream: FileStream, outputNumber: number): Promise<OutputStream> {
    const dictionary = updateDictionary(stream.dictionary, { Length: undefined });
    return {
      source: this.reader.resolveValue(stream),
      reference: PDFRef.of(outputNumber),
      dictionary: await this.translateDictionary(dictionary),
      bodyBytes: stream.body.sizeBytes,
      readBody: () => readChunks(stream.body),
    };
  }

  private async translateText(text: string): Promise<string> {
    let translatedText = "";
    for (const part of splitAtReferences(text)) {
      if (typeof part === "string") {
        translatedText += part;
        continue;
      }
      if (!this.outputNumbers.has(part)) this.outputNumbers.set(part, await this.queueObject(part));
      const outputNumber = this.outputNumbers.get(part);
      translatedText += outputNumber ? `${outputNumber} 0 R` : "null";
    }
    return translatedText;
  }

  private async queueObject(inputNumber: number): Promise<number | null> {
    await this.task.yieldIfDue();
    const object = this.reader.readObject(inputNumber);
    if (object === undefined) return null;

    if (object instanceof FileStream) {
      const equivalent = await this.findFirstEquivalent(object);
      if (equivalent !== object) return this.outputNumbers.get(equivalent.objectNumber) ?? null;
    }
    const outputNumber = this.writer.allocateObjectNumber();
    this.queue.push({ object, outputNumber });
    return outputNumber;
  }
}
