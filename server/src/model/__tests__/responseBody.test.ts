import fc from "fast-check";

import { parseResponseBody } from "../responseBody";

const parseText = (json) => parseResponseBody(Buffer.from(json));

test.each([
  '{"b64_json":"ab/d"}',
  '{ "b64_json" :\n "ab/d" }',
  '{"b64_json":"ab\\/d"}',
  '{"b64_json":"ab\\r\\n/\\u0064"}',
])("reads the image text of %s", (json) => {
  expect(parseText(json)).toEqual({ b64_json: Buffer.from("ab/d") });
});

test.each(["", "<html>", '{"b64_json"', '{"b64_json":"abcd', '{"b64_json":"ab\\"cd"}'])(
  "returns undefined for %j",
  (json) => {
    expect(parseText(json)).toBeUndefined();
  },
);

test("agrees with JSON.parse on every other field", () => {
  const text = fc.oneof(fc.fullUnicodeString(), fc.constantFrom("b64_json", '"b64_json":"a"'));
  const entry = fc.record({
    revised_prompt: text,
    b64_json: fc.option(fc.base64String()),
    url: text,
  });

  fc.assert(
    fc.property(fc.array(entry), fc.nat(2), (entries, indentation) => {
      const parsedEntries = parseText(JSON.stringify(entries, null, indentation));

      expect(
        parsedEntries.map((parsed) => ({
          ...parsed,
          b64_json: parsed.b64_json?.toString() ?? null,
        })),
      ).toEqual(entries);
    }),
    { seed: 1 },
  );
});
