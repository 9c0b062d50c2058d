import type { ConversionSettingsInput } from "../../lib/conversionSettings";
import type { ConversionOptions } from "../../lib/pdf/options";
import { formatTargetSize, targetSizeSchema } from "../../lib/targetSize";

export type OptionName = keyof ConversionOptions;

export const OPTION_LABELS: { [Name in OptionName]: Record<ConversionOptions[Name], string> } = {
  pageSize: { A4: "A4", Letter: "Letter", Legal: "Legal", Fit: "Fit to image" },
  orientation: { portrait: "Portrait", landscape: "Landscape", auto: "Auto" },
  margin: { none: "None", small: "Small", large: "Large" },
  quality: { high: "High", medium: "Medium", low: "Low" },
};

/** Formats the options as "A4 · Portrait · Small margin · Medium quality". */
export function formatOptions({
  pageSize,
  orientation,
  margin,
  quality,
  target,
}: ConversionSettingsInput): string {
  const targetBytes = targetSizeSchema.safeParse(target).data;
  const parts = [
    OPTION_LABELS.pageSize[pageSize],
    pageSize !== "Fit" && OPTION_LABELS.orientation[orientation],
    margin === "none" ? "No margin" : `${OPTION_LABELS.margin[margin]} margin`,
    targetBytes
      ? `Under ${formatTargetSize(targetBytes)}`
      : `${OPTION_LABELS.quality[quality]} quality`,
  ];
  return parts.filter(Boolean).join(" · ");
}
