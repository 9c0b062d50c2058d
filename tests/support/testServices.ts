import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import axios from "axios/dist/node/axios.cjs";

import {
  createFakeBackgroundRunner,
  createFakeNotifications,
} from "../../dev/fakes/fakeBackground";
import { createNodeFileSystem } from "../../dev/fakes/nodeFileSystem";
import { createSharpImageCodec } from "../../dev/fakes/sharpImageCodec";
import { createSqlJsDatabase } from "../../dev/fakes/sqlJsDatabase";
import { createApiClient } from "../../src/lib/api/apiClient";

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "sparkfold-test-"));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 }));

function createMemoryKeyValueStore() {
  const items = new Map();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    removeAllItems: () => items.clear(),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return network;
}

/** The real client against the fake API. `setMode` applies only to this client's requests. */
function createTestApi(network) {
  const httpClient = axios.create({ proxy: false, adapter: "http" });
  httpClient.interceptors.request.use((config) => {
    if (!network.isOnline) throw new Error("network.isOnline is false");
    return config;
  });
  return {
    ...createApiClient(httpClient, process.env.FAKE_API_URL),
    setMode: (mode) => (httpClient.defaults.headers.common["x-fake-mode"] = mode),
  };
}

/** One simulated phone. Pass the same object to a second launch to simulate a restart. */
export function createTestServices() {
  const rootDirectory = fs.mkdtempSync(path.join(temporaryDirectory, "phone-"));
  const fileSystem = createNodeFileSystem(rootDirectory);
  const network = createFakeNetwork();
  const { downloadFile } = fileSystem;
  fileSystem.downloadFile = async (...parameters) => {
    if (!network.isOnline) throw new Error("network.isOnline is false");
    await downloadFile(...parameters);
  };

  return {
    rootDirectory,
    api: createTestApi(network),
    database: createSqlJsDatabase(),
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem,
    imageCodec: createSharpImageCodec(fileSystem),
    imagePicker: {
      requestPermission: jest.fn(async () => true),
      pickPhotos: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
      deleteTemporaryCopies: jest.fn(),
    },
    documentPicker: { pickPdfs: jest.fn(async () => []) },
    fileExporter: {
      shareFiles: jest.fn(async () => undefined),
      saveToFiles: jest.fn(async () => "saved"),
      saveToPhotos: jest.fn(async () => "saved"),
      openFile: jest.fn(async () => "opened"),
    },
    notifications: createFakeNotifications(),
    backgroundRunner: createFakeBackgroundRunner(),
    network,
    adProvider: { loadBanner: jest.fn(async () => null) },
    createUuid: () => randomUUID(),
    yieldToEventLoop: () => setImmediate(),
  };
}

/** Returns every file on the simulated phone, as sorted paths such as "documents/pdfs/…". */
export function listStoredFiles({ rootDirectory }) {
  return Array.from(fs.readdirSync(rootDirectory, { recursive: true }))
    .filter((entryPath) =>
      fs.statSync(path.join(rootDirectory, entryPath), { throwIfNoEntry: false })?.isFile(),
    )
    .sort();
}
