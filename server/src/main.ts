import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";
import { pino } from "pino";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import { MODEL_REQUEST_TIMEOUT_MS } from "../../contract/limits";
import { buildServer } from "./buildServer";
import { readServerConfig, type ServerConfig } from "./config";
import { createPostgresContentRepository } from "./content/postgresContentRepository";
import { applyMigrations } from "./database/migrations";
import { openPool } from "./database/pool";
import { describeError, getStackFrames } from "./describeError";
import { createGracefulClose } from "./gracefulClose";
import { exitWithError, withInputContext } from "./inputError";
import { createRateLimiter } from "./limits/rateLimiter";
import { createHttpModelClient } from "./model/httpModelClient";

const logger = pino();

function buildProductionServer(config: ServerConfig, pool: Pool): FastifyInstance {
  const baseUrl = config.PUBLIC_BASE_URL ?? `http://localhost:${config.PORT}`;
  const storeOptions = { storeClient: pool, tableName: "rate_limits", tableCreated: true };

  return buildServer({
    modelClient: createHttpModelClient(config, logger),
    contentRepository: createPostgresContentRepository(pool),
    rateLimiter: createRateLimiter({
      createCounter: (options) => new RateLimiterPostgres({ ...options, ...storeOptions }),
      clientHourlyLimit: config.CLIENT_HOURLY_LIMIT,
      dailyLimit: config.DAILY_LIMIT,
      // Every replica has this secret, and the database does not.
      hashSecret: config.MODEL_API_KEY,
    }),
    getBaseUrl: () => baseUrl,
    trustedProxies: config.TRUSTED_PROXIES,
    logger,
  });
}

async function startServer(): Promise<void> {
  const config = readServerConfig(process.env);
  const pool = await openPool(config.DATABASE_URL, logger);
  await applyMigrations(pool);
  const server = buildProductionServer(config, pool);
  const closeServer = createGracefulClose(server);

  closeWithGrace({ delay: MODEL_REQUEST_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) logger.fatal({ stack: getStackFrames(err) }, describeError(err));
    logger.info({ signal }, "shutting down");
    await closeServer();
    await pool.end();
  });

  await withInputContext("Cannot listen on HOST and PORT", () =>
    server.listen({ host: config.HOST, port: config.PORT }),
  );
}

startServer().catch(exitWithError);
