import type { Size } from "../../../services/imageCodec";
import type { ByteSource, Chunks } from "../bytes/byteSource";
import { sumBy } from "../collections";
import { readFile, readFileChunks } from "../task/files";
import type { PdfTask } from "../task/task";
import { type ImageFile, processImage } from "./decodedImages";
import { isSrgbProfile } from "./iccProfile";
import {
  isJpegComplete,
  listImageSegments,
  readIccProfile,
  readJpegHeader,
  stripJpegMetadata,
} from "./jpeg";

export interface JpegSettings {
  maxEdgePixels: number;
  quality: number;
}

export const THUMBNAIL_SETTINGS: JpegSettings = { maxEdgePixels: 480, quality: 0.8 };

export interface EncodedJpeg {
  uri: string;
  size: Size;
  componentCount: number;
  /** The profile of an RGB output that is not sRGB. */
  iccProfile: Uint8Array | null;
  /** The body is the file without its metadata. */
  bodyBytes: number;
  readBody(): Chunks;
}

function describeOutput(task: PdfTask, uri: string, source: ByteSource): EncodedJpeg {
  // Android ignores a failure of its encoder.
  if (!isJpegComplete(source)) throw new Error(`codec output ${uri} is truncated`);
  const header = readJpegHeader(source);
  const profile = header.componentCount === 3 ? readIccProfile(source, header) : null;
  return {
    uri,
    size: header.size,
    componentCount: header.componentCount,
    iccProfile: profile && !isSrgbProfile(profile) ? profile : null,
    bodyBytes: sumBy(listImageSegments(header), ({ start, end }) => end - start),
    readBody: () => readFileChunks(task, uri, (file) => stripJpegMetadata(file, header)),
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
      jpegs.push(await readFile(task, uri, (source) => describeOutput(task, uri, source)));
    }
    return jpegs;
  });
}
