import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ErrorBanner } from "../../components/feedback/Banner";
import { Skeleton } from "../../components/feedback/Skeleton";
import { getErrorCode } from "../../lib/errors";
import { spacing } from "../../styles/theme";
import type { Selection } from "./useSelection";

const SKELETON_COUNT = 9;
/** Lets the last row scroll clear of the floating toolbar. */
const BOTTOM_PADDING = 84;

export interface SegmentListProps {
  query: string;
  selection: Selection;
}

interface RecordListProps<Item> extends FlashListProps<Item> {
  pages: UseInfiniteQueryResult;
  skeletonStyle: StyleProp<ViewStyle>;
}

/** A paged list with its loading and error states. */
export function RecordList<Item extends { id: string }>({
  pages,
  skeletonStyle,
  ...listProps
}: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  if (pages.isError) {
    return (
      <ErrorBanner
        errorCode={getErrorCode(pages.error)}
        onRetry={() => pages.refetch()}
        style={styles.error}
      />
    );
  }
  if (pages.isPending) {
    return (
      <View style={styles.skeletons}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} style={skeletonStyle} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      keyExtractor={(item) => item.id}
      onEndReached={() => pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1.5}
      // New records are inserted at the top, where they must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  error: { margin: spacing.screen },
  skeletons: { flexDirection: "row", flexWrap: "wrap", gap: 5, padding: spacing.screen },
  content: { paddingHorizontal: spacing.screen, paddingBottom: BOTTOM_PADDING },
});
