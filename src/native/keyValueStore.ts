import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "../services/storage";

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: "sparkfold" });

  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
    removeAllItems() {
      storage.clearAll();
      storage.trim();
    },
  };
}
