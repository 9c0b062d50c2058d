import type { GenerateRequest, ImagePayload } from "../../../contract/schemas";

/** `base64` holds the ASCII text, with no quote or backslash, so it is sent without a copy. */
export type ModelImage = Omit<ImagePayload, "base64"> & { base64: Buffer };

/** Both methods reject with an `ApiError`, and stop their upstream work when `signal` aborts. */
export interface ModelClient {
  /** Resolves with 1 to `request.count` distinct images. */
  generateImages(request: GenerateRequest, signal: AbortSignal): Promise<ModelImage[]>;
  enhancePrompt(prompt: string, signal: AbortSignal): Promise<string>;
}

export function decodeBase64(base64: Buffer): Buffer {
  return Buffer.from(base64.toString("latin1"), "base64");
}
