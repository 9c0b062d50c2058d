import { MAX_PROMPT_LENGTH } from "../../../contract/limits";
import { splitPrompt } from "../../../contract/promptClauses";
import { truncateText } from "../text";
import {
  CONTROL_NAMES,
  CONTROL_NOUNS,
  MAX_NEGATIVE_LENGTH,
  type PromptFields,
} from "./promptFields";

export const PART_SEPARATOR = ", ";

export interface PromptPart {
  field: keyof PromptFields;
  text: string;
}

export interface AssembledPrompt {
  parts: PromptPart[];
  text: string;
  isTruncated: boolean;
  isEnhanced: boolean;
}

/** The model's rewrite of a description. It applies while the fields still give `sourceText`. */
export interface Enhancement {
  sourceText: string;
  text: string;
}

/** Collapses whitespace, and trims spaces and commas so that joined parts have one separator. */
function normalizeText(text: string): string {
  return text.replace(/\s+/g, " ").replace(/^[ ,]+|[ ,]+$/g, "");
}

function joinParts(parts: PromptPart[]): string {
  return parts.map((part) => part.text).join(PART_SEPARATOR);
}

function listDescriptionParts(fields: PromptFields): PromptPart[] {
  const parts: PromptPart[] = [
    { field: "subject", text: normalizeText(fields.subject) },
    ...CONTROL_NAMES.map((field) => {
      const value = normalizeText(fields[field] ?? "");
      return { field, text: value && `${value} ${CONTROL_NOUNS[field]}` };
    }),
    { field: "extra", text: normalizeText(fields.extra) },
  ];
  return parts.filter((part) => part.text !== "");
}

function createAvoidPart(fields: PromptFields): PromptPart | null {
  const terms = truncateText(normalizeText(fields.negative), MAX_NEGATIVE_LENGTH);
  return terms ? { field: "negative", text: `avoid: ${terms}` } : null;
}

/** Returns the length that the avoid clause and its separator add to the description. */
function getAvoidClauseLength(fields: PromptFields): number {
  const avoidPart = createAvoidPart(fields);
  return avoidPart ? PART_SEPARATOR.length + avoidPart.text.length : 0;
}

function truncateParts(parts: PromptPart[], maxLength: number): PromptPart[] {
  const retainedParts: PromptPart[] = [];
  let remainingLength = maxLength;
  for (const part of parts) {
    const text = normalizeText(truncateText(part.text, remainingLength));
    if (text !== "") retainedParts.push({ ...part, text });
    remainingLength -= part.text.length + PART_SEPARATOR.length;
  }
  return retainedParts;
}

/** Joins the fields within `MAX_PROMPT_LENGTH`. The description is cut, never the avoid clause. */
export function assemblePrompt(
  fields: PromptFields,
  enhancement: Enhancement | null = null,
): AssembledPrompt {
  const isEnhanced = enhancement !== null && enhancement.sourceText === getDescription(fields);
  const descriptionParts: PromptPart[] = isEnhanced
    ? [{ field: "subject", text: normalizeText(enhancement.text) }]
    : listDescriptionParts(fields);

  const maxDescriptionLength = MAX_PROMPT_LENGTH - getAvoidClauseLength(fields);
  const parts = truncateParts(descriptionParts, maxDescriptionLength);
  const avoidPart = createAvoidPart(fields);
  if (avoidPart) parts.push(avoidPart);

  const isTruncated = joinParts(descriptionParts).length > maxDescriptionLength;
  return { parts, text: joinParts(parts), isTruncated, isEnhanced };
}

/** Returns the prompt without its avoid clause, which a rewrite could drop or invert. */
export function getDescription(fields: PromptFields): string {
  return joinParts(truncateParts(listDescriptionParts(fields), MAX_PROMPT_LENGTH));
}

/** Returns the enhancement with which `fields` give `assembledText`, or null if they need none. */
export function deriveEnhancement(fields: PromptFields, assembledText: string): Enhancement | null {
  if (assemblePrompt(fields).text === assembledText) return null;
  const text = assembledText.slice(0, assembledText.length - getAvoidClauseLength(fields));
  return { sourceText: getDescription(fields), text };
}

/** Splits a finished prompt into a subject and, if they fit their field, its negative terms. */
export function parsePromptFields(text: string): Pick<PromptFields, "subject" | "negative"> {
  const { description: subject, negativeTerms: negative } = splitPrompt(text);
  if (subject && negative && negative.length <= MAX_NEGATIVE_LENGTH) return { subject, negative };
  return { subject: text.trim(), negative: "" };
}
