import { queryOptions } from "@tanstack/react-query";

import type { Post } from "../../contract/schemas";
import { throwIfCancelled } from "../lib/errors";
import { createFeedImageCache, type FeedImageCache } from "../lib/feeds/feedImageCache";
import { type FeedImageSource, listFeedImages } from "../lib/feeds/feedImages";
import {
  type Feed,
  FEED_NAMES,
  type FeedItems,
  type FeedName,
  readStoredFeed,
  removeStoredFeed,
  writeStoredFeed,
} from "../lib/feeds/feedStorage";
import type { ApiClient } from "../services/api";
import type { AppRuntime } from "./appRuntime";

const FEED_QUERY_KEY = "feed";
const FEED_IMAGE_QUERY_KEY = "feedImage";

const FEED_REQUESTS: {
  [Name in FeedName]: (api: ApiClient, signal: AbortSignal) => Promise<FeedItems[Name][]>;
} = {
  gallery: (api, signal) => api.fetchGallery(signal),
  posts: (api, signal) => api.fetchPosts(signal),
};

const imageCachesByApp = new WeakMap<AppRuntime, FeedImageCache>();

function getImageCache(app: AppRuntime): FeedImageCache {
  const imageCache = imageCachesByApp.get(app) ?? createFeedImageCache(app.services);
  imageCachesByApp.set(app, imageCache);
  return imageCache;
}

/** The query's data starts as the stored feed, and is null when there is none. */
export function createFeedQuery<Name extends FeedName>(app: AppRuntime, name: Name) {
  return queryOptions({
    queryKey: [FEED_QUERY_KEY, name],
    queryFn: ({ signal }): Promise<Feed<Name> | null> => fetchFeed(app, name, signal),
    initialData: () => readStoredFeed(app.services.keyValueStore, name),
    // The stored feed is shown at once, and is always stale at launch.
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
  });
}

/** The query's data is the URI of the local file, and is null when `source` is null. */
export function createFeedImageQuery(app: AppRuntime, source: FeedImageSource | null) {
  const imageCache = getImageCache(app);
  return queryOptions({
    queryKey: [FEED_IMAGE_QUERY_KEY, source?.fileName],
    queryFn: () => source && imageCache.loadImage(source),
    initialData: () => source && imageCache.findCachedUri(source),
    staleTime: Infinity,
    // The file is the cache. A URI kept in memory could outlive it.
    gcTime: 0,
  });
}

/** Needs no mounted screen and no database. Rejects with an `AppError`. */
export async function fetchLatestPosts(app: AppRuntime): Promise<Post[]> {
  const feed = await app.queryClient.query(createFeedQuery(app, "posts"));
  return feed?.items ?? [];
}

/** Screens fetch only while focused, so the cache stays empty until the user returns to one. */
export async function clearFeedCache(app: AppRuntime): Promise<void> {
  const { queryClient, services } = app;
  await queryClient.cancelQueries({ queryKey: [FEED_QUERY_KEY] });
  for (const name of FEED_NAMES) removeStoredFeed(services.keyValueStore, name);
  // `removeQueries` would not update a mounted screen, and `resetQueries` restores `initialData`.
  queryClient.setQueriesData({ queryKey: [FEED_QUERY_KEY] }, null, { updatedAt: 0 });

  await getImageCache(app).clearImages();
  queryClient.removeQueries({ queryKey: [FEED_IMAGE_QUERY_KEY] });
}

async function fetchFeed<Name extends FeedName>(app: AppRuntime, name: Name, signal: AbortSignal) {
  const { services, stores } = app;
  const items = await FEED_REQUESTS[name](services.api, signal);
  throwIfCancelled(signal);

  const feed: Feed<Name> = { items, fetchedAt: new Date().toISOString() };
  writeStoredFeed(services.keyValueStore, name, feed);
  stores.settings.setState({ lastFeedFetch: feed.fetchedAt });
  if (name === "posts") {
    stores.settings.setState(({ knownPostIds }) => ({
      knownPostIds: [...new Set([...(knownPostIds ?? []), ...items.map((item) => item.id)])],
    }));
  }
  synchronizeImages(app);
  return feed;
}

/** Deletes the images that left the stored feeds, and starts downloading the missing ones. */
function synchronizeImages(app: AppRuntime): void {
  const { api, keyValueStore } = app.services;
  const { prefetched, retained } = listFeedImages(
    api.origin,
    readStoredFeed(keyValueStore, "gallery")?.items ?? [],
    readStoredFeed(keyValueStore, "posts")?.items ?? [],
  );

  const imageCache = getImageCache(app);
  imageCache.deleteImagesExcept(retained);
  void app.queryClient.refetchQueries({ queryKey: [FEED_IMAGE_QUERY_KEY], stale: true });
  void imageCache.prefetchImages(prefetched);
}
