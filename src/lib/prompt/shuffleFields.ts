import { CONTROL_OPTIONS, isCustomValue } from "./controlOptions";
import { CONTROL_NAMES, type PromptFields } from "./promptFields";

const SUGGESTED_SUBJECTS = [
  "a fox asleep under a maple tree",
  "a greenhouse on the moon",
  "a night market beside a canal",
  "an old tram climbing a steep street",
  "a whale drifting above the clouds",
  "a tiny bakery on a snowy corner",
  "a robot tending a rooftop garden",
  "a sailboat in a hidden cove",
];

function pickOtherValue(values: readonly string[], currentValue: string | null): string {
  const candidates = values.filter((value) => value !== currentValue);
  return candidates[Math.floor(Math.random() * candidates.length)] ?? "";
}

/** Picks new options, and a subject if the user has typed none. Typed text is never replaced. */
export function shuffleFields(fields: PromptFields): PromptFields {
  const shuffledFields = { ...fields };
  if (fields.subject.trim() === "" || SUGGESTED_SUBJECTS.includes(fields.subject)) {
    shuffledFields.subject = pickOtherValue(SUGGESTED_SUBJECTS, fields.subject);
  }
  for (const name of CONTROL_NAMES) {
    if (isCustomValue(name, fields[name])) continue;
    shuffledFields[name] = pickOtherValue(CONTROL_OPTIONS[name], fields[name]);
  }
  return shuffledFields;
}
