import { Image } from "expo-image";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import type { DecodedImage, ImageCodec } from "../services/imageCodec";
import { fileSystem } from "./fileSystem";

/** The cache directory that `ImageRef.saveAsync` writes to. */
const OUTPUT_DIRECTORY = "ImageManipulator";

/** The context retains the pixels too. Releasing it before the render ends would cancel it. */
async function renderContext(context: ImageManipulatorContext): Promise<DecodedImage> {
  try {
    return wrapImageRef(await context.renderAsync());
  } finally {
    context.release();
  }
}

function wrapImageRef(imageRef: ImageRef): DecodedImage {
  return {
    width: imageRef.width,
    height: imageRef.height,
    resize: ({ width, height }) =>
      renderContext(ImageManipulator.manipulate(imageRef).resize({ width, height })),
    rotate: (degrees) => renderContext(ImageManipulator.manipulate(imageRef).rotate(degrees)),
    encode: (options) =>
      imageRef.saveAsync(
        options.format === "jpeg"
          ? { format: SaveFormat.JPEG, compress: options.quality }
          : { format: SaveFormat.PNG },
      ),
    release: () => imageRef.release(),
  };
}

export const imageCodec: ImageCodec = {
  async decodeImage(uri, maxEdgePixels) {
    if (maxEdgePixels === undefined) return renderContext(ImageManipulator.manipulate(uri));

    // Only expo-image subsamples while decoding. The bounds are equal because iOS applies them
    // before EXIF rotation.
    const source = await Image.loadAsync(uri, {
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    try {
      return await renderContext(ImageManipulator.manipulate(source));
    } finally {
      source.release();
    }
  },

  async clearCache() {
    await Image.clearDiskCache();
    await Image.clearMemoryCache();
  },

  deleteEncodedImages: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
};
