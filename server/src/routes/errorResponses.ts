import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";

import type { ApiErrorCode } from "../../../contract/schemas";
import { ApiError } from "../apiError";
import { describeError, getStackFrames } from "../describeError";

const STATUS_BY_ERROR_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  safety_blocked: 422,
  rate_limited: 429,
  bad_response: 502,
  timeout: 504,
};

/** Fastify's own rejections: malformed JSON or URL, oversized body, unsupported content type. */
const clientErrorSchema = z.object({ statusCode: z.int().min(400).max(499) });

export function sendErrorCode(reply: FastifyReply, status: number, code: ApiErrorCode): void {
  void reply.status(status).header("cache-control", "no-store").send({ error: { code } });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const route = request.routeOptions.url;

  if (reply.raw.destroyed) {
    request.log.info({ route }, "client disconnected");
  } else if (error instanceof ApiError) {
    const status = STATUS_BY_ERROR_CODE[error.code];
    request.log[status >= 500 ? "error" : "warn"]({ route, code: error.code }, error.message);
    if (error.retryAfterSeconds !== undefined) {
      void reply.header("retry-after", error.retryAfterSeconds);
    }
    sendErrorCode(reply, status, error.code);
  } else if (clientErrorSchema.safeParse(error).success) {
    sendErrorCode(reply, STATUS_BY_ERROR_CODE.invalid_request, "invalid_request");
  } else {
    request.log.error({ route, stack: getStackFrames(error) }, describeError(error));
    sendErrorCode(reply, STATUS_BY_ERROR_CODE.bad_response, "bad_response");
  }
}
