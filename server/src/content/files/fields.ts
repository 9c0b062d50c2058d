import path from "node:path";

import { z } from "zod";

const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:[\d.]+)? ?(Z|UTC|[+-]\d\d:?\d\d)?)?$/;

export const idSchema = z
  .string()
  .regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]{0,79}$/u, "must be 1 to 80 letters, digits and hyphens");

/** One line of text, with whitespace collapsed. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.normalize().replace(/\s+/g, " ").trim())
    .min(1, "must not be empty")
    .max(maxLength, `must be at most ${maxLength} characters`);
}

/** Only year-first dates are accepted: 01/02/2026 is ambiguous. The default offset is UTC. */
export const publicationDateSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const [, date, time = "00:00", seconds = "", offset = "Z"] = DATE_TIME_PATTERN.exec(text) ?? [];
    const timestamp = new Date(`${date}T${time}${seconds}${offset.replace("UTC", "Z")}`);
    // `Date` alone would accept 2026-02-30.
    if (z.iso.date().safeParse(date).success && !Number.isNaN(timestamp.getTime())) {
      return timestamp;
    }
    context.addIssue(`"${text}" is not a date like 2026-12-31 or 2026-12-31 09:30 +01:00`);
    return z.NEVER;
  });

/** Derives "my-first-post" from "posts/My First Post.md". */
export function getIdFromFileName(filePath: string): string {
  const name = path.parse(filePath).name.normalize().toLowerCase();
  return (name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join("-");
}

/** Resolves a path written inside `sourcePath`, with either kind of separator. */
export function resolveReference(sourcePath: string, reference: string): string {
  return path.resolve(path.dirname(sourcePath), reference.replaceAll("\\", "/"));
}
