import { Readable } from "node:stream";

import type { FastifyInstance, FastifyReply } from "fastify";
import type { z } from "zod";

import { enhanceBodySchema, generateRequestSchema } from "../../../contract/schemas";
import { ApiError } from "../apiError";
import type { RateLimiter } from "../limits/rateLimiter";
import type { ModelClient, ModelImage } from "../model/modelClient";

/** An image costs one rate limit point. */
const ENHANCE_POINTS = 1;

export type ModelRouteOptions = { modelClient: ModelClient; rateLimiter: RateLimiter };

export function registerModelRoutes(server: FastifyInstance, options: ModelRouteOptions): void {
  const { modelClient, rateLimiter } = options;

  server.post("/generate", async (request, reply) => {
    const signal = createDisconnectSignal(reply);
    const body = parseBody(generateRequestSchema, request.body);
    await rateLimiter.consumePoints(request.ip, body.count);
    const images = await modelClient.generateImages(body, signal);

    const durationMs = Math.round(reply.elapsedTime);
    const counts = { requestedCount: body.count, imageCount: images.length };
    request.log.info({ ...counts, durationMs }, "generated images");
    void reply.header("cache-control", "no-store").type("application/json");
    return Readable.from(serializeImages(images));
  });

  server.post("/enhance", async (request, reply) => {
    const signal = createDisconnectSignal(reply);
    const body = parseBody(enhanceBodySchema, request.body);
    await rateLimiter.consumePoints(request.ip, ENHANCE_POINTS);
    const prompt = await modelClient.enhancePrompt(body.prompt, signal);

    request.log.info({ durationMs: Math.round(reply.elapsedTime) }, "enhanced a prompt");
    void reply.header("cache-control", "no-store");
    return { prompt };
  });
}

/** `request.signal` does not serve here: it follows the request stream, which closes once read. */
export function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  if (reply.raw.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  reply.raw.once("close", () => controller.abort());
  return controller.signal;
}

/** Yields the JSON of `{ images }`. `JSON.stringify` would scan megabytes of base64 for escapes. */
function* serializeImages(images: ModelImage[]): Generator<string | Buffer> {
  yield '{"images":[';
  for (const [index, { base64, mimeType, width, height }] of images.entries()) {
    const separator = index === 0 ? "" : ",";
    yield `${separator}{"mimeType":"${mimeType}","width":${width},"height":${height},"base64":"`;
    yield base64;
    yield '"}';
  }
  yield "]}";
}

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const fieldNames = result.error.issues.map((issue) => issue.path.join(".") || "body");
    throw new ApiError("invalid_request", `invalid request fields: ${fieldNames.join(", ")}`);
  }
  return result.data;
}
