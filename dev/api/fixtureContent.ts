import path from "node:path";

import type { ContentRepository } from "../../server/src/content/contentRepository";
import {
  type ContentDrafts,
  readContentDirectory,
} from "../../server/src/content/files/contentDirectory";

export const FIXTURE_DIRECTORY = path.join(__dirname, "..", "fixtures");

export function readFixtures(): Promise<ContentDrafts> {
  return readContentDirectory(FIXTURE_DIRECTORY);
}

/** An in-memory stand-in for PostgreSQL. It also lists scheduled records, for previewing. */
export function createMemoryContentRepository(drafts: ContentDrafts): ContentRepository {
  const createdAt = new Date();
  const galleryItems = drafts.galleryItems.map((item) => ({ ...item, imageId: item.image.id }));
  const posts = drafts.posts.map((post) => ({ ...post, coverImageId: post.coverImage.id }));
  const images = [
    ...galleryItems.map((item) => item.image),
    ...posts.flatMap((post) => [post.coverImage, ...post.bodyImages]),
  ];

  function listNewestRecords<Draft extends { date?: Date }>(entries: Draft[], limit: number) {
    return entries
      .map((entry) => ({ ...entry, publishedAt: entry.date ?? createdAt }))
      .sort((first, second) => second.publishedAt.getTime() - first.publishedAt.getTime())
      .slice(0, limit);
  }

  return {
    listGalleryItems: async (limit) => listNewestRecords(galleryItems, limit),
    listPosts: async (limit) => listNewestRecords(posts, limit),
    readImage: async (imageId, variant) =>
      images.find((image) => image.id === imageId)?.variants[variant],
    checkHealth: async () => undefined,
  };
}
