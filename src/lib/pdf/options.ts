export type PageSize = "A4" | "Letter" | "Legal" | "Fit";
export type PageOrientation = "portrait" | "landscape" | "auto";
export type PageMargin = "none" | "small" | "large";
export type ImageQuality = "high" | "medium" | "low";

export interface ConversionOptions {
  pageSize: PageSize;
  orientation: PageOrientation;
  margin: PageMargin;
  quality: ImageQuality;
}

export type CompressionPreset = "low" | "medium" | "high";
export type CompressionGoal = { targetBytes: number } | { preset: CompressionPreset };

/** The largest share of the bytes in an output that exceeds its target. */
export type TargetMissReason = "text_and_fonts" | "attachments" | "kept_images" | "lowest_quality";

export const MAX_CONVERSION_IMAGE_COUNT = 100;
export const MAX_COMPRESSION_FILE_COUNT = 10;
export const MAX_PDF_BYTES = 200_000_000;
