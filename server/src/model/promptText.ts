import { MAX_PROMPT_LENGTH } from "../../../contract/limits";

const AVOID_MARKER_PATTERN = /\bavoid:/i;
const TRAILING_SEPARATOR_PATTERN = /[\s,;.]+$/;
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: "word" });

/** Splits "a cat, avoid: text" into its description and its negative terms. Either may be empty. */
export function splitPrompt(prompt: string): { description: string; negativeTerms: string } {
  const [description = "", ...negativeClauses] = prompt
    .split(AVOID_MARKER_PATTERN)
    .map(trimSeparators);
  return { description, negativeTerms: negativeClauses.filter(Boolean).join(", ") };
}

/**
 * Returns `rewrittenText` followed by the negative terms of `originalPrompt`, within
 * MAX_PROMPT_LENGTH. Only `rewrittenText` is truncated.
 */
export function composeEnhancedPrompt(originalPrompt: string, rewrittenText: string): string {
  const { negativeTerms } = splitPrompt(originalPrompt);
  const suffix = negativeTerms ? `, avoid: ${negativeTerms}` : "";
  const description = trimSeparators(
    truncateAtWord(splitPrompt(rewrittenText).description, MAX_PROMPT_LENGTH - suffix.length),
  );
  return description ? description + suffix : originalPrompt;
}

function truncateAtWord(text: string, maxLength: number): string {
  const firstExcessWord = wordSegmenter.segment(text).containing(Math.max(maxLength, 0));
  return text.slice(0, firstExcessWord?.index);
}

function trimSeparators(text: string): string {
  return text.replace(TRAILING_SEPARATOR_PATTERN, "").trim();
}
