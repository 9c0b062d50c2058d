import { z } from "zod";

import { pdfFileNameSchema } from "./library/fileName";
import type { ImageQuality, PageMargin, PageOrientation, PageSize } from "./pdf/options";
import { targetSizeSchema } from "./targetSize";

/** Parses the PDF options as typed. `target` is null while "Keep under a size" is off. */
export const conversionSettingsSchema = z
  .object({
    fileName: pdfFileNameSchema,
    pageSize: z.custom<PageSize>(),
    orientation: z.custom<PageOrientation>(),
    margin: z.custom<PageMargin>(),
    quality: z.custom<ImageQuality>(),
    target: targetSizeSchema.nullable(),
  })
  .transform(({ fileName, target, ...options }) => ({ fileName, options, targetBytes: target }));

export type ConversionSettingsInput = z.input<typeof conversionSettingsSchema>;
export type ConversionSettings = z.output<typeof conversionSettingsSchema>;
