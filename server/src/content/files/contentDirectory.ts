import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { InputError } from "../../inputError";
import { type GalleryDraft, readGalleryIndex } from "./galleryFiles";
import { type PostDraft, readPostFile } from "./postFiles";

/** Excludes hidden files, such as the "._post.md" metadata that macOS writes. */
const POST_FILE_NAME_PATTERN = /^[^.].*\.(md|markdown)$/i;

export type ContentDrafts = { galleryItems: GalleryDraft[]; posts: PostDraft[] };

/** Reads `gallery/index.json` and the Markdown files in `posts/`. One of the two may be absent. */
export async function readContentDirectory(directory: string): Promise<ContentDrafts> {
  const indexPath = path.join(directory, "gallery", "index.json");
  const postDirectory = path.join(directory, "posts");
  const [galleryItems, posts] = await Promise.all([
    existsSync(indexPath) ? readGalleryIndex(indexPath) : [],
    existsSync(postDirectory) ? readPostDirectory(postDirectory) : [],
  ]);

  if (galleryItems.length + posts.length === 0) {
    throw new InputError(`${directory}: has no entries in gallery/index.json and no posts/*.md`);
  }
  assertUniqueIds(galleryItems, indexPath);
  assertUniqueIds(posts, postDirectory);
  return { galleryItems, posts };
}

async function readPostDirectory(directory: string): Promise<PostDraft[]> {
  const fileNames = (await readdir(directory)).filter((name) => POST_FILE_NAME_PATTERN.test(name));
  const posts: PostDraft[] = [];
  for (const fileName of fileNames.sort()) {
    posts.push(await readPostFile(path.join(directory, fileName)));
  }
  return posts;
}

function assertUniqueIds(drafts: { id: string }[], source: string): void {
  const ids = drafts.map((draft) => draft.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new InputError(`${source}: id "${duplicateId}" is used more than once`);
}
