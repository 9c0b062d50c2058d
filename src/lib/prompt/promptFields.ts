import { z } from "zod";

/** The pickers, in the order of their parts in the assembled prompt. */
export const CONTROL_NAMES = ["style", "medium", "lighting", "mood", "framing", "palette"] as const;

export type ControlName = (typeof CONTROL_NAMES)[number];

/** The noun that follows a picker's value, as in "golden hour lighting". */
export const CONTROL_NOUNS: Record<ControlName, string> = {
  style: "style",
  medium: "medium",
  lighting: "lighting",
  mood: "mood",
  framing: "framing",
  palette: "colour palette",
};

export const MAX_PRESET_NAME_LENGTH = 60;
/** The avoid clause is never cut, so it must leave room for a subject. */
export const MAX_NEGATIVE_LENGTH = 900;

const controlValueSchema = z.string().nullable();

export const promptFieldsSchema = z.object({
  subject: z.string().regex(/[^\s,]/, "Describe a subject first"),
  style: controlValueSchema,
  medium: controlValueSchema,
  lighting: controlValueSchema,
  mood: controlValueSchema,
  framing: controlValueSchema,
  palette: controlValueSchema,
  extra: z.string(),
  negative: z.string().max(MAX_NEGATIVE_LENGTH, `Use at most ${MAX_NEGATIVE_LENGTH} characters`),
});

export type PromptFields = z.infer<typeof promptFieldsSchema>;

export const EMPTY_PROMPT_FIELDS: PromptFields = {
  subject: "",
  style: null,
  medium: null,
  lighting: null,
  mood: null,
  framing: null,
  palette: null,
  extra: "",
  negative: "",
};

export const presetFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name")
    .max(MAX_PRESET_NAME_LENGTH, `Use at most ${MAX_PRESET_NAME_LENGTH} characters`),
});
