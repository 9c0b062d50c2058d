import { PDFArray, PDFDict, PDFName, PDFNull, PDFNumber, PDFObject, PDFRef } from "pdf-lib/cjs";

import type { ByteSource } from "../bytes/byteSource";

/** A stream whose encoded body stays on disk. */
export class FileStream extends PDFObject {
  readonly objectNumber: number;
  readonly dictionary: PDFDict;
  readonly body: ByteSource;

  constructor(objectNumber: number, dictionary: PDFDict, body: ByteSource) {
    super();
    this.objectNumber = objectNumber;
    this.dictionary = dictionary;
    this.body = body;
  }
}

type LoadObject = (objectNumber: number) => PDFObject | undefined;

/** Follows references on demand. A missing or mistyped value reads as undefined or empty. */
export class PdfValue {
  /** The value as its container holds it, which may be a reference. */
  readonly rawObject: PDFObject | undefined;
  private readonly loadObject: LoadObject;

  constructor(rawObject: PDFObject | undefined, loadObject: LoadObject = () => undefined) {
    this.rawObject = rawObject;
    this.loadObject = loadObject;
  }

  get object(): PDFObject | undefined {
    const { rawObject } = this;
    const object =
      rawObject instanceof PDFRef ? this.loadObject(rawObject.objectNumber) : rawObject;
    return object === PDFNull ? undefined : object;
  }

  get isDefined(): boolean {
    return this.object !== undefined;
  }

  /** Returns an entry of this dictionary or stream. */
  get(key: string): PdfValue {
    return new PdfValue(this.asDictionary()?.get(PDFName.of(key)), this.loadObject);
  }

  /** Returns `fallback` when this entry is absent. It loads no object. */
  orElse(fallback: PdfValue): PdfValue {
    return this.rawObject ? this : fallback;
  }

  /** Returns the values of this dictionary. */
  listValues(): PdfValue[] {
    const values = this.object instanceof PDFDict ? this.object.values() : [];
    return values.map((value) => new PdfValue(value, this.loadObject));
  }

  /** Returns the elements of this array. As in Filter and Contents, a lone value is one element. */
  listElements(): PdfValue[] {
    if (!(this.object instanceof PDFArray)) return this.isDefined ? [this] : [];
    return this.object.asArray().map((element) => new PdfValue(element, this.loadObject));
  }

  listNumbers(): number[] {
    return this.listElements().map((element) => element.asNumber() ?? 0);
  }

  asNumber(): number | undefined {
    return this.object instanceof PDFNumber ? this.object.asNumber() : undefined;
  }

  /** Without the leading slash. */
  asName(): string | undefined {
    return this.object instanceof PDFName ? this.object.asString().slice(1) : undefined;
  }

  asDictionary(): PDFDict | undefined {
    return this.object instanceof PDFDict ? this.object : this.asStream()?.dictionary;
  }

  asStream(): FileStream | undefined {
    return this.object instanceof FileStream ? this.object : undefined;
  }
}
