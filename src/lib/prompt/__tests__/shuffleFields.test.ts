import { EMPTY_PROMPT_FIELDS } from "../promptFields";
import { shuffleFields } from "../shuffleFields";

test("sets every picker", () => {
  expect(Object.values(shuffleFields(EMPTY_PROMPT_FIELDS))).not.toContain(null);
});

test("suggests a subject when there is none", () => {
  expect(shuffleFields(EMPTY_PROMPT_FIELDS).subject).not.toBe("");
});

test("never repeats the current option", () => {
  expect(shuffleFields({ ...EMPTY_PROMPT_FIELDS, mood: "calm" }).mood).not.toBe("calm");
});

test("keeps everything that the user typed", () => {
  const typedFields = { subject: "my dog", style: "mosaic", extra: "red collar", negative: "text" };

  expect(shuffleFields({ ...EMPTY_PROMPT_FIELDS, ...typedFields })).toMatchObject(typedFields);
});
