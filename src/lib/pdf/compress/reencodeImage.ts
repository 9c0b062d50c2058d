import type { PDFObject } from "pdf-lib/cjs";

import { deflateChunks } from "../bytes/flate";
import { updateDictionary } from "../document/objects";
import { measureStream, type PdfWriter } from "../document/pdfWriter";
import {
  createMemoryStream,
  moveStreamToDisk,
  type StreamContents,
} from "../document/streamContents";
import { hasCustomRgbProfile } from "../embedded/colorSpace";
import { extractImage } from "../embedded/extractImage";
import { getArea } from "../geometry";
import type { ImageFile } from "../images/decodedImages";
import { type EncodedJpeg, encodeJpegs, type JpegSettings } from "../images/encodeJpeg";
import {
  createImageObject,
  type ImageObject,
  measureImageObject,
  writeImageObject,
} from "../images/imageObject";
import type { Encoding } from "../search/searchImage";
import { collectChunks } from "../task/files";
import { type PdfTask, tryOrNull } from "../task/task";
import type { Candidate } from "./candidates";
import { createMaskResizer } from "./softMask";

const MIN_AVAILABLE_BYTES_FOR_CACHE = 2_000_000_000;
/** A blank JPEG takes up to 0.016 bytes per pixel, as one repeated pattern that Flate removes. */
const MOSTLY_BLANK_BYTES_PER_PIXEL = 0.03;

export interface ReencodedImage extends Encoding {
  jpeg: EncodedJpeg;
  imageObject: ImageObject;
  mask: StreamContents | null;
  /** The extracted original, if it is still on disk. */
  cachedFile: ImageFile | null;
}

/** Inflating again is slow, so a bitmap stays on disk for later passes while there is room. */
function shouldCacheFile(task: PdfTask, { image }: Candidate): boolean {
  return !image.isJpeg && task.fileSystem.getAvailableBytes() > MIN_AVAILABLE_BYTES_FOR_CACHE;
}

function createReplacement(
  { stream, image }: Candidate,
  colorSpace: PDFObject,
  jpeg: EncodedJpeg,
): ImageObject {
  // An output with a profile was converted from what the codec took to be sRGB.
  if (jpeg.iccProfile && hasCustomRgbProfile(image.colorSpace)) {
    throw new Error("the codec converted samples that are not sRGB");
  }
  const imageObject = createImageObject(jpeg, stream.dictionary);
  if (jpeg.componentCount !== image.colorSpace.baseComponentCount) return imageObject;
  return {
    ...imageObject,
    dictionary: updateDictionary(imageObject.dictionary, { ColorSpace: colorSpace }),
  };
}

async function deflateIfMostlyBlank(
  task: PdfTask,
  jpeg: EncodedJpeg,
  image: ImageObject,
): Promise<ImageObject> {
  if (jpeg.bodyBytes > getArea(jpeg.size) * MOSTLY_BLANK_BYTES_PER_PIXEL) return image;
  const deflated = createMemoryStream(
    updateDictionary(image.dictionary, { Filter: ["FlateDecode", "DCTDecode"] }),
    await collectChunks(task, deflateChunks(image.readBody())),
  );
  if (measureStream(deflated) >= measureStream(image)) return image;
  return { ...image, ...(await moveStreamToDisk(task, deflated)) };
}

/**
 * Returns a function that encodes `candidate` from its original, or gives null when it cannot.
 * `colorSpace` is the base color space of the candidate, with the output's object numbers.
 */
export function createImageEncoder(task: PdfTask, candidate: Candidate, colorSpace: PDFObject) {
  let cachedFile: ImageFile | null = null;

  async function encodeImage(settingsList: JpegSettings[]): Promise<ReencodedImage[]> {
    const file = cachedFile ?? (await extractImage(task, candidate.image));
    const jpegs = await encodeJpegs(task, file, settingsList);
    if (shouldCacheFile(task, candidate)) cachedFile = file;
    if (!cachedFile) task.fileSystem.deleteEntry(file.uri);

    const resizeMask = candidate.mask && createMaskResizer(task, candidate.mask);
    const images: ReencodedImage[] = [];
    for (const jpeg of jpegs) {
      const replacement = createReplacement(candidate, colorSpace, jpeg);
      const imageObject = await deflateIfMostlyBlank(task, jpeg, replacement);
      const mask = resizeMask && (await resizeMask(jpeg.size));
      const sizeBytes = measureImageObject(imageObject) + (mask ? measureStream(mask) : 0);
      images.push({ jpeg, imageObject, mask, sizeBytes, cachedFile });
    }
    return images;
  }

  return (settingsList: JpegSettings[]) => tryOrNull(task, () => encodeImage(settingsList));
}

export async function writeReencodedImage(
  writer: PdfWriter,
  candidate: Candidate,
  { imageObject, mask }: ReencodedImage,
): Promise<void> {
  let { dictionary } = imageObject;
  if (mask && candidate.mask) {
    const { isShared, stream } = candidate.mask;
    const maskReference = isShared ? writer.allocateReference() : stream.reference;
    await writer.writeStream(maskReference, mask);
    dictionary = updateDictionary(dictionary, { SMask: maskReference });
  }
  await writeImageObject(writer, candidate.stream.reference, { ...imageObject, dictionary });
}
