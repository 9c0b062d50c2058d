const AVOID_MARKER_PATTERN = /\bavoid:/i;
const TRAILING_SEPARATOR_PATTERN = /[\s,;.]+$/;

export function trimSeparators(text: string): string {
  return text.replace(TRAILING_SEPARATOR_PATTERN, "").trim();
}

/** Splits "a cat, avoid: text" into its description and its negative terms. Either may be empty. */
export function splitPrompt(prompt: string): { description: string; negativeTerms: string } {
  const [description = "", ...negativeClauses] = prompt
    .split(AVOID_MARKER_PATTERN)
    .map(trimSeparators);
  return { description, negativeTerms: negativeClauses.filter(Boolean).join(", ") };
}
