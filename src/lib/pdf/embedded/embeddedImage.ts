import type { Size } from "../../../services/imageCodec";
import { type Filter, LEGACY_FILTERS, listFilters } from "../document/filters";
import type { PdfValue } from "../document/pdfValue";
import { getArea } from "../geometry";
import { MAX_IMAGE_PIXELS } from "../limits";
import { type ColorSpace, readColorSpace } from "./colorSpace";

/** One-bit images are sharper and smaller as they are. */
const SUPPORTED_BIT_DEPTHS = [2, 4, 8, 16];
const LOSSLESS_FILTERS = ["FlateDecode", ...LEGACY_FILTERS];

/** An image XObject whose pixels the engine can read. */
export interface EmbeddedImage {
  stream: PdfValue;
  size: Size;
  bitDepth: number;
  /** Samples per pixel. */
  componentCount: number;
  colorSpace: ColorSpace;
  isJpeg: boolean;
  /** Decoding these gives the JPEG file, or else the samples. */
  losslessFilters: Filter[];
}

/** Throws when the image has an encoding, a color space or a size that is not supported. */
export function describeImage(stream: PdfValue): EmbeddedImage {
  const width = stream.get("Width").asNumber() ?? 0;
  const height = stream.get("Height").asNumber() ?? 0;
  const size = { width, height };
  const isSizeValid = [width, height].every((edge) => Number.isInteger(edge) && edge > 0);
  if (!isSizeValid || getArea(size) > MAX_IMAGE_PIXELS) {
    throw new Error(`unsupported image size ${width}x${height}`);
  }

  const bitDepth = stream.get("BitsPerComponent").asNumber() ?? 1;
  if (!SUPPORTED_BIT_DEPTHS.includes(bitDepth)) throw new Error(`unsupported bitDepth ${bitDepth}`);

  const filters = listFilters(stream);
  const isJpeg = filters.at(-1)?.name === "DCTDecode";
  const losslessFilters = isJpeg ? filters.slice(0, -1) : filters;
  const unsupportedFilter = losslessFilters.find(({ name }) => !LOSSLESS_FILTERS.includes(name));
  if (unsupportedFilter) throw new Error(`unsupported filter ${unsupportedFilter.name}`);

  const colorSpace = readColorSpace(stream.get("ColorSpace"));
  const componentCount = colorSpace.palette ? 1 : colorSpace.baseComponentCount;
  // The codec sees neither a palette nor ColorTransform, which are outside the JPEG file.
  const isUntransformed = filters.at(-1)?.parameters.get("ColorTransform").asNumber() === 0;
  if (isJpeg && (colorSpace.palette || (isUntransformed && componentCount > 1))) {
    throw new Error("the JPEG's colors depend on its PDF dictionary");
  }
  return { stream, size, bitDepth, componentCount, colorSpace, isJpeg, losslessFilters };
}

/** False when a Decode array remaps the samples or a color-key mask needs their exact values. */
export function canEncodeAsJpeg({ stream, colorSpace, bitDepth }: EmbeddedImage): boolean {
  const defaultRange = [0, colorSpace.palette ? 2 ** bitDepth - 1 : 1];
  const hasDefaultDecode = stream
    .get("Decode")
    .listNumbers()
    .every((bound, index) => bound === defaultRange[index % 2]);
  const hasColorKeyMask = stream.get("Mask").isDefined && !stream.get("Mask").asStream();
  return hasDefaultDecode && !hasColorKeyMask;
}
