import { createStore, type StoreApi } from "zustand/vanilla";

import type { JobStatuses } from "../lib/jobs/jobStates";
import type { KeyValueStore } from "../services/storage";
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
  };
}

/** Returns the jobs that a draft shows. Their statuses are restored at launch. */
export function getDraftJobIds(stores: Stores): string[] {
  const jobIds = [stores.generatorDraft.getState().lastJob?.id];
  return jobIds.filter((jobId) => typeof jobId === "string");
}

/** Returns the document paths that drafts own. Any other input file is deleted at launch. */
export function getDraftInputPaths(_stores: Stores): string[] {
  return [];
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
  stores.session.setState({ interruptedKinds: [] });
}
