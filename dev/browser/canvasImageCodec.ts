import decodeHeic from "heic-decode";

import type { DecodedImage, ImageCodec, Size } from "../../src/services/imageCodec";
import type { BrowserFileSystem } from "./browserFileSystem";

const OUTPUT_DIRECTORY = "ImageManipulator";

/** Draws `source` at `size`, rotated about its center, onto a canvas that it exactly fills. */
function drawCanvas(source: CanvasImageSource, size: Size, degrees = 0): OffscreenCanvas {
  const { width, height } = size;
  const canvas =
    degrees % 180 === 0 ? new OffscreenCanvas(width, height) : new OffscreenCanvas(height, width);
  const context = canvas.getContext("2d");
  if (!context) throw new Error(`no 2D context for a ${width}x${height} canvas`);

  context.imageSmoothingQuality = "high";
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2, width, height);
  return canvas;
}

async function decodeBitmap(blob: Blob): Promise<ImageBitmap> {
  // A phone decodes HEIF, which starts with an ftyp box. Chromium does not.
  if ((await blob.slice(4, 8).text()) !== "ftyp") return createImageBitmap(blob);
  const { data, width } = await decodeHeic({ buffer: new Uint8Array(await blob.arrayBuffer()) });
  return createImageBitmap(new ImageData(new Uint8ClampedArray(data), width));
}

export function createCanvasImageCodec(fileSystem: BrowserFileSystem): ImageCodec {
  function wrapCanvas(canvas: OffscreenCanvas): DecodedImage {
    const { width, height } = canvas;
    return {
      width,
      height,
      resize: async (size) => wrapCanvas(drawCanvas(canvas, size)),
      rotate: async (degrees) => wrapCanvas(drawCanvas(canvas, canvas, degrees)),
      async encode({ format, ...options }) {
        const uri = fileSystem.getCacheUri(`${OUTPUT_DIRECTORY}/${crypto.randomUUID()}.${format}`);
        await fileSystem.writeBlob(
          uri,
          await canvas.convertToBlob({ ...options, type: `image/${format}` }),
        );
        return { uri, width, height };
      },
      release: () => void (canvas.width = 0),
    };
  }

  return {
    async decodeImage(uri, maxEdgePixels = Infinity) {
      const bitmap = await decodeBitmap(fileSystem.readBlob(uri));
      const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
      const canvas = drawCanvas(bitmap, {
        width: Math.max(1, Math.round(bitmap.width * scale)),
        height: Math.max(1, Math.round(bitmap.height * scale)),
      });
      bitmap.close();
      return wrapCanvas(canvas);
    },
    clearCache: async () => undefined,
    deleteEncodedImages: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
  };
}
