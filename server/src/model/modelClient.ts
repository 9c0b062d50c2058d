import type { GenerateRequest, ImagePayload } from "../../../contract/schemas";

/** Both methods reject with an `ApiError`, and stop their upstream work when `signal` aborts. */
export interface ModelClient {
  /** Resolves with 1 to `request.count` distinct images. */
  generateImages(request: GenerateRequest, signal: AbortSignal): Promise<ImagePayload[]>;
  enhancePrompt(prompt: string, signal: AbortSignal): Promise<string>;
}
