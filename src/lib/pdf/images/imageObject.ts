import { type PDFDict, PDFName, type PDFRef } from "pdf-lib/cjs";

import type { Size } from "../../../services/imageCodec";
import { createDictionary, pdfObjects, updateDictionary } from "../document/objects";
import { measureStream, type PdfWriter } from "../document/pdfWriter";
import { readFile } from "../task/files";
import type { PdfTask } from "../task/task";
import type { EncodedJpeg } from "./encodeJpeg";
import { stripJpegMetadata } from "./jpeg";

const DEVICE_COLOR_SPACES: Record<number, string> = {
  1: "DeviceGray",
  3: "DeviceRGB",
  4: "DeviceCMYK",
};
/** Encoders follow Adobe in storing CMYK samples inverted. */
const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
/** The profile's stream syntax, its cross-reference entry and the reference to it. */
const PROFILE_OVERHEAD_BYTES = 120;

/** Returns the entries of 8-bit samples of `size`, and deletes those of an earlier encoding. */
export function describeNewPixels({ width, height }: Size) {
  return {
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    DecodeParms: undefined,
    DL: undefined,
  };
}

/** Describes `jpeg` by its own header: the codec chooses the number of components. */
export function createJpegDictionary(
  { header }: EncodedJpeg,
  base = createDictionary({}),
): PDFDict {
  return updateDictionary(base, {
    Type: "XObject",
    Subtype: "Image",
    ...describeNewPixels(header.size),
    ColorSpace: DEVICE_COLOR_SPACES[header.componentCount],
    Decode: header.componentCount === 4 ? INVERTED_CMYK_DECODE : undefined,
    Filter: "DCTDecode",
  });
}

/** Returns an upper bound on the bytes that `writeJpegObject` adds to the file. */
export function measureJpegObject(dictionary: PDFDict, jpeg: EncodedJpeg): number {
  const { iccProfile, bodyBytes } = jpeg;
  const profileBytes = iccProfile ? iccProfile.length + PROFILE_OVERHEAD_BYTES : 0;
  return measureStream(dictionary, bodyBytes) + profileBytes;
}

export async function writeJpegObject(
  task: PdfTask,
  writer: PdfWriter,
  reference: PDFRef,
  { dictionary, jpeg }: { dictionary: PDFDict; jpeg: EncodedJpeg },
): Promise<void> {
  if (jpeg.iccProfile) {
    const profileReference = writer.allocateReference();
    await writer.writeStreamBytes(profileReference, createDictionary({ N: 3 }), jpeg.iccProfile);
    dictionary.set(PDFName.of("ColorSpace"), pdfObjects.obj(["ICCBased", profileReference]));
  }
  await readFile(task, jpeg.uri, (source) =>
    writer.writeStream(
      reference,
      dictionary,
      jpeg.bodyBytes,
      stripJpegMetadata(source, jpeg.header),
    ),
  );
}
