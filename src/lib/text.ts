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

const MAX_NAME_GRAPHEME_COUNT = 30;
const NAME_SUFFIX_GRAPHEME_COUNT = 10;

/** Shortens a file name for use in a sentence. Keeps the end, where similar names differ. */
export function abbreviateName(name: string): string {
  const graphemes = name.match(GRAPHEME_PATTERN) ?? [];
  if (graphemes.length <= MAX_NAME_GRAPHEME_COUNT) return name;

  const prefix = graphemes.slice(0, MAX_NAME_GRAPHEME_COUNT - NAME_SUFFIX_GRAPHEME_COUNT - 1);
  return [...prefix, "…", ...graphemes.slice(-NAME_SUFFIX_GRAPHEME_COUNT)].join("");
}
