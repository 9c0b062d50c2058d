import type { CompressionPreset } from "../options";

export interface Step {
  dpi: number;
  quality: number;
}

/** In search order. Sizes are not monotonic: 110 dpi at 0.8 usually exceeds 150 dpi at 0.35. */
export const COMPRESSION_STEPS: Step[] = [150, 110, 80].flatMap((dpi) =>
  [0.8, 0.65, 0.5, 0.35].map((quality) => ({ dpi, quality })),
);

export const PRESET_STEPS: Record<CompressionPreset, Step> = {
  low: { dpi: 150, quality: 0.8 },
  medium: { dpi: 110, quality: 0.65 },
  high: { dpi: 80, quality: 0.5 },
};
