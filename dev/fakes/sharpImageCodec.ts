import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";

import type { FileSystem } from "../../src/services/fileSystem";
import type { DecodedImage, EncodeOptions, ImageCodec } from "../../src/services/imageCodec";
import { openImageFile } from "./sharpInputs";

const OUTPUT_DIRECTORY = "ImageManipulator";

// The phone's codec uses one thread per image and retains nothing between operations.
sharp.concurrency(1);
sharp.cache(false);

function encodePixels(pixels: Sharp, options: EncodeOptions): Promise<Buffer> {
  if (options.format === "png") return pixels.png({ adaptiveFiltering: true }).toBuffer();
  return pixels
    .flatten()
    .jpeg({ quality: Math.round(options.quality * 100) })
    .toBuffer();
}

/** Like the phone's codec, it renders the pixels after each operation. */
export function createSharpImageCodec(fileSystem: FileSystem): ImageCodec {
  function writeOutput(bytes: Buffer, extension: string): string {
    const uri = fileSystem.getCacheUri(`${OUTPUT_DIRECTORY}/${randomUUID()}.${extension}`);
    const writer = fileSystem.openWriter(uri);
    try {
      writer.writeBytes(bytes);
    } finally {
      writer.close();
    }
    return uri;
  }

  async function renderImage(pipeline: Sharp): Promise<DecodedImage> {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    let pixels: Buffer | null = data;

    function openPixels(): Sharp {
      if (!pixels) throw new Error(`the ${width}x${height} image is already released`);
      return sharp(pixels, { raw: { width, height, channels } });
    }

    return {
      width,
      height,
      resize: async (size) => renderImage(openPixels().resize({ ...size, fit: "fill" })),
      rotate: async (degrees) => renderImage(openPixels().rotate(degrees)),
      async encode(options) {
        const bytes = await encodePixels(openPixels(), options);
        return { uri: writeOutput(bytes, options.format), width, height };
      },
      release() {
        pixels = null;
      },
    };
  }

  return {
    async decodeImage(uri, maxEdgePixels) {
      const pipeline = await openImageFile(fileURLToPath(uri));
      if (maxEdgePixels) {
        pipeline.resize(maxEdgePixels, maxEdgePixels, { fit: "inside", withoutEnlargement: true });
      }
      return renderImage(pipeline);
    },
    clearCache: async () => undefined,
    deleteEncodedImages: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
  };
}
