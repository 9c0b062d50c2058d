import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/common/Button";
import type { Action } from "../../components/common/FloatingToolbar";
import { type IconName, IconTile } from "../../components/common/Icon";
import { EmptyState } from "../../components/feedback/EmptyState";
import type { FeedState } from "../../hooks/useFeed";
import type { FeedName } from "../../lib/feeds/feedStorage";
import type { ColorName } from "../../styles/theme";

interface EmptyContent {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** Defaults to refreshing the feed. */
  action?: Action;
}

export interface FeedPlaceholderProps {
  feed: FeedState<FeedName>;
  skeleton: ReactNode;
  /** Shown when the feed is current and still has nothing to show. */
  emptyContent: EmptyContent;
}

const CONNECTION_MESSAGES = {
  offline: "The PDF tools and your Library work without a connection.",
  failed: "Sparkfold can't be reached right now. The PDF tools and your Library still work.",
};

/** Stands in for feed content that is loading, unreachable or absent. */
export function FeedPlaceholder({ feed, skeleton, emptyContent }: FeedPlaceholderProps) {
  const { status, isFetching, refreshFeed } = feed;
  if (status === "loading" || isFetching) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }

  const { icon, color, title, message, action }: EmptyContent =
    status === "current"
      ? emptyContent
      : {
          icon: "cloud-offline-outline",
          title: "Connect to load inspiration",
          message: CONNECTION_MESSAGES[status],
        };

  return (
    <EmptyState
      image={<IconTile name={icon} color={color} size={76} />}
      title={title}
      message={message}
    >
      <Button
        variant="secondary"
        label={status === "current" ? "Refresh" : "Try again"}
        icon="refresh"
        onPress={refreshFeed}
        {...action}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: "hidden" },
});
