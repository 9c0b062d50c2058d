import { getImagePath } from "../../../contract/imagePaths";
import type { GalleryItem, Post } from "../../../contract/schemas";
import type { ContentRepository } from "./contentRepository";

const MAX_GALLERY_FEED_LENGTH = 200;
const MAX_POST_FEED_LENGTH = 50;

export async function loadGalleryFeed(
  repository: ContentRepository,
  baseUrl: string,
): Promise<GalleryItem[]> {
  const records = await repository.listGalleryItems(MAX_GALLERY_FEED_LENGTH);
  return records.map((record) => ({
    id: record.id,
    imageUrl: baseUrl + getImagePath(record.imageId, "full"),
    prompt: record.prompt,
    category: record.category,
    aspectRatio: record.aspectRatio,
    publishedAt: record.publishedAt.toISOString(),
  }));
}

export async function loadPostFeed(
  repository: ContentRepository,
  baseUrl: string,
): Promise<Post[]> {
  const records = await repository.listPosts(MAX_POST_FEED_LENGTH);
  return records.map((record) => ({
    id: record.id,
    title: record.title,
    tag: record.tag,
    coverUrl: baseUrl + getImagePath(record.coverImageId, "full"),
    // The sanitizer escapes "<" in text and writes `src` first, so only image tags match.
    bodyHtml: record.bodyHtml.replaceAll('<img src="', (tagStart) => tagStart + baseUrl),
    publishedAt: record.publishedAt.toISOString(),
  }));
}
