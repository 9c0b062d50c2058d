import type { ImageVariant } from "../../../contract/imagePaths";
import type { GalleryItem, Post } from "../../../contract/schemas";

export type GalleryRecord = Omit<GalleryItem, "imageUrl" | "publishedAt"> & {
  imageId: string;
  publishedAt: Date;
};

/** The `src` of each image in `bodyHtml` is a path from `getImagePath`. */
export type PostRecord = Omit<Post, "coverUrl" | "publishedAt"> & {
  coverImageId: string;
  publishedAt: Date;
};

/** What the routes read. Lists are newest first. */
export interface ContentRepository {
  listGalleryItems(limit: number): Promise<GalleryRecord[]>;
  listPosts(limit: number): Promise<PostRecord[]>;
  readImage(imageId: string, variant: ImageVariant): Promise<Buffer | undefined>;
  /** Rejects if the storage is unreachable. */
  checkHealth(): Promise<void>;
}
