import { MAX_PROMPT_LENGTH } from "../../../contract/limits";
import { splitPrompt, trimSeparators } from "../../../contract/promptClauses";

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: "word" });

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
