import type { Pool } from "pg";

import type { ImageVariant } from "../../../contract/imagePaths";
import type { ContentRepository, GalleryRecord, PostRecord } from "./contentRepository";

const IMAGE_QUERIES: Record<ImageVariant, string> = {
  full: "SELECT full_jpeg AS bytes FROM images WHERE id = $1",
  thumbnail: "SELECT thumbnail_jpeg AS bytes FROM images WHERE id = $1",
};

const NEWEST_PUBLISHED_CLAUSE =
  "WHERE published_at <= now() ORDER BY published_at DESC, id LIMIT $1";

export function createPostgresContentRepository(pool: Pool): ContentRepository {
  return {
    async listGalleryItems(limit) {
      const { rows } = await pool.query<GalleryRecord>(
        `SELECT id, image_id AS "imageId", prompt, category, aspect_ratio AS "aspectRatio",
                published_at AS "publishedAt"
         FROM gallery_items ${NEWEST_PUBLISHED_CLAUSE}`,
        [limit],
      );
      return rows;
    },

    async listPosts(limit) {
      const { rows } = await pool.query<PostRecord>(
        `SELECT id, title, tag, cover_image_id AS "coverImageId", body_html AS "bodyHtml",
                published_at AS "publishedAt"
         FROM posts ${NEWEST_PUBLISHED_CLAUSE}`,
        [limit],
      );
      return rows;
    },

    async readImage(imageId, variant) {
      const { rows } = await pool.query<{ bytes: Buffer }>(IMAGE_QUERIES[variant], [imageId]);
      return rows[0]?.bytes;
    },

    async checkHealth() {
      await pool.query("SELECT 1");
    },
  };
}
