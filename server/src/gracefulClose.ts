import { once } from "node:events";
import type { ServerResponse } from "node:http";

import type { FastifyInstance } from "fastify";

import { sendErrorCode } from "./routes/errorResponses";

/**
 * Returns a function that refuses new requests, waits for the open responses and closes `server`.
 * `server.close()` alone destroys a socket that is still sending a finished response, and so would
 * truncate images that were already billed.
 */
export function createGracefulClose(server: FastifyInstance): () => Promise<void> {
  const openResponses = new Set<ServerResponse>();
  let isClosing = false;

  server.addHook("onRequest", (_request, reply, done) => {
    if (isClosing) return sendErrorCode(reply.header("connection", "close"), 503, "rate_limited");
    openResponses.add(reply.raw);
    reply.raw.once("close", () => openResponses.delete(reply.raw));
    done();
  });

  return async () => {
    isClosing = true;
    await Promise.all([...openResponses].map((response) => once(response, "close")));
    await server.close();
  };
}
