import { PDFHexString, PDFString } from "pdf-lib/cjs";

import { readDecodedBytes } from "../document/filters";
import type { PdfValue } from "../document/pdfValue";
import { isSrgbProfile } from "../images/iccProfile";

const COMPONENT_COUNTS: Record<string, number> = {
  DeviceGray: 1,
  CalGray: 1,
  DeviceRGB: 3,
  CalRGB: 3,
};
const PALETTE_COLOR_COUNT = 256;

export interface ColorSpace {
  /** The gray or RGB space of the colors. For an indexed image, that of its palette. */
  base: PdfValue;
  baseComponentCount: number;
  /** 256 RGB triples, or null when the samples are not indexes. */
  palette: Uint8Array | null;
}

/** Returns 256 RGB triples. */
export function createPalette(getSample: (colorIndex: number, channel: number) => number) {
  return new Uint8Array(PALETTE_COLOR_COUNT * 3).map((_, offset) =>
    getSample(Math.floor(offset / 3), offset % 3),
  );
}

function getComponentCount(colorSpace: PdfValue): number {
  const [family, profile] = colorSpace.listElements();
  const name = family?.asName() ?? "";
  const count = name === "ICCBased" ? profile?.get("N").asNumber() : COMPONENT_COUNTS[name];
  if (count !== 1 && count !== 3) throw new Error(`color space ${name} is not gray or RGB`);
  return count;
}

function readLookupTable(lookup: PdfValue): Uint8Array {
  const { object } = lookup;
  if (object instanceof PDFString) return object.asBytes();
  if (!(object instanceof PDFHexString)) return readDecodedBytes(lookup);
  // pdf-lib does not skip whitespace between hexadecimal digits.
  return PDFHexString.of(object.asString().replace(/\s/g, "")).asBytes();
}

/** Throws for CMYK, Lab and spot colors, which the phone's codec cannot carry. */
export function readColorSpace(colorSpace: PdfValue): ColorSpace {
  const [family, base, maxIndexValue, lookup] = colorSpace.listElements();
  if (family?.asName() !== "Indexed" || !base || !lookup) {
    return { base: colorSpace, baseComponentCount: getComponentCount(colorSpace), palette: null };
  }

  const baseComponentCount = getComponentCount(base);
  const maxIndex = maxIndexValue?.asNumber() ?? 0;
  const table = readLookupTable(lookup);
  if (table.length < (maxIndex + 1) * baseComponentCount) {
    throw new Error(`lookup table of ${table.length} bytes lacks index ${maxIndex}`);
  }
  const palette = createPalette(
    (colorIndex, channel) =>
      table[Math.min(colorIndex, maxIndex) * baseComponentCount + (channel % baseComponentCount)] ??
      0,
  );
  return { base, baseComponentCount, palette };
}

/** True when the samples mean other colors than they would in sRGB. */
export function hasCustomRgbProfile({ base, baseComponentCount }: ColorSpace): boolean {
  const [family, profile] = base.listElements();
  if (family?.asName() !== "ICCBased" || baseComponentCount !== 3 || !profile) return false;
  return !isSrgbProfile(readDecodedBytes(profile));
}
