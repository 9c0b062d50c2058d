/**
 * Matches a flag, or a code point with its combining marks, skin tone, tag characters and
 * zero-width-joined successors. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

/** Returns the longest prefix of whole graphemes with at most `maxLength` UTF-16 code units. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  let prefix = "";
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    if (prefix.length + grapheme.length > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const MAX_ABBREVIATION_LENGTH = 28;

/** Shortens a name that appears inside a sentence. */
export function abbreviateText(text: string): string {
  const prefix = truncateText(text, MAX_ABBREVIATION_LENGTH);
  return prefix === text ? text : `${prefix.trimEnd()}…`;
}
