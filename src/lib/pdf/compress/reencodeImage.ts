import type { PDFDict, PDFObject } from "pdf-lib/cjs";

import { updateDictionary } from "../document/objects";
import type { PdfWriter } from "../document/pdfWriter";
import { hasCustomRgbProfile } from "../embedded/colorSpace";
import { extractImage } from "../embedded/extractImage";
import type { ImageFile } from "../images/decodedImages";
import { type EncodedJpeg, encodeJpegs, type JpegSettings } from "../images/encodeJpeg";
import { createJpegDictionary, measureJpegObject, writeJpegObject } from "../images/imageObject";
import type { Encoding } from "../search/searchImage";
import { type PdfTask, tryOrNull } from "../task/task";
import type { Candidate } from "./candidates";
import { measureOutputStream, type OutputStream, writeOutputStream } from "./outputStream";
import { createMaskResizer } from "./softMask";

/** Inflating again is slow, so a bitmap stays on disk for later passes while this much is free. */
const MIN_AVAILABLE_BYTES_FOR_CACHE = 2_000_000_000;

export interface ReencodedImage extends Encoding {
  jpeg: EncodedJpeg;
  dictionary: PDFDict;
  mask: OutputStream | null;
}

/** `baseColorSpace` is the candidate's, with the output's object numbers. */
function describeJpeg({ stream, image }: Candidate, baseColorSpace: PDFObject, jpeg: EncodedJpeg) {
  // An output with a profile was converted from what the codec took to be sRGB.
  if (jpeg.iccProfile && hasCustomRgbProfile(image.colorSpace)) {
    throw new Error("the codec converted samples that are not sRGB");
  }
  const dictionary = createJpegDictionary(jpeg, stream.dictionary);
  const hasSameComponents = jpeg.header.componentCount === image.colorSpace.baseComponentCount;
  return hasSameComponents
    ? updateDictionary(dictionary, { ColorSpace: baseColorSpace })
    : dictionary;
}

/** Returns a function that encodes `candidate` from its original, or gives null when it cannot. */
export function createImageEncoder(task: PdfTask, candidate: Candidate, baseColorSpace: PDFObject) {
  let cachedFile: ImageFile | null = null;

  async function encodePixels(settingsList: JpegSettings[]): Promise<EncodedJpeg[]> {
    const file = cachedFile ?? (await extractImage(task, candidate.image));
    const jpegs = await encodeJpegs(task, file, settingsList);
    const isCached =
      !candidate.image.isJpeg &&
      task.fileSystem.getAvailableBytes() > MIN_AVAILABLE_BYTES_FOR_CACHE;
    cachedFile = isCached ? file : null;
    if (!isCached) task.fileSystem.deleteEntry(file.uri);
    return jpegs;
  }

  async function encodeImage(settingsList: JpegSettings[]): Promise<ReencodedImage[]> {
    const resizeMask = candidate.mask && createMaskResizer(task, candidate.mask);
    const images: ReencodedImage[] = [];
    for (const jpeg of await encodePixels(settingsList)) {
      const dictionary = describeJpeg(candidate, baseColorSpace, jpeg);
      const mask = resizeMask && (await resizeMask(jpeg.header.size));
      const sizeBytes =
        measureJpegObject(dictionary, jpeg) + (mask ? measureOutputStream(mask) : 0);
      images.push({ jpeg, dictionary, mask, sizeBytes });
    }
    return images;
  }

  return (settingsList: JpegSettings[]) => tryOrNull(task, () => encodeImage(settingsList));
}

export async function writeReencodedImage(
  task: PdfTask,
  writer: PdfWriter,
  candidate: Candidate,
  { jpeg, dictionary, mask }: ReencodedImage,
): Promise<void> {
  if (!mask) return writeJpegObject(task, writer, candidate.stream.reference, { dictionary, jpeg });

  const maskReference = candidate.mask?.isShared ? writer.allocateReference() : mask.reference;
  await writeOutputStream(writer, { ...mask, reference: maskReference });
  await writeJpegObject(task, writer, candidate.stream.reference, {
    dictionary: updateDictionary(dictionary, { SMask: maskReference }),
    jpeg,
  });
}
