import type { Pool, PoolClient } from "pg";

import { runExclusiveTransaction } from "../database/pool";
import { InputError } from "../inputError";
import type { GalleryDraft } from "./files/galleryFiles";
import type { EncodedImage } from "./files/images";
import type { PostDraft } from "./files/postFiles";

const TABLE_NAMES = { gallery: "gallery_items", post: "posts" };

export type ContentKind = keyof typeof TABLE_NAMES;

type Queryable = Pool | PoolClient;
type ContentSummary = { kind: ContentKind; id: string; publishedAt: Date; text: string };

/** Applies `edit` atomically, then deletes the images that no record references. */
export function editContent(
  pool: Pool,
  edit: (client: PoolClient) => Promise<void>,
): Promise<void> {
  return runExclusiveTransaction(pool, async (client) => {
    await edit(client);
    await client.query(
      `DELETE FROM images WHERE id NOT IN (
         SELECT image_id FROM gallery_items
         UNION SELECT unnest(body_image_ids || cover_image_id) FROM posts
       )`,
    );
  });
}

/** Includes records that are scheduled or too old for the feeds. */
export async function listContent(pool: Pool): Promise<ContentSummary[]> {
  const { rows } = await pool.query<ContentSummary>(
    `SELECT 'gallery' AS kind, id, published_at AS "publishedAt", category || ': ' || prompt AS text
     FROM gallery_items
     UNION ALL SELECT 'post', id, published_at, tag || ': ' || title FROM posts
     ORDER BY kind, "publishedAt" DESC`,
  );
  return rows;
}

async function hasRecord(client: Queryable, kind: ContentKind, id: string): Promise<boolean> {
  const { rows } = await client.query(`SELECT 1 FROM ${TABLE_NAMES[kind]} WHERE id = $1`, [id]);
  return rows.length > 0;
}

export async function assertIdIsUnused(client: Queryable, kind: ContentKind, id: string) {
  if (await hasRecord(client, kind, id)) {
    throw new InputError(`${kind} id "${id}" exists; choose another id or run "${kind} update"`);
  }
}

export async function assertIdExists(client: Queryable, kind: ContentKind, id: string) {
  if (!(await hasRecord(client, kind, id))) {
    throw new InputError(`${kind} id "${id}" does not exist; "list" shows every id`);
  }
}

export async function deleteRecord(client: PoolClient, kind: ContentKind, id: string) {
  await assertIdExists(client, kind, id);
  await client.query(`DELETE FROM ${TABLE_NAMES[kind]} WHERE id = $1`, [id]);
}

export async function upsertGalleryItem(client: PoolClient, draft: GalleryDraft) {
  await insertImage(client, draft.image);
  await client.query(
    `INSERT INTO gallery_items (id, image_id, prompt, category, aspect_ratio, published_at)
     VALUES ($1, $2, $3, $4, $5, coalesce($6, clock_timestamp()))
     ON CONFLICT (id) DO UPDATE SET image_id = $2, prompt = $3, category = $4, aspect_ratio = $5,
       published_at = coalesce($6, gallery_items.published_at)`,
    [draft.id, draft.image.id, draft.prompt, draft.category, draft.aspectRatio, draft.date],
  );
}

/** Changes only the fields that `changes` defines. */
export async function updateGalleryItem(
  client: PoolClient,
  id: string,
  changes: Partial<GalleryDraft>,
) {
  await assertIdExists(client, "gallery", id);
  if (changes.image) await insertImage(client, changes.image);
  await client.query(
    `UPDATE gallery_items SET image_id = coalesce($2, image_id), prompt = coalesce($3, prompt),
       category = coalesce($4, category), aspect_ratio = coalesce($5, aspect_ratio),
       published_at = coalesce($6, published_at)
     WHERE id = $1`,
    [id, changes.image?.id, changes.prompt, changes.category, changes.aspectRatio, changes.date],
  );
}

export async function upsertPost(client: PoolClient, draft: PostDraft) {
  const { coverImage, bodyImages } = draft;
  for (const image of [coverImage, ...bodyImages]) await insertImage(client, image);
  const bodyImageIds = bodyImages.map((image) => image.id);
  await client.query(
    `INSERT INTO posts (id, title, tag, cover_image_id, body_html, body_image_ids, published_at)
     VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, clock_timestamp()))
     ON CONFLICT (id) DO UPDATE SET title = $2, tag = $3, cover_image_id = $4, body_html = $5,
       body_image_ids = $6, published_at = coalesce($7, posts.published_at)`,
    [draft.id, draft.title, draft.tag, coverImage.id, draft.bodyHtml, bodyImageIds, draft.date],
  );
}

async function insertImage(client: PoolClient, { id, variants }: EncodedImage) {
  await client.query(
    "INSERT INTO images (id, full_jpeg, thumbnail_jpeg) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [id, variants.full, variants.thumbnail],
  );
}
