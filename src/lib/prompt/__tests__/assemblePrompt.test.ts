import fc from "fast-check";

import { assemblePrompt, deriveEnhancement, parsePromptFields } from "../assemblePrompt";
import { EMPTY_PROMPT_FIELDS } from "../promptFields";

const createFields = (fields) => ({ ...EMPTY_PROMPT_FIELDS, ...fields });

test("joins the subject, each picker, the extra details and the negative terms in order", () => {
  const fields = {
    subject: "a cat",
    style: "watercolor",
    medium: "gouache",
    lighting: "golden hour",
    mood: "calm",
    framing: "close-up",
    palette: "pastel",
    extra: "lace curtains",
    negative: "text, logos",
  };

  expect(assemblePrompt(fields).text).toBe(
    "a cat, watercolor style, gouache medium, golden hour lighting, calm mood, " +
      "close-up framing, pastel colour palette, lace curtains, avoid: text, logos",
  );
});

test("removes stray whitespace and commas, and omits blank fields", () => {
  const fields = createFields({ subject: "  a\n cat, ", extra: ", asleep ", negative: "  " });

  expect(assemblePrompt(fields).text).toBe("a cat, asleep");
});

test.each([
  [1000, false],
  [1001, true],
])("a prompt of %i characters has isTruncated %s", (length, expected) => {
  expect(assemblePrompt(createFields({ subject: "a".repeat(length) })).isTruncated).toBe(expected);
});

test("cuts the description so that the negative terms survive", () => {
  const fields = createFields({ subject: "a".repeat(1000), mood: "calm", negative: "text" });

  expect(assemblePrompt(fields).text).toBe(`${"a".repeat(987)}, avoid: text`);
});

test.each(["😀", "👍🏽", "👨‍👩‍👧", "🇯🇵", "❤️", "1️⃣", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "e\u0301"])(
  "drops the whole of %s when its last code unit exceeds the limit",
  (grapheme) => {
    const prefix = "a".repeat(1001 - grapheme.length);

    expect(assemblePrompt(createFields({ subject: prefix + grapheme })).text).toBe(prefix);
  },
);

test("never exceeds 1,000 characters", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 700, size: "max" });
  const fields = fc.record({ subject: text, style: text, extra: text, negative: text });

  fc.assert(
    fc.property(fields, (values) => {
      expect(assemblePrompt(createFields(values)).text.length).toBeLessThanOrEqual(1000);
    }),
    { seed: 1 },
  );
});

test.each([
  ["a cat, asleep, avoid: text, logos", "a cat, asleep", "text, logos"],
  ["A cat.\nAvoid:text", "A cat", "text"],
  [" cats avoid water ", "cats avoid water", ""],
])("splits %j into the subject %j and the negative terms %j", (text, subject, negative) => {
  expect(parsePromptFields(text)).toEqual({ subject, negative });
});

describe("with an enhancement", () => {
  const enhancement = { sourceText: "a cat", text: "a sleek black cat" };

  test("replaces the description and keeps the negative terms", () => {
    const fields = createFields({ subject: "a cat", negative: "text" });

    expect(assemblePrompt(fields, enhancement).text).toBe("a sleek black cat, avoid: text");
  });

  test("ignores it once the description has changed", () => {
    expect(assemblePrompt(createFields({ subject: "a dog" }), enhancement).text).toBe("a dog");
  });

  test("recovers it from a saved prompt", () => {
    const fields = createFields({ subject: "a cat", negative: "text" });

    expect(deriveEnhancement(fields, "a sleek black cat, avoid: text")).toEqual(enhancement);
  });
});
