import type { PromptPreset } from "../lib/library/presetRepository";
import {
  assemblePrompt,
  deriveEnhancement,
  type Enhancement,
  parsePromptFields,
} from "../lib/prompt/assemblePrompt";
import {
  EMPTY_PROMPT_FIELDS,
  type PromptFields,
  promptFieldsSchema,
} from "../lib/prompt/promptFields";
import type { KeyValueStore } from "../services/storage";
import type { AppRuntime } from "./appRuntime";
import { createPersistedStore } from "./persistedStore";
import type { Stores } from "./stores";

interface PromptDraft {
  fields: PromptFields;
  enhancement: Enhancement | null;
  /** The preset that was last opened or saved. Its record may have been deleted since. */
  presetId: string | null;
  /** A prompt from the generator, with which the user may replace the fields. */
  offeredPrompt: string | null;
}

export function createPromptDraftStore(keyValueStore: KeyValueStore) {
  return createPersistedStore<PromptDraft>(keyValueStore, "promptDraft", {
    fields: EMPTY_PROMPT_FIELDS,
    enhancement: null,
    presetId: null,
    offeredPrompt: null,
  });
}

export function clearPromptDraft({ promptDraft }: Stores): void {
  promptDraft.setState(promptDraft.getInitialState());
}

/** An edit also declines the offered prompt. */
export function setPromptFields({ promptDraft }: Stores, fields: PromptFields): void {
  promptDraft.setState({ fields, offeredPrompt: null });
}

export function replaceDraftWithPrompt({ promptDraft }: Stores, prompt: string): void {
  const fields = { ...EMPTY_PROMPT_FIELDS, ...parsePromptFields(prompt) };
  promptDraft.setState({ ...promptDraft.getInitialState(), fields });
}

/** Fills an empty draft from `prompt`. A draft with other text is kept, and `prompt` is offered. */
export function loadPromptIntoBuilder(stores: Stores, prompt: string): void {
  const { fields, enhancement } = stores.promptDraft.getState();
  const draftText = assemblePrompt(fields, enhancement).text;
  if (draftText === "") return replaceDraftWithPrompt(stores, prompt);

  const isNewPrompt = prompt.trim() !== "" && prompt.trim() !== draftText;
  stores.promptDraft.setState({ offeredPrompt: isNewPrompt ? prompt : null });
}

/** True when the draft has text that its open preset, if any, does not hold. */
export async function hasUnsavedPromptDraft({ library, stores }: AppRuntime): Promise<boolean> {
  const { fields, enhancement, presetId } = stores.promptDraft.getState();
  const { text } = assemblePrompt(fields, enhancement);
  const [preset] = await library.presets.listByIds(presetId ? [presetId] : []);
  return text !== "" && text !== preset?.assembled;
}

export function loadPresetIntoBuilder(stores: Stores, preset: PromptPreset): void {
  const fields = promptFieldsSchema.parse(preset);
  const enhancement = deriveEnhancement(fields, preset.assembled);
  stores.promptDraft.setState({ fields, enhancement, presetId: preset.id, offeredPrompt: null });
}

/** Saves the draft under `id`, replacing the preset that has it. */
export async function saveDraftAsPreset(
  { library, stores }: AppRuntime,
  { id, name }: Pick<PromptPreset, "id" | "name">,
): Promise<void> {
  const { fields, enhancement } = stores.promptDraft.getState();
  const assembled = assemblePrompt(fields, enhancement).text;
  const updatedAt = new Date().toISOString();
  await library.presets.savePreset({ ...fields, id, name, assembled, updatedAt });
  stores.promptDraft.setState({ presetId: id });
}
