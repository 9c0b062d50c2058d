import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";

import type { FileSystem } from "../../src/services/fileSystem";
import type { DecodedImage, ImageCodec } from "../../src/services/imageCodec";

const OUTPUT_DIRECTORY = "ImageManipulator";

/** Like the phone's codec, it renders the pixels after each operation. */
export function createSharpImageCodec(fileSystem: FileSystem): ImageCodec {
  async function renderImage(pipeline: Sharp): Promise<DecodedImage> {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const openPixels = () => sharp(data, { raw: { width, height, channels } });

    return {
      width,
      height,
      resize: (size) => renderImage(openPixels().resize({ ...size, fit: "fill" })),
      rotate: (degrees) => renderImage(openPixels().rotate(degrees)),
      async encode(options) {
        const encoder =
          options.format === "jpeg"
            ? openPixels()
                .flatten()
                .jpeg({ quality: Math.round(options.quality * 100) })
            : openPixels().png();
        const bytes = await encoder.toBuffer();
        const uri = fileSystem.getCacheUri(`${OUTPUT_DIRECTORY}/${randomUUID()}.${options.format}`);
        const writer = fileSystem.openWriter(uri);
        writer.writeBytes(bytes);
        writer.close();
        return { uri, width, height };
      },
      release: () => undefined,
    };
  }

  return {
    async decodeImage(uri, maxEdgePixels) {
      const pipeline = sharp(fileURLToPath(uri)).autoOrient();
      if (maxEdgePixels) {
        pipeline.resize(maxEdgePixels, maxEdgePixels, { fit: "inside", withoutEnlargement: true });
      }
      return renderImage(pipeline);
    },
    clearCache: async () => undefined,
    deleteEncodedImages: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
  };
}
