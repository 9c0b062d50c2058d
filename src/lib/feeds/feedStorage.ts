import { z } from "zod";

import {
  type GalleryItem,
  galleryItemSchema,
  type Post,
  postSchema,
} from "../../../contract/schemas";
import type { KeyValueStore } from "../../services/storage";

export interface FeedItems {
  gallery: GalleryItem;
  posts: Post;
}

export type FeedName = keyof FeedItems;

export const FEED_NAMES: FeedName[] = ["gallery", "posts"];

export interface Feed<Name extends FeedName> {
  items: FeedItems[Name][];
  fetchedAt: string;
}

const ITEM_SCHEMAS: { [Name in FeedName]: z.ZodType<FeedItems[Name]> } = {
  gallery: galleryItemSchema,
  posts: postSchema,
};

function getStorageKey(name: FeedName): string {
  return `feed.${name}`;
}

/** Returns null when the entry is absent, corrupt, or in the format of another app version. */
export function readStoredFeed<Name extends FeedName>(
  keyValueStore: KeyValueStore,
  name: Name,
): Feed<Name> | null {
  const json = keyValueStore.getItem(getStorageKey(name));
  if (json === null) return null;

  const itemSchema: z.ZodType<FeedItems[Name]> = ITEM_SCHEMAS[name];
  const feedSchema = z.object({ items: z.array(itemSchema), fetchedAt: z.iso.datetime() });
  try {
    return feedSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeStoredFeed<Name extends FeedName>(
  keyValueStore: KeyValueStore,
  name: Name,
  feed: Feed<Name>,
): void {
  keyValueStore.setItem(getStorageKey(name), JSON.stringify(feed));
}

export function removeStoredFeed(keyValueStore: KeyValueStore, name: FeedName): void {
  keyValueStore.removeItem(getStorageKey(name));
}
