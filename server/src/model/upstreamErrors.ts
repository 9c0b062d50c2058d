import { z } from "zod";

import type { ApiErrorCode } from "../../../contract/schemas";
import { ApiError } from "../apiError";

const SAFETY_PATTERN = /^(moderation_blocked|content_policy_violation)$/;
const QUOTA_PATTERN =
  /^(insufficient_quota|credit_balance_exhausted|\w+_spend_limit_exceeded|billing_\w+)$/;
const OVERLOAD_PATTERN =
  /^(rate_limit_exceeded|slow_down|server_is_overloaded|RESOURCE_EXHAUSTED)$/;

const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  408: "timeout",
  429: "rate_limited",
  503: "rate_limited",
  504: "timeout",
};

/** Identifiers are logged. Any other value is dropped, because it may quote the prompt or key. */
const identifierSchema = z
  .string()
  .regex(/^[A-Za-z_]{1,60}$/)
  .optional()
  .catch(undefined);

const errorEnvelopeSchema = z.object({
  error: z.object({
    code: identifierSchema,
    type: identifierSchema,
    status: identifierSchema,
    param: identifierSchema,
  }),
});

type UpstreamResponse = { status: number; headers: Record<string, unknown>; body: unknown };

/** Returns null for a successful response. The body's identifiers take precedence over `status`. */
export function classifyUpstreamError({
  status,
  headers,
  body,
}: UpstreamResponse): ApiError | null {
  // Gemini wraps the envelope in an array. Bodies of other shapes contain only free text.
  const envelope = errorEnvelopeSchema.safeParse(Array.isArray(body) ? body[0] : body).data;
  if (status === 200 && !envelope) return null;

  const identifiers = Object.values(envelope?.error ?? {}).filter(Boolean);
  const hasIdentifier = (pattern: RegExp) => identifiers.some((value) => pattern.test(value));
  const message = ["model returned status", status, ...identifiers].join(" ");

  if (hasIdentifier(SAFETY_PATTERN)) return new ApiError("safety_blocked", message);
  if (hasIdentifier(QUOTA_PATTERN)) {
    return new ApiError("bad_response", `model quota exhausted: ${message}`);
  }
  const code = hasIdentifier(OVERLOAD_PATTERN) ? "rate_limited" : ERROR_CODES_BY_STATUS[status];
  return new ApiError(code ?? "bad_response", message, parseRetryAfterSeconds(headers));
}

function parseRetryAfterSeconds(headers: Record<string, unknown>): number | undefined {
  const retryAfter = String(headers["retry-after"]);
  const seconds = [
    Number(headers["retry-after-ms"]) / 1000,
    Number(retryAfter),
    (Date.parse(retryAfter) - Date.now()) / 1000,
  ].find(Number.isFinite);
  return seconds === undefined ? undefined : Math.max(1, Math.ceil(seconds));
}
