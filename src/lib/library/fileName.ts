import { z } from "zod";

export const MAX_FILE_NAME_LENGTH = 100;
/** File systems allow 255 bytes. The remainder is for ".pdf" and a suffix such as " (2)". */
const MAX_FILE_NAME_BYTES = 240;

const FORBIDDEN_CHARACTER_PATTERN = /[/\\:*?"<>|\u0000-\u001f\u007f]/g;

export function removePdfExtension(fileName: string): string {
  return fileName.replace(/\.pdf$/i, "");
}

function isWithinLengthLimit(baseName: string): boolean {
  return (
    baseName.length <= MAX_FILE_NAME_LENGTH &&
    new TextEncoder().encode(baseName).length <= MAX_FILE_NAME_BYTES
  );
}

/** Parses a typed name, with or without its extension, into a file name that ends in ".pdf". */
export const pdfFileNameSchema = z
  .string()
  .transform((text) => removePdfExtension(text.trim()).trim().normalize("NFC"))
  .pipe(
    z
      .string()
      .min(1, "Enter a file name")
      .refine(
        (baseName) => !baseName.match(FORBIDDEN_CHARACTER_PATTERN),
        "A file name can't contain / \\ : * ? \" < > or |",
      )
      .refine((baseName) => !baseName.startsWith("."), "A file name can't start with a dot")
      .refine(isWithinLengthLimit, "This file name is too long"),
  )
  .transform((baseName) => `${baseName}.pdf`);

/** Derives a valid file name from the name of a picked file, which the user did not type. */
export function derivePdfFileName(sourceName: string, suffix: string): string {
  const baseName = removePdfExtension(sourceName.trim())
    .normalize("NFC")
    .replace(FORBIDDEN_CHARACTER_PATTERN, "_")
    .replace(/^[.\s]+/, "");
  const characters = Array.from(baseName || "Document").slice(0, MAX_FILE_NAME_LENGTH);
  while (!isWithinLengthLimit(characters.join("") + suffix)) characters.pop();
  return `${characters.join("").trimEnd()}${suffix}.pdf`;
}
