import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Post } from "../../../../contract/schemas";
import { AppText } from "../../../components/common/AppText";
import { Badge } from "../../../components/common/Badge";
import { ImageScrim } from "../../../components/images/ImageScrim";
import { useFeed } from "../../../hooks/useFeed";
import { estimateReadingMinutes, parsePostBody } from "../../../lib/feeds/postBody";
import { formatDay } from "../../../lib/format";
import { spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";
import { HeroScreen } from "../HeroScreen";
import { MissingItemScreen } from "../MissingItemScreen";
import { PostBlocks } from "./PostBlocks";
import { getTagColor } from "./tagColor";

const COVER_HEIGHT_FRACTION = 0.39;

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const feed = useFeed("posts", id);
  const post = feed.items.find((candidate) => candidate.id === id);

  if (post) return <PostReader key={id} post={post} />;
  return (
    <MissingItemScreen
      feed={feed}
      emptyContent={{
        icon: "newspaper-outline",
        color: "rose",
        title: "This post is no longer here",
        message: "It has been removed from Tech Club.",
        action: {
          label: "See all posts",
          icon: "compass-outline",
          onPress: () => router.dismissTo("/explore?section=posts"),
        },
      }}
    />
  );
}

function PostReader({ post }: { post: Post }) {
  const blocks = useMemo(() => parsePostBody(post.bodyHtml), [post.bodyHtml]);
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_FRACTION);

  const cover = (
    <>
      <FeedImage url={post.coverUrl} variant="full" style={StyleSheet.absoluteFill} />
      <View style={styles.scrim}>
        <ImageScrim endOpacity={1} />
      </View>
    </>
  );

  return (
    <HeroScreen hero={cover} heroHeight={coverHeight} title={post.title}>
      <View style={styles.article}>
        <View style={styles.details}>
          <Badge label={post.tag} color={getTagColor(post.tag)} />
          <AppText variant="caption" color="textBody">
            {`${formatDay(post.publishedAt)} · ${estimateReadingMinutes(post.bodyHtml)} min read`}
          </AppText>
        </View>
        <AppText variant="title" role="heading">
          {post.title}
        </AppText>
        <PostBlocks blocks={blocks} />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, bottom: 0, height: "60%" },
  article: {
    gap: spacing.large,
    marginTop: -spacing.large,
    paddingHorizontal: 20,
    paddingBottom: spacing.screen,
  },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.small },
});
