/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  "’": "'",
};

/** Folds case and accents. SQLite's `lower` and `LIKE` fold only ASCII. */
export function normalizeSearchText(text: string): string {
  return (
    text
      .normalize("NFKD")
      // Upper case first, so that "ß" becomes "ss" and "ı" becomes "i".
      .toUpperCase()
      .toLowerCase()
      .replace(DIACRITIC_PATTERN, "")
      .replace(/[ςøłđæœ’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .normalize("NFC")
  );
}

/** Returns a WHERE condition that matches rows whose `search_text` has every word of `query`. */
export function buildSearchCondition(query: string): { sql: string; parameters: string[] } {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const conditions = words.map(() => "instr(search_text, ?) > 0");
  return { sql: conditions.join(" AND ") || "TRUE", parameters: words };
}
