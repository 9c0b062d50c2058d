import { PDFDict, PDFName, type PDFObject, PDFParser } from "pdf-lib/cjs";

import { encodeLatin1 } from "../bytes/byteSource";
import { MAX_NESTING_DEPTH } from "../limits";
import { getMatchEnd, matchFrom } from "./syntax";

const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/y;
const NAME_ESCAPE_PATTERN = /#[\da-f]{2}/gi;
const NUMBER_PATTERN = /[-+.\d]+/y;

class ObjectParser extends PDFParser {
  private readonly text: string;
  private depth = 0;

  constructor(text: string) {
    super(encodeLatin1(text));
    this.text = text;
  }

  override parseObject(): PDFObject {
    this.depth += 1;
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new Error(`object exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`);
    }
    const object = super.parseObject();
    this.depth -= 1;
    return object;
  }

  /** pdf-lib decodes only uppercase escapes, and so corrupts a name such as /Caf#e9. */
  protected override parseName(): PDFName {
    const name = this.readToken(NAME_PATTERN).slice(1);
    return PDFName.of(name.replace(NAME_ESCAPE_PATTERN, (escape) => escape.toUpperCase()));
  }

  /** pdf-lib rejects malformed numbers such as "--1" and "0.0-5", which viewers read as 0. */
  protected override parseRawNumber(): number {
    return parseFloat(this.readToken(NUMBER_PATTERN)) || 0;
  }

  private readToken(pattern: RegExp): string {
    const match = matchFrom(pattern, this.text, this.bytes.offset());
    if (!match) throw new Error(`expected ${pattern} at index ${this.bytes.offset()}`);
    this.bytes.moveTo(getMatchEnd(match));
    return match[0];
  }
}

export function parseObject(text: string): PDFObject {
  return new ObjectParser(text).parseObject();
}

export function parseDictionary(text: string): PDFDict {
  const object = parseObject(text);
  if (!(object instanceof PDFDict)) throw new Error(`not a dictionary: ${text.slice(0, 40)}`);
  return object;
}
