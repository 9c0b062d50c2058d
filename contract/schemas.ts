import { z } from "zod";

import { ASPECT_RATIOS } from "./aspectRatio";
import { MAX_IMAGE_COUNT, MAX_PROMPT_LENGTH, MIN_IMAGE_COUNT, MIN_PROMPT_LENGTH } from "./limits";

export const promptSchema = z.string().trim().min(MIN_PROMPT_LENGTH).max(MAX_PROMPT_LENGTH);

export const generateRequestSchema = z.object({
  prompt: promptSchema,
  aspectRatio: z.enum(ASPECT_RATIOS),
  count: z.int().min(MIN_IMAGE_COUNT).max(MAX_IMAGE_COUNT),
});
export type GenerateRequest = z.infer<typeof generateRequestSchema>;

const imagePayloadSchema = z.object({
  base64: z.string().min(1),
  mimeType: z.enum(["image/jpeg", "image/png", "image/webp"]),
  width: z.int().positive(),
  height: z.int().positive(),
});
export type ImagePayload = z.infer<typeof imagePayloadSchema>;

export const generateResponseSchema = z.object({
  images: z.array(imagePayloadSchema).min(MIN_IMAGE_COUNT).max(MAX_IMAGE_COUNT),
});

/** The request and the response body of `/enhance`. */
export const enhanceBodySchema = z.object({ prompt: promptSchema });

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const timestampSchema = z.iso.datetime({ offset: true });

export const galleryItemSchema = z.object({
  id: z.string().min(1),
  imageUrl: httpUrlSchema,
  prompt: promptSchema,
  category: z.string().min(1),
  aspectRatio: z.enum(ASPECT_RATIOS),
  publishedAt: timestampSchema,
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

export const postSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  tag: z.string().min(1),
  coverUrl: httpUrlSchema,
  bodyHtml: z.string(),
  publishedAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(["safety_blocked", "rate_limited", "timeout", "bad_response", "invalid_request"]),
  }),
});
export type ApiErrorCode = z.infer<typeof errorResponseSchema>["error"]["code"];
