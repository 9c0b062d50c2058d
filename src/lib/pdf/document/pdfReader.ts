import { type PDFDict, PDFName, type PDFObject } from "pdf-lib/cjs";

import type { ByteSource } from "../bytes/byteSource";
import { MAX_NESTING_DEPTH, MAX_OBJECT_STREAM_TOTAL_BYTES } from "../limits";
import type { PdfTask } from "../task/task";
import type { CrossReference, ObjectLocations } from "./crossReference";
import { readIndirectObject, sliceStreamBody } from "./indirectObject";
import { parseDictionary, parseObject } from "./objectParser";
import { createDictionary } from "./objects";
import { readObjectStream } from "./objectStream";
import { FileStream, PdfValue } from "./pdfValue";
import { scanValue } from "./syntax";

/** The trailer entries that describe the document rather than one cross-reference section. */
const TRAILER_KEYS = ["Root", "Info", "ID", "Encrypt"];

const LARGE_OBJECT_STREAM_BYTES = 20_000;

/** An unparsed value, or a stream. */
export type SourceObject = string | FileStream;

function mergeTrailers(trailers: PDFDict[]): PDFDict {
  const findNewest = (key: PDFName) => trailers.find((trailer) => trailer.has(key))?.get(key);
  return createDictionary(
    Object.fromEntries(TRAILER_KEYS.map((key) => [key, findNewest(PDFName.of(key))])),
  );
}

/** Reads objects on demand. Its methods throw when the file contradicts its cross-reference. */
export class PdfReader {
  readonly trailer: PDFDict;
  private readonly source: ByteSource;
  private readonly locations: ObjectLocations;
  private readonly parsedObjects = new Map<number, PDFObject | undefined>();
  private readonly replacedTexts = new Map<number, string>();
  private readonly packedTexts = new Map<number, Map<number, string>>();
  private objectStreamBytes = 0;
  private readDepth = 0;

  constructor(source: ByteSource, { locations, trailers }: CrossReference) {
    this.source = source;
    this.locations = locations;
    this.trailer = mergeTrailers(trailers);
  }

  get objectCount(): number {
    return this.locations.size;
  }

  get catalog(): PdfValue {
    return this.resolveValue(this.trailer).get("Root");
  }

  get isEncrypted(): boolean {
    return this.trailer.has(PDFName.of("Encrypt"));
  }

  resolveValue(object: PDFObject | undefined): PdfValue {
    return new PdfValue(object, (objectNumber) => this.loadObject(objectNumber));
  }

  /** Returns undefined for an object that is deleted or was never defined. */
  readObject(objectNumber: number): SourceObject | undefined {
    const location = this.locations.get(objectNumber);
    const replacedText = this.replacedTexts.get(objectNumber);
    if (!location || replacedText) return replacedText;

    // A stream's Length, or an object stream, can lead back to the object itself.
    if (this.readDepth > MAX_NESTING_DEPTH) throw new Error(`object ${objectNumber} is circular`);
    this.readDepth += 1;
    try {
      return location.type === "file"
        ? this.readFileObject(objectNumber, location.offset, location.recoveredBodyBytes)
        : this.readPackedObject(objectNumber, location.streamNumber);
    } finally {
      this.readDepth -= 1;
    }
  }

  /** Changes what later reads return. The file is not modified. */
  replaceObject(objectNumber: number, dictionary: PDFDict): void {
    this.replacedTexts.set(objectNumber, dictionary.toString());
    this.parsedObjects.set(objectNumber, dictionary);
  }

  /** Reads an object stream without blocking the thread, and returns the numbers of its objects. */
  async preloadObjectStream(task: PdfTask, streamNumber: number): Promise<number[]> {
    const unpacking = this.unpackObjectStream(streamNumber);
    while (!unpacking.next().done) await task.yieldIfDue();
    return [...(this.packedTexts.get(streamNumber)?.keys() ?? [])];
  }

  /** `readObject` is synchronous, and would block the thread on a large object stream. */
  async preloadLargeObjectStreams(task: PdfTask): Promise<void> {
    const streamNumbers = new Set<number>();
    this.locations.forEach((location) => {
      if (location?.type === "packed") streamNumbers.add(location.streamNumber);
    });
    for (const streamNumber of streamNumbers) {
      await task.yieldIfDue();
      const stream = this.loadObject(streamNumber);
      const isLarge =
        stream instanceof FileStream && stream.body.sizeBytes > LARGE_OBJECT_STREAM_BYTES;
      if (isLarge) await this.preloadObjectStream(task, streamNumber);
    }
  }

  private *unpackObjectStream(streamNumber: number): Generator<void> {
    if (this.packedTexts.has(streamNumber)) return;
    const stream = this.resolveValue(this.loadObject(streamNumber));
    const { texts, decodedBytes } = yield* readObjectStream(stream);
    this.objectStreamBytes += decodedBytes;
    if (this.objectStreamBytes > MAX_OBJECT_STREAM_TOTAL_BYTES) {
      throw new Error(`object streams exceed ${MAX_OBJECT_STREAM_TOTAL_BYTES} bytes`);
    }
    this.packedTexts.set(streamNumber, texts);
  }

  private loadObject(objectNumber: number): PDFObject | undefined {
    if (!this.parsedObjects.has(objectNumber)) {
      const object = this.readObject(objectNumber);
      this.parsedObjects.set(
        objectNumber,
        typeof object === "string" ? parseObject(object) : object,
      );
    }
    return this.parsedObjects.get(objectNumber);
  }

  private readFileObject(objectNumber: number, offset: number, recoveredBodyBytes?: number) {
    const object = readIndirectObject(this.source, offset);
    if (object.objectNumber !== objectNumber) {
      throw new Error(`expected object ${objectNumber} at ${offset}, found ${object.objectNumber}`);
    }
    if (!object.isStream) return object.text;

    const dictionary = parseDictionary(object.text);
    const length = recoveredBodyBytes ?? this.resolveValue(dictionary).get("Length").asNumber();
    const body = sliceStreamBody(this.source, object.endOffset, length);
    if (!body) throw new Error(`stream ${objectNumber} does not end after Length ${length}`);
    return new FileStream(objectNumber, dictionary, body);
  }

  private readPackedObject(objectNumber: number, streamNumber: number): string {
    // Runs the generator to its end without pausing.
    Array.from(this.unpackObjectStream(streamNumber));
    const text = this.packedTexts.get(streamNumber)?.get(objectNumber);
    const value = text === undefined ? null : scanValue(`${text}\nendobj`, 0);
    if (!value) throw new Error(`object stream ${streamNumber} lacks object ${objectNumber}`);
    return value.text;
  }
}
