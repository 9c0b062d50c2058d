import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";

import type { FileSystem } from "../../src/services/fileSystem";
import type { DecodedImage, EncodeOptions, ImageCodec } from "../../src/services/imageCodec";
import { openImageFile } from "./sharpInputs";

const OUTPUT_DIRECTORY = "ImageManipulator";
/** A file in libvips's own format is this header followed by the raw pixels. */
const VIPS_HEADER_BYTES = 64;

// The phone's codec uses one thread per image and retains nothing between operations.
sharp.concurrency(1);
sharp.cache(false);

async function withScratchFile<Result>(
  extension: string,
  action: (filePath: string) => Promise<Result>,
) {
  const filePath = path.join(os.tmpdir(), `sparkfold-codec-${randomUUID()}.${extension}`);
  try {
    return await action(filePath);
  } finally {
    await fs.rm(filePath, { force: true });
  }
}

/** Renders through a file, because only garbage collection frees the buffers that sharp returns. */
function renderPixels(pipeline: Sharp) {
  return withScratchFile("v", async (filePath) => {
    const { width, height, channels } = await pipeline.toFile(filePath);
    const pixels = await readPixels(filePath, width * height * channels);
    return { pixels, raw: { width, height, channels } };
  });
}

/** The buffer is resizable, so that resizing it to 0 returns its pages to the OS at once. */
async function readPixels(filePath: string, byteCount: number) {
  const pixels = new Uint8Array(
    new ArrayBuffer(byteCount, { maxByteLength: byteCount }),
    0,
    byteCount,
  );
  const file = await fs.open(filePath);
  try {
    await file.read(pixels, 0, byteCount, VIPS_HEADER_BYTES);
    return pixels;
  } finally {
    await file.close();
  }
}

/** JPEGs get the standard Huffman tables, the less compact choice that a phone may make. */
function selectEncoder(pixels: Sharp, options: EncodeOptions): Sharp {
  if (options.format === "png") return pixels.png({ adaptiveFiltering: true });
  const quality = Math.round(options.quality * 100);
  return pixels.flatten().jpeg({ quality, optimiseCoding: false });
}

/** Like the phone's codec, it holds the rendered pixels in memory after each operation. */
export function createSharpImageCodec(fileSystem: FileSystem): ImageCodec {
  async function renderImage(pipeline: Sharp): Promise<DecodedImage> {
    const { pixels, raw } = await renderPixels(pipeline);
    const { width, height } = raw;
    let isReleased = false;

    function openPixels(): Sharp {
      if (isReleased) throw new Error(`the ${width}x${height} image is already released`);
      return sharp(pixels, { raw });
    }

    return {
      width,
      height,
      resize: async (size) => renderImage(openPixels().resize({ ...size, fit: "fill" })),
      rotate: async (degrees) => renderImage(openPixels().rotate(degrees)),
      async encode(options) {
        const encoder = selectEncoder(openPixels(), options);
        const uri = fileSystem.getCacheUri(`${OUTPUT_DIRECTORY}/${randomUUID()}.${options.format}`);
        fileSystem.openWriter(uri).close();
        await encoder.toFile(fileURLToPath(uri));
        return { uri, width, height };
      },
      release() {
        pixels.buffer.resize(0);
        isReleased = true;
      },
    };
  }

  return {
    decodeImage: (uri, maxEdgePixels) =>
      withScratchFile("png", async (scratchPath) => {
        const pipeline = await openImageFile(fileURLToPath(uri), scratchPath);
        if (maxEdgePixels) {
          pipeline.resize(maxEdgePixels, maxEdgePixels, {
            fit: "inside",
            withoutEnlargement: true,
          });
        }
        return renderImage(pipeline);
      }),
    clearCache: async () => undefined,
    deleteEncodedImages: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
  };
}
