import axios from "axios";
import type { z } from "zod";

import { ApiError } from "../apiError";
import type { ModelConfig } from "../config";
import { describeError } from "../describeError";
import { parseResponseBody } from "./responseBody";
import { classifyUpstreamError } from "./upstreamErrors";

const DEFAULT_MAX_RESPONSE_BYTES = 256_000;

type UpstreamRequest<Body> = {
  path: string;
  body: object;
  responseSchema: z.ZodType<Body>;
  maxResponseBytes?: number;
  signal: AbortSignal;
};

/** Sends one POST to the model and never retries it, because every attempt may be billed. */
export async function postToModel<Body>(
  config: ModelConfig,
  request: UpstreamRequest<Body>,
): Promise<Body> {
  const { path, signal } = request;
  const { status, headers, data } = await axios
    .post<Buffer>(config.MODEL_BASE_URL + path, request.body, {
      headers: { authorization: `Bearer ${config.MODEL_API_KEY}` },
      maxContentLength: request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES,
      responseType: "arraybuffer",
      // The key goes only to MODEL_BASE_URL.
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
      signal,
    })
    .catch((error: unknown) => {
      // The axios error holds the request, including the key, so it is not kept as a cause.
      const code = signal.aborted ? "timeout" : "bad_response";
      throw new ApiError(code, `model request to ${path} failed with ${describeError(error)}`);
    });

  const body = parseResponseBody(data);
  const upstreamError = classifyUpstreamError({ status, headers, body });
  if (upstreamError) throw upstreamError;

  const result = request.responseSchema.safeParse(body);
  if (!result.success) {
    const fieldPath = result.error.issues[0]?.path.join(".") || "body";
    throw new ApiError("bad_response", `model response from ${path} has no valid ${fieldPath}`);
  }
  return result.data;
}
