/** Checks the production bundles and native configuration. It needs no platform SDK. */
import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

import { collectLicenses, LICENSES_PATH } from "./collectLicenses";
import { exportBundles } from "./exportBundles";
import { listMergedPermissions, readNativeConfig } from "./nativeConfig";

const ALLOWED_ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE", // The offline notice.
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_DATA_SYNC",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE", // Picking photos, through Android 12.
  "RECEIVE_BOOT_COMPLETED", // WorkManager restores the check for new posts.
  "VIBRATE",
  "WAKE_LOCK", // WorkManager.
  "WRITE_EXTERNAL_STORAGE", // Picking and saving photos, through Android 12.
];

const REQUIRED_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
/** expo-dev-launcher adds this key, with a build phase that removes it from a release build. */
const DEBUG_ONLY_PURPOSE_KEY = "NSLocalNetworkUsageDescription";

const { manifest, infoPlist, privacyManifest } = readNativeConfig();
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
const bundles = exportBundles();

for (const { platform, bytecodeBytes, sourcePaths } of bundles) {
  void test(`the ${platform} bundle (${bytecodeBytes} bytes) starts from the production entry`, () => {
    assert.ok(sourcePaths.includes("/index.ts"));
  });

  void test(`the ${platform} bundle contains no development, test or server file`, () => {
    assert.deepEqual(
      sourcePaths.filter((source) => /^\/(dev|e2e|tests|server)\/|\/__tests__\//.test(source)),
      [],
    );
  });
}

void test("the licences page lists every shipped package", () => {
  const isCurrent = fs.readFileSync(LICENSES_PATH, "utf8") === collectLicenses(bundles);
  assert.ok(isCurrent, `${LICENSES_PATH} is outdated. Run: npm run licenses`);
});

void test("the merged Android permissions equal the allowlist", async () => {
  assert.deepEqual(await listMergedPermissions(manifest), ALLOWED_ANDROID_PERMISSIONS);
});

void test("Android backup is off", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

void test("Android allows no cleartext traffic", () => {
  assert.equal(application.$["android:usesCleartextTraffic"], "false");
});

void test("the Android foreground service has the dataSync type", () => {
  assert.deepEqual(
    application.service?.map(({ $ }) => $["android:foregroundServiceType"]),
    ["dataSync"],
  );
});

void test("iOS allows no cleartext traffic", () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

void test("iOS declares only the required purpose keys", () => {
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_PURPOSE_KEY,
  );
  assert.deepEqual(keys.sort(), REQUIRED_PURPOSE_KEYS);
});

for (const key of REQUIRED_PURPOSE_KEYS) {
  void test(`${key} has Sparkfold's own text`, () => {
    assert.match(String(infoPlist[key]), /^Sparkfold /);
  });
}

void test("the iOS privacy manifest declares no collected data", () => {
  assert.deepEqual(privacyManifest?.NSPrivacyCollectedDataTypes, []);
});

void test("the iOS privacy manifest declares no tracking", () => {
  assert.equal(privacyManifest?.NSPrivacyTracking, false);
});
