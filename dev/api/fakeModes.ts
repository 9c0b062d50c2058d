import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import { MODEL_REQUEST_TIMEOUT_MS } from "../../contract/limits";
import { generateRequestSchema } from "../../contract/schemas";
import { ApiError } from "../../server/src/apiError";
import { createDisconnectSignal } from "../../server/src/routes/modelRoutes";

const FAKE_MODES = [
  "normal",
  "safety_blocked",
  "rate_limited",
  "timeout",
  "bad_response",
  "invalid_request",
  "slow",
  "empty_feed",
  "partial",
  "malformed",
] as const;

type FakeMode = (typeof FAKE_MODES)[number];

const FEED_ROUTES = ["/gallery", "/posts"];
const AFFECTED_ROUTES = ["/generate", "/enhance", ...FEED_ROUTES];
const SLOW_DELAY_MS = MODEL_REQUEST_TIMEOUT_MS + 5_000;
const RETRY_AFTER_SECONDS = 30;

const modeBodySchema = z.object({ mode: z.enum(FAKE_MODES) });

/** Adds the global switch at /fake/mode. An x-fake-mode header overrides it for one request. */
export function registerFakeModes(server: FastifyInstance): void {
  let globalMode: FakeMode = "normal";

  server.get("/fake/mode", async () => ({ mode: globalMode, modes: FAKE_MODES }));

  server.post("/fake/mode", async (request) => {
    globalMode = parseMode(request.body);
    return { mode: globalMode, modes: FAKE_MODES };
  });

  server.addHook("preHandler", async (request, reply) => {
    if (!AFFECTED_ROUTES.includes(request.routeOptions.url ?? "")) return;
    const mode = parseMode({ mode: request.headers["x-fake-mode"] ?? globalMode });
    await applyMode(mode, request, reply);
  });
}

function parseMode(body: unknown): FakeMode {
  const mode = modeBodySchema.safeParse(body).data?.mode;
  if (!mode) throw new ApiError("invalid_request", `mode must be one of ${FAKE_MODES.join(", ")}`);
  return mode;
}

async function applyMode(mode: FakeMode, request: FastifyRequest, reply: FastifyReply) {
  switch (mode) {
    case "normal":
      return;
    case "slow":
      await sleep(SLOW_DELAY_MS, undefined, { signal: createDisconnectSignal(reply) });
      return;
    case "empty_feed":
      if (FEED_ROUTES.includes(request.routeOptions.url ?? "")) await reply.send([]);
      return;
    case "partial": {
      const body = generateRequestSchema.safeParse(request.body).data;
      if (body) request.body = { ...body, count: Math.ceil(body.count / 2) };
      return;
    }
    case "malformed":
      await reply.type("text/html").send("<h1>Sign in to this Wi-Fi network</h1>");
      return;
    case "rate_limited":
      throw new ApiError(mode, `fake mode is ${mode}`, RETRY_AFTER_SECONDS);
    default:
      throw new ApiError(mode, `fake mode is ${mode}`);
  }
}
