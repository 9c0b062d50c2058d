import { readModelConfig } from "../../server/src/config";
import { exitWithError, withInputContext } from "../../server/src/inputError";
import { FAKE_API_PORT } from "../ports";
import { buildFakeApi } from "./buildFakeApi";
import { createRealModelOptions } from "./realModel";

const GENERATION_DELAY_MS = 2_500;

async function startFakeApi(): Promise<void> {
  const server = await buildFakeApi(
    process.argv.includes("--real-model")
      ? createRealModelOptions(readModelConfig(process.env))
      : { generationDelayMs: GENERATION_DELAY_MS },
  );
  // All interfaces, so that a phone on the same network can connect.
  await withInputContext("Cannot start the fake API", () =>
    server.listen({ host: "0.0.0.0", port: FAKE_API_PORT }),
  );
}

startFakeApi().catch(exitWithError);
