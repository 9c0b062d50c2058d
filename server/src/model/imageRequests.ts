import sharp from "sharp";
import { z } from "zod";

import { splitPrompt } from "../../../contract/promptClauses";
import type { GenerateRequest } from "../../../contract/schemas";
import { ApiError } from "../apiError";
import type { ModelConfig } from "../config";
import { DEFAULT_IMAGE_SIZES } from "./imageSizes";
import { decodeBase64, type ModelImage } from "./modelClient";
import { postToModel } from "./upstreamRequest";

const MAX_RESPONSE_BYTES_PER_IMAGE = 12_000_000;
const HEADER_BASE64_LENGTH = 200_000;

/** In stable-diffusion.cpp, this tag lets a prompt override the size, count and step count. */
const CONTROL_TAG_PATTERN = /sd_cpp_extra_args/i;

const MIME_TYPES_BY_FORMAT: Record<string, ModelImage["mimeType"]> = {
  jpeg: "image/jpeg",
  png: "image/png",
  webp: "image/webp",
};

const imageResponseSchema = z.object({
  data: z.array(z.object({ b64_json: z.instanceof(Buffer).nullish() })).min(1),
});

/** Sends one request for `request.count` images. Resolves with at least one of them. */
export async function requestImages(
  config: ModelConfig,
  { prompt, aspectRatio, count }: GenerateRequest,
  signal: AbortSignal,
): Promise<ModelImage[]> {
  const { width, height } = DEFAULT_IMAGE_SIZES[aspectRatio];
  const { data } = await postToModel(config, {
    path: "/images/generations",
    body: {
      ...config.IMAGE_REQUEST_EXTRAS,
      ...createPromptParameters(config, prompt),
      model: config.IMAGE_MODEL,
      size: config.IMAGE_SIZES[aspectRatio] ?? `${width}x${height}`,
      n: count,
    },
    responseSchema: imageResponseSchema,
    maxResponseBytes: count * MAX_RESPONSE_BYTES_PER_IMAGE,
    signal,
  });

  const base64Values = data.flatMap((entry) => entry.b64_json ?? []).slice(0, count);
  const results = await Promise.all(base64Values.map(inspectImage));
  const images = results.filter((image) => image !== null);
  if (images.length === 0) {
    throw new ApiError("bad_response", "model response has no JPEG, PNG or WebP in b64_json");
  }
  return images;
}

function createPromptParameters(config: ModelConfig, userPrompt: string) {
  if (CONTROL_TAG_PATTERN.test(userPrompt)) {
    throw new ApiError("safety_blocked", "prompt contains a model control tag");
  }
  // In LocalAI, "|" starts the negative prompt.
  const prompt = userPrompt.replaceAll("|", ",");
  const { description, negativeTerms } = splitPrompt(prompt);
  if (!config.SEND_NEGATIVE_PROMPT || !description || !negativeTerms) return { prompt };

  // The user's terms extend the operator's own negative prompt and cannot replace it.
  const negativeClauses = [config.IMAGE_REQUEST_EXTRAS.negative_prompt, negativeTerms];
  return { prompt: description, negative_prompt: negativeClauses.filter(Boolean).join(", ") };
}

/** Reads the format and dimensions from the bytes. Returns null unless the app can display them. */
async function inspectImage(base64: Buffer): Promise<ModelImage | null> {
  const readMetadata = (text: Buffer) => sharp(decodeBase64(text)).metadata();
  try {
    // The prefix is enough except for WebP, and for an image with unusually large metadata.
    const prefix = base64.subarray(0, HEADER_BASE64_LENGTH);
    const { format, autoOrient: size } = await readMetadata(prefix).catch(() =>
      readMetadata(base64),
    );
    const mimeType = MIME_TYPES_BY_FORMAT[format];
    return mimeType ? { base64, mimeType, ...size } : null;
  } catch {
    return null;
  }
}
