import { create as createHttpClient } from "axios";
import { get, set } from "idb-keyval";

import { createApiClient } from "../../src/lib/api/apiClient";
import { registerApp } from "../../src/registerApp";
import type { Network } from "../../src/services/device";
import type { KeyValueStore } from "../../src/services/storage";
import { fixedBoxAdProvider } from "../fakes/FakeAd";
import { createFakeBackgroundRunner, createFakeNotifications } from "../fakes/fakeBackground";
import { createSqlJsDatabase } from "../fakes/sqlJsDatabase";
import { createBrowserFileExporter } from "./browserFileExporter";
import { createBrowserFileSystem } from "./browserFileSystem";
import { createBrowserPickers } from "./browserPickers";
import { createCanvasImageCodec } from "./canvasImageCodec";
import { installPhoneEnvironment } from "./phoneEnvironment";
import { FAKE_API_URL, isSwitchOn } from "./switches";

const DATABASE_KEY = "database";
const KEY_PREFIX = "app.";

const keyValueStore: KeyValueStore = {
  getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => localStorage.removeItem(KEY_PREFIX + key),
  removeAllItems() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) localStorage.removeItem(key);
  },
};

const network: Network = {
  subscribe(listener) {
    const reportState = () => listener(!isSwitchOn("isOffline"));
    reportState();
    window.addEventListener("storage", reportState);
    return () => window.removeEventListener("storage", reportState);
  },
};

const httpClient = createHttpClient();
httpClient.interceptors.request.use((config) => {
  if (isSwitchOn("isOffline")) throw new Error("the isOffline switch is on");
  return config;
});

async function getNotificationPermission() {
  return isSwitchOn("isPermissionDenied") ? "denied" : "granted";
}

export async function startBrowserApp(): Promise<void> {
  await installPhoneEnvironment();
  const fileSystem = await createBrowserFileSystem();

  registerApp({
    api: createApiClient(httpClient, FAKE_API_URL),
    database: createSqlJsDatabase({
      initialBytes: await get(DATABASE_KEY),
      saveBytes: (bytes) => set(DATABASE_KEY, bytes),
    }),
    keyValueStore,
    fileSystem,
    imageCodec: createCanvasImageCodec(fileSystem),
    ...createBrowserPickers(fileSystem),
    fileExporter: createBrowserFileExporter(fileSystem),
    notifications: {
      ...createFakeNotifications(),
      getPermission: getNotificationPermission,
      requestPermission: getNotificationPermission,
    },
    backgroundRunner: createFakeBackgroundRunner(),
    network,
    adProvider: isSwitchOn("hasAd") ? fixedBoxAdProvider : { loadBanner: async () => null },
    createUuid: () => crypto.randomUUID(),
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
  });
}
