import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

import { readModelConfig } from "../server/src/config";
import { exitWithError } from "../server/src/inputError";
import { REAL_MODEL_DAILY_LIMIT } from "./api/realModel";
import { BROWSER_PREVIEW_PORT, FAKE_API_PORT, PHONE_METRO_PORT } from "./ports";

/** With these, Expo makes no network request and does not download its DevTools. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1", EXPO_NO_TELEMETRY: "1" };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanEntry = addresses.find((entry) => entry?.family === "IPv4" && !entry.internal);
  return lanEntry?.address ?? "localhost";
}

function printAddresses(modelDescription: string): void {
  console.log(`
  Browser preview  http://localhost:${BROWSER_PREVIEW_PORT}
  Phone            http://${getLanAddress()}:${PHONE_METRO_PORT} (open it in the development build)
  API              http://localhost:${FAKE_API_PORT} (${modelDescription})

  Ctrl-C stops all three.
`);
}

async function startDev(): Promise<void> {
  const { values } = parseArgs({ options: { "real-model": { type: "boolean" } } });
  const modelConfig = values["real-model"] ? readModelConfig(process.env) : null;
  printAddresses(
    modelConfig
      ? `${modelConfig.IMAGE_MODEL}, at most ${REAL_MODEL_DAILY_LIMIT} images a day`
      : "fake model",
  );

  const { result } = concurrently(
    [
      { name: "api", command: `tsx dev/api/main.ts${modelConfig ? " --real-model" : ""}` },
      {
        name: "phone",
        command: `expo start dev/phone --dev-client --port ${PHONE_METRO_PORT}`,
        env: EXPO_ENVIRONMENT,
      },
      {
        name: "browser",
        command: `expo start dev/browser --port ${BROWSER_PREVIEW_PORT}`,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ["failure", "success"], prefixColors: ["auto"], padPrefix: true },
  );
  // The failed command has already printed its own error.
  await result.catch(() => (process.exitCode = 1));
}

startDev().catch(exitWithError);
