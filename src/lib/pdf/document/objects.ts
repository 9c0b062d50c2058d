import { PDFContext, type PDFDict, PDFName, type PDFObject } from "pdf-lib/cjs";

/** A string stands for a name. */
type Literal = PDFObject | string | number | null | Literal[];
type Entries = Record<string, Literal | undefined>;

/** pdf-lib's factory for direct objects. No indirect object is ever registered in it. */
const pdfObjects = PDFContext.create();

/** Returns a copy of `dictionary` with `entries` set. An undefined value deletes its key. */
export function updateDictionary(dictionary: PDFDict, entries: Entries): PDFDict {
  const updated = dictionary.clone();
  for (const [key, value] of pdfObjects.obj(entries).entries()) updated.set(key, value);
  for (const [key, value] of Object.entries(entries)) {
    if (value === undefined) updated.delete(PDFName.of(key));
  }
  return updated;
}

export function createDictionary(entries: Entries): PDFDict {
  return updateDictionary(pdfObjects.obj({}), entries);
}
