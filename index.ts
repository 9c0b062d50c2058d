import { createNativeServices, getConfiguredApiUrl } from "./src/native/nativeServices";
import { registerApp } from "./src/registerApp";

registerApp(createNativeServices(getConfiguredApiUrl()));
