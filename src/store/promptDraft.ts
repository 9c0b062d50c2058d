import type { PromptPreset } from "../lib/library/presetRepository";
import { assemblePrompt, deriveEnhancement, type Enhancement } from "../lib/prompt/assemblePrompt";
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
}

export function createPromptDraftStore(keyValueStore: KeyValueStore) {
  return createPersistedStore<PromptDraft>(keyValueStore, "promptDraft", {
    fields: EMPTY_PROMPT_FIELDS,
    enhancement: null,
    presetId: null,
  });
}

export function clearPromptDraft({ promptDraft }: Stores): void {
  promptDraft.setState(promptDraft.getInitialState());
}

export function loadPresetIntoBuilder(stores: Stores, preset: PromptPreset): void {
  const fields = promptFieldsSchema.parse(preset);
  const enhancement = deriveEnhancement(fields, preset.assembled);
  stores.promptDraft.setState({ fields, enhancement, presetId: preset.id });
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
