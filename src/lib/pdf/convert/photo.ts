import type { Size } from "../../../services/imageCodec";
import { getArea, isLandscape, transposeSize } from "../geometry";
import {
  type EncodedJpeg,
  encodeJpegs,
  getLargestEdge,
  type JpegSettings,
} from "../images/encodeJpeg";
import { readFile } from "../task/files";
import { type PdfTask, rethrowIfFatal, tryOrNull } from "../task/task";
import { type ImageHeader, readImageHeader } from "./imageHeader";
import { flattenTransparency } from "./transparency";
import { UnreadableImageError } from "./unreadableImageError";

/** An image file that the user picked. */
interface Photo extends ImageHeader {
  uri: string;
  sizeBytes: number;
}

/** Reports a failure of `action` as an UnreadableImageError, unless the image is not its cause. */
export async function attributeErrors<Result>(
  task: PdfTask,
  imageIndex: number,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    rethrowIfFatal(task, error);
    throw new UnreadableImageError(imageIndex, error);
  }
}

/** For a format whose header is not parsed here, such as WebP. It decodes at full resolution. */
async function measureByDecoding(task: PdfTask, uri: string): Promise<ImageHeader> {
  const image = await task.imageCodec.decodeImage(uri);
  const size = { width: image.width, height: image.height };
  image.release();
  return { size, canBeTransparent: true };
}

export function openPhoto(task: PdfTask, uri: string): Promise<Photo> {
  return readFile(task, uri, async (source) => {
    if (source.sizeBytes === 0) throw new Error(`${uri} is empty`);
    const header = await tryOrNull(task, () => readImageHeader(source));
    const isValid = header !== null && getArea(header.size) > 0;
    return {
      uri,
      sizeBytes: source.sizeBytes,
      ...(isValid ? header : await measureByDecoding(task, uri)),
    };
  });
}

export async function encodePhoto(task: PdfTask, photo: Photo, settingsList: JpegSettings[]) {
  const flattenedFile = photo.canBeTransparent
    ? await flattenTransparency(task, photo, getLargestEdge(settingsList))
    : null;
  const jpegs = await encodeJpegs(task, flattenedFile ?? photo, settingsList);
  if (flattenedFile) task.fileSystem.deleteEntry(flattenedFile.uri);
  return jpegs;
}

/** Returns the size of `photo` as the codec oriented it, which also reads EXIF in PNG and HEIC. */
export function getUprightSize(photo: Photo, { size }: EncodedJpeg): Size {
  const isSquare = size.width === size.height;
  const isTransposed = !isSquare && isLandscape(size) !== isLandscape(photo.size);
  return isTransposed ? transposeSize(photo.size) : photo.size;
}
