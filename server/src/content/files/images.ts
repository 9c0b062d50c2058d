import { createHash } from "node:crypto";

import sharp from "sharp";

import type { ImageVariant } from "../../../../contract/imagePaths";
import { InputError } from "../../inputError";
import { readSourceFile } from "./sourceFiles";

const MAX_IMAGE_FILE_BYTES = 50_000_000;

const VARIANT_ENCODINGS = {
  full: { maxWidth: 1600, maxHeight: 1600, quality: 85 },
  // One column of the app's two-column grid, at three pixels per point.
  thumbnail: { maxWidth: 540, maxHeight: 960, quality: 75 },
};

export type EncodedImage = {
  id: string;
  /** Dimensions of the full variant. */
  width: number;
  height: number;
  variants: Record<ImageVariant, Buffer>;
};

export async function readImageFile(filePath: string): Promise<EncodedImage> {
  const bytes = await readSourceFile(filePath, MAX_IMAGE_FILE_BYTES);
  return encodeImage(bytes).catch((cause: Error) => {
    // libvips reports every loader that it tried. The last line has the reason.
    const reason = cause.message.trim().split("\n").at(-1);
    throw new InputError(
      `${filePath}: cannot be decoded; export it as JPEG, PNG or WebP (${reason})`,
    );
  });
}

/** The output is upright, sRGB and white where transparent. sharp drops EXIF and GPS data. */
export async function encodeImage(sourceBytes: Buffer): Promise<EncodedImage> {
  const [full, thumbnail] = await Promise.all([
    encodeVariant(sourceBytes, "full"),
    encodeVariant(sourceBytes, "thumbnail"),
  ]);
  const hash = createHash("sha256").update(full.data).update(thumbnail.data).digest("hex");

  return {
    id: hash.slice(0, 32),
    width: full.info.width,
    height: full.info.height,
    variants: { full: full.data, thumbnail: thumbnail.data },
  };
}

function encodeVariant(sourceBytes: Buffer, variant: ImageVariant) {
  const { maxWidth, maxHeight, quality } = VARIANT_ENCODINGS[variant];
  return sharp(sourceBytes, { autoOrient: true, failOn: "error" })
    .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}
