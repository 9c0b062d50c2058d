import { type AxiosInstance, type AxiosRequestConfig } from "axios";
import { z } from "zod";

import { MODEL_REQUEST_TIMEOUT_MS } from "../../../contract/limits";
import {
  enhanceBodySchema,
  errorResponseSchema,
  galleryItemSchema,
  generateResponseSchema,
  postSchema,
} from "../../../contract/schemas";
import type { ApiClient } from "../../services/api";
import { AppError, type ErrorCode } from "../errors";

const FEED_TIMEOUT_MS = 10_000;
/** The native timer and `Date.now` may disagree by this much. */
const TIMEOUT_TOLERANCE_MS = 500;

/** Codes for responses without our error body, such as those of a reverse proxy. */
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  408: "timeout",
  429: "rate_limited",
  503: "rate_limited",
  504: "timeout",
};

type RequestConfig = AxiosRequestConfig & { timeout: number; signal: AbortSignal | undefined };

export function createApiClient(httpClient: AxiosInstance, baseUrl: string): ApiClient {
  async function sendRequest(config: RequestConfig) {
    const startedAtMs = Date.now();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // `timeout` is enforced natively while JavaScript timers are paused, but on iOS it only bounds
    // idle time. The timer bounds the whole request.
    const deadlineTimer = setTimeout(abortRequest, config.timeout);
    config.signal?.addEventListener("abort", abortRequest);
    if (config.signal?.aborted) abortRequest();

    try {
      return await httpClient.request<unknown>({
        ...config,
        baseURL: baseUrl,
        signal: controller.signal,
        withCredentials: false,
        validateStatus: () => true,
      });
    } catch (cause) {
      const elapsedMs = Date.now() - startedAtMs;
      const message = `request to ${config.url} ended after ${elapsedMs} ms`;
      if (config.signal?.aborted) throw new AppError("cancelled", message, { cause });
      // Android reports its timeout as ERR_NETWORK, so elapsed time decides the code.
      const isTimeout = elapsedMs >= config.timeout - TIMEOUT_TOLERANCE_MS;
      throw new AppError(isTimeout ? "timeout" : "no_connection", message, { cause });
    } finally {
      clearTimeout(deadlineTimer);
      config.signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function requestJson<Body>(schema: z.ZodType<Body>, config: RequestConfig) {
    const { status, data } = await sendRequest(config);
    if (status !== 200) {
      throw new AppError(getResponseErrorCode(status, data), `${config.url} returned ${status}`);
    }
    const result = schema.safeParse(data);
    if (!result.success) {
      throw new AppError("bad_response", `${config.url} body does not match its schema`);
    }
    return result.data;
  }

  /** Drops invalid items. A non-empty feed with no valid item is a `bad_response`. */
  async function fetchFeed<Item>(url: string, itemSchema: z.ZodType<Item>, signal?: AbortSignal) {
    const config = { url, signal, timeout: FEED_TIMEOUT_MS };
    const entries = await requestJson(z.array(z.unknown()), config);
    const items = entries.flatMap((entry) => itemSchema.safeParse(entry).data ?? []);
    if (entries.length > 0 && items.length === 0) {
      throw new AppError("bad_response", `all ${entries.length} items of ${url} are invalid`);
    }
    return items;
  }

  const modelRequestConfig = { method: "POST", timeout: MODEL_REQUEST_TIMEOUT_MS };

  return {
    origin: new URL(baseUrl).origin,
    async generateImages(request, signal) {
      const config = { ...modelRequestConfig, url: "/generate", data: request, signal };
      return (await requestJson(generateResponseSchema, config)).images;
    },
    async enhancePrompt(prompt, signal) {
      const config = { ...modelRequestConfig, url: "/enhance", data: { prompt }, signal };
      return (await requestJson(enhanceBodySchema, config)).prompt;
    },
    fetchGallery: (signal) => fetchFeed("/gallery", galleryItemSchema, signal),
    fetchPosts: (signal) => fetchFeed("/posts", postSchema, signal),
  };
}

function getResponseErrorCode(status: number, body: unknown): ErrorCode {
  const code = errorResponseSchema.safeParse(body).data?.error.code;
  if (code && code !== "invalid_request") return code;
  return ERROR_CODES_BY_STATUS[status] ?? "bad_response";
}
