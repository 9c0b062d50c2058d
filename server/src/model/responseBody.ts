const IMAGE_KEY = "b64_json";
const QUOTED_IMAGE_KEY = `"${IMAGE_KEY}"`;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/g;

/**
 * Parses a model's JSON response, and returns undefined if it is malformed. Each `b64_json` string
 * becomes a Buffer of its text: passing megabytes of it through `JSON.parse` is most of the latency
 * that the server would add.
 */
export function parseResponseBody(bytes: Buffer): unknown {
  try {
    const images: Buffer[] = [];
    let jsonWithIndexes = "";
    let offset = 0;
    for (const { start, end } of findImageStrings(bytes)) {
      jsonWithIndexes += bytes.toString("utf8", offset, start) + images.length;
      images.push(unescapeBase64(bytes.subarray(start, end)));
      offset = end;
    }
    jsonWithIndexes += bytes.toString("utf8", offset);

    return JSON.parse(jsonWithIndexes, (key, value) =>
      key === IMAGE_KEY && typeof value === "string" ? images[Number(value)] : value,
    );
  } catch {
    return undefined;
  }
}

/** Yields the byte range between the quotes of each `b64_json` value that is a string. */
function* findImageStrings(bytes: Buffer): Generator<{ start: number; end: number }> {
  let keyStart = bytes.indexOf(QUOTED_IMAGE_KEY);
  while (keyStart !== -1) {
    let offset = keyStart + QUOTED_IMAGE_KEY.length;
    const openingQuote = bytes.indexOf('"', offset);
    const closingQuote = bytes.indexOf('"', openingQuote + 1);
    if (closingQuote !== -1 && bytes.toString("utf8", offset, openingQuote).trim() === ":") {
      yield { start: openingQuote + 1, end: closingQuote };
      offset = closingQuote;
    }
    keyStart = bytes.indexOf(QUOTED_IMAGE_KEY, offset);
  }
}

/** Some encoders write "/" as "\/", or break lines with "\n". */
function unescapeBase64(text: Buffer): Buffer {
  if (!text.includes("\\")) return text;
  const unescapedText: string = JSON.parse(`"${text.toString()}"`);
  return Buffer.from(unescapedText.replace(NON_BASE64_PATTERN, ""));
}
