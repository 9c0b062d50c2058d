import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "../../styles/theme";

interface FeedListProps<Item> extends FlashListProps<Item> {
  refreshFeed: () => Promise<unknown>;
}

/** A list with pull to refresh, which scrolls to the top when its tab is pressed again. */
export function FeedList<Item extends { id: string }>({
  refreshFeed,
  ...listProps
}: FeedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  // Separate from the query's state, so that an automatic refresh shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshFeed();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      keyExtractor={(item) => item.id}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.textCaption}
          colors={[colors.primary]}
          progressBackgroundColor={colors.controlSelected}
        />
      }
      // Otherwise the items that a refresh adds would be above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
