import type { Pool } from "pg";
import { z } from "zod";

import { InputError, parseInput, withInputContext } from "../inputError";
import { decodeBase64, type ModelClient } from "../model/modelClient";
import {
  assertIdExists,
  assertIdIsUnused,
  type ContentKind,
  deleteRecord,
  editContent,
  listContent,
  updateGalleryItem,
  upsertGalleryItem,
  upsertPost,
} from "./contentEdits";
import { readContentDirectory } from "./files/contentDirectory";
import {
  findClosestAspectRatio,
  type GalleryDraft,
  galleryFieldsSchema,
  readGalleryFile,
} from "./files/galleryFiles";
import { encodeImage, readImageFile } from "./files/images";
import { readPostFile } from "./files/postFiles";

// Each command resolves with the text to print.

const galleryChangesSchema = galleryFieldsSchema
  .extend({ file: z.string() })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, "at least one is required");

export async function formatContentList(pool: Pool): Promise<string> {
  const lines = (await listContent(pool)).map(({ kind, id, publishedAt, text }) =>
    [kind, publishedAt.toISOString(), id, text.replace(/\s+/g, " ")].join("\t"),
  );
  return lines.join("\n") || "No content";
}

export async function importDirectory(pool: Pool, directory: string): Promise<string> {
  const { galleryItems, posts } = await readContentDirectory(directory);
  await editContent(pool, async (client) => {
    // In reverse, so that the first undated entry becomes the newest.
    for (const item of galleryItems.toReversed()) await upsertGalleryItem(client, item);
    for (const post of posts.toReversed()) await upsertPost(client, post);
  });
  return `Imported ${galleryItems.length} gallery items and ${posts.length} posts`;
}

export async function removeContent(pool: Pool, kind: ContentKind, id: string): Promise<string> {
  await editContent(pool, (client) => deleteRecord(client, kind, id));
  return `Removed ${id}`;
}

export async function publishPost(pool: Pool, postPath: string): Promise<string> {
  const draft = await readPostFile(postPath);
  await editContent(pool, async (client) => {
    await assertIdIsUnused(client, "post", draft.id);
    await upsertPost(client, draft);
  });
  return `Published ${draft.id}`;
}

export async function updatePost(pool: Pool, postPath: string): Promise<string> {
  const draft = await readPostFile(postPath);
  await editContent(pool, async (client) => {
    await assertIdExists(client, "post", draft.id);
    await upsertPost(client, draft);
  });
  return `Updated ${draft.id}`;
}

export async function publishImageFile(pool: Pool, imagePath: string, options: unknown) {
  const fields = parseInput(galleryFieldsSchema, options, "options");
  return publishGalleryDraft(pool, await readGalleryFile(imagePath, fields));
}

export async function publishGeneratedImage(pool: Pool, model: ModelClient, options: unknown) {
  const {
    id,
    aspectRatio = "1:1",
    ...fields
  } = parseInput(galleryFieldsSchema, options, "options");
  // Checked first, because the generation is billed.
  if (id) await assertIdIsUnused(pool, "gallery", id);

  const request = { prompt: fields.prompt, aspectRatio, count: 1 };
  const [modelImage] = await withInputContext("generation failed", () =>
    model.generateImages(request, new AbortController().signal),
  );
  if (!modelImage) throw new InputError("generation failed: the model returned no image");

  const image = await encodeImage(decodeBase64(modelImage.base64));
  return publishGalleryDraft(pool, {
    ...fields,
    id: id ?? image.id,
    aspectRatio: findClosestAspectRatio(image),
    image,
  });
}

export async function updateImage(pool: Pool, id: string, options: unknown): Promise<string> {
  const { file, ...fields } = parseInput(galleryChangesSchema, options, "options");
  const image = file ? await readImageFile(file) : undefined;
  const changes = { ...fields, image, aspectRatio: image && findClosestAspectRatio(image) };
  await editContent(pool, (client) => updateGalleryItem(client, id, changes));
  return `Updated ${id}`;
}

async function publishGalleryDraft(pool: Pool, draft: GalleryDraft): Promise<string> {
  await editContent(pool, async (client) => {
    await assertIdIsUnused(client, "gallery", draft.id);
    await upsertGalleryItem(client, draft);
  });
  return `Published ${draft.id}`;
}
