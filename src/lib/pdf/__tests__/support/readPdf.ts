import zlib from "node:zlib";
import { PDFDocument, PDFName, PDFRawStream } from "pdf-lib/cjs";

/** Reads an output back with pdf-lib's whole-file parser, which the engine does not use. */
export const loadPdf = (bytes) =>
  PDFDocument.load(new Uint8Array(bytes), { updateMetadata: false, throwOnInvalidObject: true });

/** Follows `path`, such as "Annots/0/A", through dictionaries, arrays and references. */
export function lookUpPath(start, path) {
  return path.split("/").reduce((object, key) => {
    const container = object instanceof PDFRawStream ? object.dict : object;
    return container?.lookup(/^\d+$/.test(key) ? Number(key) : PDFName.of(key));
  }, start);
}

export async function readCatalogValue(bytes, path) {
  return lookUpPath((await loadPdf(bytes)).catalog, path);
}

export const readPageValue = (bytes, path) => readCatalogValue(bytes, `Pages/Kids/0/${path}`);

/** Removes a Flate filter, and leaves a JPEG encoded. */
export function readStreamBytes(stream) {
  const isDeflated = String(lookUpPath(stream, "Filter")).includes("FlateDecode");
  return isDeflated ? zlib.inflateSync(stream.contents) : Buffer.from(stream.contents);
}

export function getImageSize(stream) {
  return ["Width", "Height"].map((key) => lookUpPath(stream, key).asNumber());
}

/** Returns the XObjects in the resources of each page, in page order. */
export async function readXObjects(bytes) {
  const pdf = await loadPdf(bytes);
  return pdf
    .getPages()
    .flatMap((page) => lookUpPath(page.node.Resources(), "XObject").values())
    .map((reference) => pdf.context.lookup(reference))
    .filter((object) => object instanceof PDFRawStream);
}
