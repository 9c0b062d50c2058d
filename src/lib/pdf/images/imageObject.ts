import type { PDFRef } from "pdf-lib/cjs";

import type { Size } from "../../../services/imageCodec";
import { createDictionary, updateDictionary } from "../document/objects";
import { measureStream, type PdfWriter } from "../document/pdfWriter";
import { createMemoryStream, type StreamContents } from "../document/streamContents";
import type { EncodedJpeg } from "./encodeJpeg";

const DEVICE_COLOR_SPACES: Record<number, string> = {
  1: "DeviceGray",
  3: "DeviceRGB",
  4: "DeviceCMYK",
};
/** Encoders follow Adobe in storing CMYK samples inverted. */
const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
/** The profile's stream syntax, its cross-reference entry and the reference to it. */
const PROFILE_OVERHEAD_BYTES = 120;

/** An image XObject. Its ICC profile, if any, replaces the dictionary's color space. */
export interface ImageObject extends StreamContents {
  iccProfile: Uint8Array | null;
}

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

/** Describes `jpeg` by its own header, as the codec chooses the number of components. */
export function createImageObject(
  jpeg: EncodedJpeg,
  otherEntries = createDictionary({}),
): ImageObject {
  const { size, componentCount, iccProfile, bodyBytes, readBody } = jpeg;
  const dictionary = updateDictionary(otherEntries, {
    Type: "XObject",
    Subtype: "Image",
    ...describeNewPixels(size),
    ColorSpace: DEVICE_COLOR_SPACES[componentCount],
    Decode: componentCount === 4 ? INVERTED_CMYK_DECODE : undefined,
    Filter: "DCTDecode",
  });
  return { dictionary, iccProfile, bodyBytes, readBody };
}

/** Returns an upper bound on the bytes that `writeImageObject` adds to the file. */
export function measureImageObject(image: ImageObject): number {
  const profileBytes = image.iccProfile ? image.iccProfile.length + PROFILE_OVERHEAD_BYTES : 0;
  return measureStream(image) + profileBytes;
}

export async function writeImageObject(writer: PdfWriter, reference: PDFRef, image: ImageObject) {
  let { dictionary } = image;
  if (image.iccProfile) {
    const profile = await writer.addStream(
      createMemoryStream(createDictionary({ N: 3 }), image.iccProfile),
    );
    dictionary = updateDictionary(dictionary, { ColorSpace: ["ICCBased", profile] });
  }
  await writer.writeStream(reference, { ...image, dictionary });
}
