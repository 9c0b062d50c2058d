import { StyleSheet } from "react-native";

import { useFeed } from "../../../hooks/useFeed";
import { spacing } from "../../../styles/theme";
import { FeedList } from "../FeedList";
import { FeedNotice } from "../FeedNotice";
import { FeedPlaceholder } from "../FeedPlaceholder";
import { FeaturedPostCard, PostListSkeleton, PostRow } from "./PostCards";

export function PostsSection() {
  const feed = useFeed("posts");

  if (feed.items.length === 0) {
    return (
      <FeedPlaceholder
        feed={feed}
        skeleton={<PostListSkeleton />}
        emptyContent={{
          icon: "newspaper-outline",
          color: "rose",
          title: "No posts yet",
          message: "Guides, ideas and updates will appear here when they are published.",
        }}
      />
    );
  }

  return (
    <FeedList
      data={feed.items}
      getItemType={(_post, index) => (index === 0 ? "featured" : "row")}
      renderItem={({ item, index }) =>
        index === 0 ? <FeaturedPostCard post={item} /> : <PostRow post={item} />
      }
      ListHeaderComponent={<FeedNotice feed={feed} style={styles.notice} />}
      refreshFeed={feed.refreshFeed}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingVertical: spacing.large },
  notice: { marginBottom: spacing.large },
});
