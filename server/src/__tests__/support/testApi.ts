import { pino } from "pino";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { createMemoryContentRepository } from "../../../../dev/api/fixtureContent";
import { buildServer } from "../../buildServer";
import { readModelConfig } from "../../config";
import { createRateLimiter } from "../../limits/rateLimiter";
import { createHttpModelClient } from "../../model/httpModelClient";
import { addCleanup } from "./cleanup";
import { createHttpClient, startModel } from "./model";

/** Starts the routes and the HTTP model client in this process, against a mock model. */
export async function startTestApi({ createReply, environment, limits, ...serverOptions } = {}) {
  const model = await startModel(createReply);
  const logLines = [];
  const logger = pino({ level: "trace" }, { write: (line) => logLines.push(line) });
  const modelConfig = readModelConfig({ ...model.environment, ...environment });

  const server = buildServer({
    modelClient: createHttpModelClient(modelConfig, logger),
    rateLimiter: createRateLimiter({
      createCounter: (options) => new RateLimiterMemory(options),
      clientHourlyLimit: 100,
      dailyLimit: 100,
      hashSecret: "secret",
      ...limits,
    }),
    contentRepository: createMemoryContentRepository({ galleryItems: [], posts: [] }),
    getBaseUrl: () => "https://api.example",
    logger,
    ...serverOptions,
  });
  const baseUrl = await server.listen({ host: "127.0.0.1", port: 0 });
  addCleanup(() => server.close());

  return { ...createHttpClient(baseUrl), model, getLog: () => logLines.join("") };
}
