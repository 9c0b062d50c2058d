import type { GalleryItem, GenerateRequest, ImagePayload, Post } from "../../contract/schemas";

/** Every method rejects with an `AppError`. */
export interface ApiClient {
  /** Scheme, host and port of the backend. */
  origin: string;
  generateImages(request: GenerateRequest, signal?: AbortSignal): Promise<ImagePayload[]>;
  enhancePrompt(prompt: string, signal?: AbortSignal): Promise<string>;
  fetchGallery(signal?: AbortSignal): Promise<GalleryItem[]>;
  fetchPosts(signal?: AbortSignal): Promise<Post[]>;
}
