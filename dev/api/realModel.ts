import { pino } from "pino";
import { RateLimiterMemory } from "rate-limiter-flexible";

import type { ModelConfig } from "../../server/src/config";
import { createRateLimiter } from "../../server/src/limits/rateLimiter";
import { createHttpModelClient } from "../../server/src/model/httpModelClient";

/** Images and enhancements per UTC day. The count restarts with the process. */
export const REAL_MODEL_DAILY_LIMIT = 40;

/** Options for `buildFakeApi`: the production model client under an in-memory limit. */
export function createRealModelOptions(config: ModelConfig, dailyLimit = REAL_MODEL_DAILY_LIMIT) {
  const logger = pino({ level: "warn" });
  return {
    logger,
    modelClient: createHttpModelClient(config, logger),
    rateLimiter: createRateLimiter({
      createCounter: (options) => new RateLimiterMemory(options),
      clientHourlyLimit: dailyLimit,
      dailyLimit,
      hashSecret: config.MODEL_API_KEY,
    }),
  };
}
