import { create as createHttpClient } from "axios";
import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { createApiClient } from "../lib/api/apiClient";
import type { Services } from "../services/types";
import { createBackgroundRunner } from "./backgroundRunner";
import { createDatabase } from "./database";
import { documentPicker } from "./documentPicker";
import { fileExporter } from "./fileExporter";
import { fileSystem } from "./fileSystem";
import { imageCodec } from "./imageCodec";
import { imagePicker } from "./imagePicker";
import { createKeyValueStore } from "./keyValueStore";
import { network } from "./network";
import { createNotificationEvents } from "./notificationEvents";
import { createNotifications } from "./notifications";

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== "string" || !apiUrl.startsWith("https://")) {
    throw new Error("extra.apiUrl must be an https:// URL. Set SPARKFOLD_API_URL and rebuild.");
  }
  return apiUrl;
}

export function createNativeServices(apiUrl: string): Services {
  const notificationEvents = createNotificationEvents();

  return {
    api: createApiClient(createHttpClient(), apiUrl),
    database: createDatabase(),
    keyValueStore: createKeyValueStore(),
    fileSystem,
    imageCodec,
    imagePicker,
    documentPicker,
    fileExporter,
    notifications: createNotifications(notificationEvents),
    backgroundRunner: createBackgroundRunner(notificationEvents),
    network,
    adProvider: { loadBanner: async () => null },
    createUuid: randomUUID,
    // Android pauses timers in the background and setImmediate is a microtask, so this awaits a
    // minimal native call, whose result arrives through the event loop.
    async yieldToEventLoop() {
      await digestStringAsync(CryptoDigestAlgorithm.SHA256, "");
    },
  };
}
