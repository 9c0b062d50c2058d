import type { PromptFields } from "../../lib/prompt/promptFields";
import type { ColorName } from "../../styles/theme";

/** A field has one color in its picker, in the preview and in a preset's badges. */
export const FIELD_COLORS: Record<keyof PromptFields, ColorName> = {
  subject: "text",
  style: "violet",
  medium: "peach",
  lighting: "primary",
  mood: "orchid",
  framing: "sky",
  palette: "success",
  extra: "textBody",
  negative: "danger",
};
