import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";

import { type ContentRouteOptions, registerContentRoutes } from "./routes/contentRoutes";
import { sendError, sendErrorCode } from "./routes/errorResponses";
import { type ModelRouteOptions, registerModelRoutes } from "./routes/modelRoutes";

/** Holds a prompt of MAX_PROMPT_LENGTH with every character escaped as \uXXXX. */
const MAX_REQUEST_BODY_BYTES = 8_192;
const REQUEST_RECEIVE_TIMEOUT_MS = 15_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export type ServerOptions = ContentRouteOptions &
  ModelRouteOptions & {
    /** Addresses and CIDR ranges whose X-Forwarded-For header is honoured. Default: none. */
    trustedProxies?: string[];
    /** Default: no logging. */
    logger?: FastifyBaseLogger;
  };

export function buildServer(options: ServerOptions): FastifyInstance {
  const server = fastify({
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // In production, `createGracefulClose` waits for the open responses first.
    forceCloseConnections: true,
    trustProxy: options.trustedProxies ?? false,
    loggerInstance: options.logger,
    // Fastify's request logs contain the client address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
  });

  server.setErrorHandler(sendError);
  server.setNotFoundHandler((_request, reply) => sendErrorCode(reply, 404, "invalid_request"));
  registerModelRoutes(server, options);
  registerContentRoutes(server, options);
  return server;
}
