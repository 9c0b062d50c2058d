import type { KeyValueStore } from "../services/storage";
import { createPersistedStore } from "./persistedStore";

interface Settings {
  notifyJobs: boolean;
  notifyPosts: boolean;
  lastFeedFetch: string | null;
  /** Android cannot tell a denied permission from one that was never requested. */
  hasRequestedNotifications: boolean;
  /** Null until the first fetch of the posts feed. */
  knownPostIds: string[] | null;
  lastPressedNotificationId: string | null;
}

export function createSettingsStore(keyValueStore: KeyValueStore) {
  return createPersistedStore<Settings>(keyValueStore, "settings", {
    notifyJobs: true,
    notifyPosts: false,
    lastFeedFetch: null,
    hasRequestedNotifications: false,
    knownPostIds: null,
    lastPressedNotificationId: null,
  });
}
