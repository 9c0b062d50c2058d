import dayjs, { extend } from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "../../components/feedback/Banner";
import type { FeedState } from "../../hooks/useFeed";
import type { FeedName } from "../../lib/feeds/feedStorage";

extend(relativeTime);

interface FeedNoticeProps {
  feed: FeedState<FeedName>;
  style: StyleProp<ViewStyle>;
}

/** Says that the cached copy is showing, and how old it is. */
export function FeedNotice({ feed, style }: FeedNoticeProps) {
  const { status, fetchedAt, isFetching, refreshFeed } = feed;
  if (status !== "offline" && status !== "failed") return null;

  const failureReason = isFetching ? "Trying again…" : "Can't connect.";
  const reason = status === "offline" ? "You're offline." : failureReason;
  const retryAction = { label: "Retry", icon: "refresh", onPress: refreshFeed } as const;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={`${reason} Last updated ${dayjs(fetchedAt).fromNow()}.`}
      action={status === "failed" ? retryAction : undefined}
      style={style}
    />
  );
}
