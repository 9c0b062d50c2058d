import Constants from "expo-constants";

import { createNativeServices } from "../../src/native/nativeServices";
import { registerApp } from "../../src/registerApp";
import { fixedBoxAdProvider } from "../fakes/FakeAd";
import { FAKE_API_PORT } from "../ports";

// The fake API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

registerApp({
  ...createNativeServices(`http://${hostname}:${FAKE_API_PORT}`),
  adProvider: fixedBoxAdProvider,
});
