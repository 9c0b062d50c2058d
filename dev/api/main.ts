import { exitWithError } from "../../server/src/inputError";
import { FAKE_API_PORT } from "../ports";
import { buildFakeApi } from "./buildFakeApi";

const GENERATION_DELAY_MS = 2_500;

async function startFakeApi(): Promise<void> {
  const server = await buildFakeApi({ generationDelayMs: GENERATION_DELAY_MS });
  await server.listen({ host: "0.0.0.0", port: FAKE_API_PORT });
}

startFakeApi().catch(exitWithError);
