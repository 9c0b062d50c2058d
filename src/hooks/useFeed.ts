import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { Post } from "../../contract/schemas";
import type { Feed, FeedItems, FeedName } from "../lib/feeds/feedStorage";
import { createFeedQuery } from "../store/feeds";
import { useApp, useIsOnline } from "./useApp";

const FEED_STALE_TIME_MS = 5 * 60_000;

export interface FeedState<Name extends FeedName> {
  /** The cached items, whatever the `status`. */
  items: FeedItems[Name][];
  /** Null when nothing is cached. */
  fetchedAt: string | null;
  /** "loading" means that there is nothing to show yet; a refresh only sets `isFetching`. */
  status: "loading" | "current" | "offline" | "failed";
  isFetching: boolean;
  refreshFeed: () => Promise<unknown>;
}

/**
 * Returns the cached feed, and keeps it fresh while the screen is focused. A cached feed that
 * lacks `requiredItemId` is fetched again even if it is fresh.
 */
export function useFeed<Name extends FeedName>(
  name: Name,
  requiredItemId?: string,
): FeedState<Name> {
  const isOnline = useIsOnline();
  const lacksRequiredItem = (feed: Feed<Name> | null | undefined) =>
    requiredItemId !== undefined && !feed?.items.some((item) => item.id === requiredItemId);

  const { data, isError, isFetching, isStale, refetch } = useQuery({
    ...createFeedQuery(useApp(), name),
    enabled: useIsFocused(),
    staleTime: (query) => (lacksRequiredItem(query.state.data) ? 0 : FEED_STALE_TIME_MS),
    refetchOnReconnect: "always",
  });

  // `isStale` is false while the query is disabled.
  useEffect(() => {
    if (!isStale) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refetch({ cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [isStale, refetch]);

  function getStatus(): FeedState<Name>["status"] {
    if (isFetching && (!data || lacksRequiredItem(data))) return "loading";
    if (!isOnline) return "offline";
    if (isError) return "failed";
    return data ? "current" : "loading";
  }

  return {
    items: data?.items ?? [],
    fetchedAt: data?.fetchedAt ?? null,
    status: getStatus(),
    isFetching,
    refreshFeed: () => refetch(),
  };
}

/** Returns the cached posts, newest first. It never fetches. */
export function useCachedPosts(): Post[] {
  return useQuery({ ...createFeedQuery(useApp(), "posts"), enabled: false }).data?.items ?? [];
}
