import type { AspectRatio } from "../../../contract/aspectRatio";

export type ImageSize = { width: number; height: number };

/** Exact ratios with edges divisible by 16, which diffusion models and GPT Image require. */
export const DEFAULT_IMAGE_SIZES: Record<AspectRatio, ImageSize> = {
  "1:1": { width: 1024, height: 1024 },
  "3:4": { width: 864, height: 1152 },
  "4:3": { width: 1152, height: 864 },
  "9:16": { width: 720, height: 1280 },
  "16:9": { width: 1280, height: 720 },
};
