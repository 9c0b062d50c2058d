import type { ByteSource, Chunks } from "../bytes/byteSource";
import { inflateChunks } from "../bytes/flate";
import { takeRows, unfilterRows } from "../bytes/rows";
import { getLongEdge } from "../geometry";
import { writeBmpFile } from "../images/bmp";
import { type ImageFile, processImage } from "../images/decodedImages";
import {
  hasAlphaChannel,
  PNG_COLOR_TYPES,
  type PngHeader,
  readPngHeader,
  readPngImageData,
} from "../images/png";
import { readFile } from "../task/files";
import type { PdfTask } from "../task/task";

const OPAQUE = 255;
const WHITE = 255;
/** At this reduction, one transparent pixel still lowers the alpha of the average. */
const PROBE_REDUCTION = 8;

/** Byte offsets in one pixel. Of a 16-bit sample, only the first, high byte is read. */
function getPixelLayout({ bitDepth, colorType }: PngHeader) {
  const sampleBytes = bitDepth / 8;
  const isGray = colorType === PNG_COLOR_TYPES.grayAlpha;
  const alphaOffset = (isGray ? 1 : 3) * sampleBytes;
  return {
    channelStride: isGray ? 0 : sampleBytes,
    alphaOffset,
    pixelBytes: alphaOffset + sampleBytes,
  };
}

function readRows(png: ByteSource, header: PngHeader): Chunks {
  const { pixelBytes } = getPixelLayout(header);
  const { width, height } = header.size;
  const filteredRows = inflateChunks(readPngImageData(png));
  return takeRows(unfilterRows(filteredRows, width * pixelBytes, pixelBytes), height);
}

async function hasTransparentPixel(task: PdfTask, png: ByteSource): Promise<boolean> {
  const header = readPngHeader(png);
  if (!hasAlphaChannel(header)) return false;

  const { alphaOffset, pixelBytes } = getPixelLayout(header);
  for (const row of readRows(png, header)) {
    for (let offset = alphaOffset; offset < row.length; offset += pixelBytes) {
      if (row[offset] !== OPAQUE) return true;
    }
    await task.yieldIfDue();
  }
  return false;
}

function* compositeOverWhite(png: ByteSource, header: PngHeader): Chunks {
  const { channelStride, alphaOffset, pixelBytes } = getPixelLayout(header);
  const { width } = header.size;

  for (const row of readRows(png, header)) {
    const rgbRow = new Uint8Array(width * 3).fill(WHITE);
    for (let x = 0; x < width; x++) {
      const opacity = (row[x * pixelBytes + alphaOffset] ?? 0) / OPAQUE;
      if (opacity === 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const sample = row[x * pixelBytes + channel * channelStride] ?? 0;
        rgbRow[x * 3 + channel] = WHITE - (WHITE - sample) * opacity;
      }
    }
    yield rgbRow;
  }
}

/** The codec exposes pixels only as files. Its PNGs have no palette and no interlacing. */
async function readAsPng<Result>(
  task: PdfTask,
  file: ImageFile,
  maxEdgePixels: number,
  action: (png: ByteSource) => Promise<Result>,
): Promise<Result> {
  const uri = await processImage(task, file, maxEdgePixels, (image) =>
    image.encode({ format: "png" }),
  );
  const result = await readFile(task, uri, action);
  task.fileSystem.deleteEntry(uri);
  return result;
}

/**
 * Returns a temporary copy of `file` over a white background, which the codec cannot draw, or null
 * when it is opaque. Most screenshots have an unused alpha channel, so it tests a small copy.
 */
export async function flattenTransparency(
  task: PdfTask,
  file: ImageFile,
  maxEdgePixels: number,
): Promise<ImageFile | null> {
  const probeEdge = Math.ceil(Math.min(maxEdgePixels, getLongEdge(file.size)) / PROBE_REDUCTION);
  const isTransparent = await readAsPng(task, file, probeEdge, (png) =>
    hasTransparentPixel(task, png),
  );
  if (!isTransparent) return null;

  return readAsPng(task, file, maxEdgePixels, (png) => {
    const header = readPngHeader(png);
    const rows = compositeOverWhite(png, header);
    return writeBmpFile(task, { size: header.size, palette: null, rows });
  });
}
