import { createStore, type StoreApi } from "zustand/vanilla";

import type { JobStatuses } from "../lib/jobs/jobStates";
import type { KeyValueStore } from "../services/storage";
import { createCompressionDraftStore, listJobIds } from "./compressionDraft";
import { createConversionDraftStore } from "./conversionDraft";
import { listInputPaths } from "./draftInputs";
import { createGeneratorDraftStore } from "./generatorDraft";
import { createPromptDraftStore } from "./promptDraft";
import { createSessionStore } from "./session";
import { createSettingsStore } from "./settings";

export type Stores = ReturnType<typeof createStores>;

export function createStores(keyValueStore: KeyValueStore) {
  return {
    session: createSessionStore(),
    jobs: createStore<JobStatuses>(() => ({})),
    settings: createSettingsStore(keyValueStore),
    generatorDraft: createGeneratorDraftStore(keyValueStore),
    promptDraft: createPromptDraftStore(keyValueStore),
    conversionDraft: createConversionDraftStore(keyValueStore),
    compressionDraft: createCompressionDraftStore(keyValueStore),
  };
}

/** Returns the jobs that a draft shows. Their statuses are restored at launch. */
export function getDraftJobIds(stores: Stores): string[] {
  const jobIds = [
    stores.generatorDraft.getState().lastJob?.id,
    stores.conversionDraft.getState().jobId,
    ...listJobIds(stores.compressionDraft.getState().inputs),
  ];
  return jobIds.filter((jobId) => typeof jobId === "string");
}

/** Returns the document paths that drafts own. Any other input file is deleted at launch. */
export function getDraftInputPaths({ conversionDraft, compressionDraft }: Stores): string[] {
  return listInputPaths([
    ...conversionDraft.getState().inputs,
    ...compressionDraft.getState().inputs,
  ]);
}

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Resets everything that the user entered or started. */
export function resetUserStores(stores: Stores): void {
  resetStore(stores.jobs);
  resetStore(stores.settings);
  resetStore(stores.generatorDraft);
  resetStore(stores.promptDraft);
  resetStore(stores.conversionDraft);
  resetStore(stores.compressionDraft);
  stores.session.setState({ interruptedKinds: [] });
}
