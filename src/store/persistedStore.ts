import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "../services/storage";

/** Increase it, and add a `migrate` function, when a released state changes shape. */
const STATE_VERSION = 1;

/** Creates a store that loads synchronously from `key` and saves on every change. */
export function createPersistedStore<State>(
  keyValueStore: KeyValueStore,
  key: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: STATE_VERSION,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
