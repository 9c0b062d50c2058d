import type { BaseLogger } from "pino";

import type { ApiErrorCode } from "../../../contract/schemas";
import { ApiError } from "../apiError";
import type { ModelConfig } from "../config";
import { requestImages } from "./imageRequests";
import type { ModelClient, ModelImage } from "./modelClient";
import { moderatePrompt, requestEnhancedPrompt } from "./textRequests";

/** When every request of a batch fails, the first of these codes that occurred is reported. */
const FAILURE_PRIORITY: ApiErrorCode[] = [
  "safety_blocked",
  "rate_limited",
  "timeout",
  "bad_response",
];

/** A client for the OpenAI-compatible HTTP protocol. */
export function createHttpModelClient(config: ModelConfig, logger: BaseLogger): ModelClient {
  /** Moderates `prompt`, then runs `operation`, both within MODEL_TIMEOUT_MS. */
  async function runWithModeration<Result>(
    prompt: string,
    callerSignal: AbortSignal,
    operation: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    // Node 20 can garbage-collect an `AbortSignal.timeout` that only `AbortSignal.any` references.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), config.MODEL_TIMEOUT_MS);
    const signal = AbortSignal.any([callerSignal, deadline.signal]);
    try {
      await moderatePrompt(config, prompt, signal);
      return await operation(signal);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async generateImages(request, callerSignal) {
      const counts = splitImageCount(request.count, config.IMAGES_PER_REQUEST);
      const results = await runWithModeration(request.prompt, callerSignal, (signal) =>
        Promise.allSettled(
          counts.map((count) => requestImages(config, { ...request, count }, signal)),
        ),
      );

      const images: ModelImage[] = [];
      const failures: ApiError[] = [];
      for (const result of results) {
        if (result.status === "fulfilled") images.push(...result.value);
        else if (result.reason instanceof ApiError) failures.push(result.reason);
        else throw result.reason;
      }

      if (images.length === 0) throw failures.sort(compareFailures)[0];
      for (const { code, message } of failures) logger.error({ code }, message);
      return removeDuplicates(images);
    },

    enhancePrompt: (prompt, callerSignal) =>
      runWithModeration(prompt, callerSignal, (signal) =>
        requestEnhancedPrompt(config, prompt, signal),
      ),
  };
}

/** Returns the image count of each parallel request: 3 images at 2 per request are [2, 1]. */
function splitImageCount(totalCount: number, countPerRequest: number): number[] {
  return Array.from({ length: Math.ceil(totalCount / countPerRequest) }, (_, index) =>
    Math.min(countPerRequest, totalCount - index * countPerRequest),
  );
}

function compareFailures(first: ApiError, second: ApiError): number {
  return FAILURE_PRIORITY.indexOf(first.code) - FAILURE_PRIORITY.indexOf(second.code);
}

/** A model with a fixed seed returns the same bytes for every request. */
function removeDuplicates(images: ModelImage[]): ModelImage[] {
  return images.filter(
    ({ base64 }, index) => images.findIndex((image) => image.base64.equals(base64)) === index,
  );
}
