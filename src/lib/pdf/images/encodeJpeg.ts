import type { ByteSource } from "../bytes/byteSource";
import { sumBy } from "../collections";
import { readFile } from "../task/files";
import type { PdfTask } from "../task/task";
import { type ImageFile, processImage } from "./decodedImages";
import { isSrgbProfile } from "./iccProfile";
import {
  isJpegComplete,
  type JpegHeader,
  listImageSegments,
  readIccProfile,
  readJpegHeader,
} from "./jpeg";

export interface JpegSettings {
  maxEdgePixels: number;
  quality: number;
}

export const THUMBNAIL_SETTINGS: JpegSettings = { maxEdgePixels: 480, quality: 0.8 };

export interface EncodedJpeg {
  uri: string;
  header: JpegHeader;
  /** The size without metadata, as it is embedded. */
  bodyBytes: number;
  /** The profile of an RGB output that is not sRGB. */
  iccProfile: Uint8Array | null;
}

function describeJpeg(uri: string, source: ByteSource): EncodedJpeg {
  // Android ignores a failure of its encoder.
  if (!isJpegComplete(source)) throw new Error(`codec output ${uri} is truncated`);
  const header = readJpegHeader(source);
  const profile = header.componentCount === 3 ? readIccProfile(source, header) : null;
  return {
    uri,
    header,
    bodyBytes: sumBy(listImageSegments(header), ({ start, end }) => end - start),
    iccProfile: profile && !isSrgbProfile(profile) ? profile : null,
  };
}

export function getLargestEdge(settingsList: JpegSettings[]): number {
  return Math.max(...settingsList.map(({ maxEdgePixels }) => maxEdgePixels));
}

/** Returns one JPEG per entry of `settingsList`, whose edges must not increase, from one decode. */
export function encodeJpegs(task: PdfTask, file: ImageFile, settingsList: JpegSettings[]) {
  return processImage(task, file, getLargestEdge(settingsList), async (image) => {
    const jpegs: EncodedJpeg[] = [];
    for (const { maxEdgePixels, quality } of settingsList) {
      await image.reduceTo(maxEdgePixels);
      const uri = await image.encode({ format: "jpeg", quality });
      jpegs.push(await readFile(task, uri, (source) => describeJpeg(uri, source)));
    }
    return jpegs;
  });
}
