/**
 * Finds object boundaries and references in Latin-1 text without parsing it. Regular expressions
 * run natively, so on an interpreter this is many times faster than a parser.
 */

const STRING_TOKEN_PATTERN = /\\[^]|[()]/g;
/** A string, a comment, a keyword that is not the end of a name, or the next object's header. */
const BOUNDARY_PATTERN =
  /\(|%[^\r\n]*|(?:stream(?=[\r\n ])|endobj|\bxref)(?<!\/[^\0\t\n\f\r ()<>[\]/]{0,127})|\b\d{1,10} \d{1,5} obj\b/g;
const REFERENCE_PATTERN = /\(|\b(\d{1,10})[\0\t\n\f\r ]+\d{1,5}[\0\t\n\f\r ]*R\b/g;

export function matchFrom(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

export function getMatchEnd(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** Returns the index after the literal string that opens at `start`, or Infinity if it is open. */
export function findStringEnd(text: string, start: number): number {
  let depth = 1;
  let match = matchFrom(STRING_TOKEN_PATTERN, text, start + 1);
  for (; match; match = STRING_TOKEN_PATTERN.exec(text)) {
    if (match[0] === "(") depth += 1;
    if (match[0] === ")") depth -= 1;
    if (depth === 0) return match.index + 1;
  }
  return Infinity;
}

interface ScannedValue {
  /** Without comments and surrounding whitespace. For a stream, its dictionary. */
  text: string;
  /** The index of the token that ends the value. */
  end: number;
  isStream: boolean;
}

/** Scans the indirect object's value that starts at `start`. Null when `text` ends before it. */
export function scanValue(text: string, start: number): ScannedValue | null {
  let value = "";
  let copiedEnd = start;
  let match = matchFrom(BOUNDARY_PATTERN, text, start);

  while (match) {
    const [token] = match;
    if (token === "(") {
      match = matchFrom(BOUNDARY_PATTERN, text, findStringEnd(text, match.index));
      continue;
    }
    value += text.slice(copiedEnd, match.index);
    if (!token.startsWith("%")) {
      return { text: value.trim() || "null", end: match.index, isStream: token === "stream" };
    }
    copiedEnd = getMatchEnd(match);
    match = matchFrom(BOUNDARY_PATTERN, text, copiedEnd);
  }
  return null;
}

/** Returns the object number of each reference in `text`, and the text around the references. */
export function* splitAtReferences(text: string): Iterable<string | number> {
  let copiedEnd = 0;
  let match = matchFrom(REFERENCE_PATTERN, text, 0);

  while (match) {
    if (match[0] === "(") {
      match = matchFrom(REFERENCE_PATTERN, text, findStringEnd(text, match.index));
      continue;
    }
    yield text.slice(copiedEnd, match.index);
    yield Number(match[1]);
    copiedEnd = getMatchEnd(match);
    match = matchFrom(REFERENCE_PATTERN, text, copiedEnd);
  }
  yield text.slice(copiedEnd);
}
