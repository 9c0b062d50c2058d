import { z } from "zod";

import { BYTES_PER_UNIT } from "./format";

export const SIZE_UNITS = ["KB", "MB"] as const;

const NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" and "1.000" each mean one in some countries and a thousand in others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Arabic and Persian keypads type these digits. The low four bits of each are its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = "\u066B";

function normalizeNumberText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\s/g, "")
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(ARABIC_DECIMAL_SEPARATOR, ".");
}

/** Parses a typed size into bytes. The first issue has a message for the user. */
export const targetSizeSchema = z
  .object({ text: z.string(), unit: z.enum(SIZE_UNITS) })
  .transform(({ text, unit }, context) => {
    function rejectInput(message: string) {
      context.addIssue(message);
      return z.NEVER;
    }

    const numberText = normalizeNumberText(text);
    if (numberText === "") return rejectInput("Enter a size");
    if (!NUMBER_PATTERN.test(numberText)) return rejectInput("Enter a number, such as 500 or 1.5");

    const value = Number(numberText.replace(",", "."));
    if (AMBIGUOUS_NUMBER_PATTERN.test(numberText)) {
      const digits = numberText.replace(/[.,]/, "");
      return rejectInput(
        `“${numberText}” could mean ${value} or ${digits}. Use at most two decimals and no thousands separator`,
      );
    }

    const targetBytes = Math.round(value * BYTES_PER_UNIT[unit]);
    return targetBytes < BYTES_PER_UNIT.KB ? rejectInput("Choose at least 1 KB") : targetBytes;
  });

export type TargetSizeInput = z.input<typeof targetSizeSchema>;

export const DEFAULT_TARGET_SIZE: TargetSizeInput = { text: "1", unit: "MB" };

/** Formats a target without rounding, such as "1.25 MB". */
export function formatTargetSize(targetBytes: number): string {
  const unit = targetBytes < BYTES_PER_UNIT.MB ? "KB" : "MB";
  return `${targetBytes / BYTES_PER_UNIT[unit]} ${unit}`;
}
