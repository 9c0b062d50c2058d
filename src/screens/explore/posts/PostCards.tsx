import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import type { Post } from "../../../../contract/schemas";
import { AppText } from "../../../components/common/AppText";
import { Touchable } from "../../../components/common/Touchable";
import { Skeleton } from "../../../components/feedback/Skeleton";
import { ImageScrim } from "../../../components/images/ImageScrim";
import { formatDay } from "../../../lib/format";
import { applyOpacity, colors, radii, spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";
import { getTagColor } from "./tagColor";

/** Keeps the tag at 4.5:1 contrast over a white cover, at any text size. */
const FEATURED_TEXT_BACKGROUND_OPACITY = 0.85;
const SKELETON_TITLE_WIDTHS = ["92%", "70%", "84%", "76%"] as const;

function getLinkProps({ id, title, tag, publishedAt }: Post) {
  return {
    label: `${title}, ${tag}, ${formatDay(publishedAt)}`,
    onPress: () => router.navigate({ pathname: "/posts/[id]", params: { id } }),
  };
}

export function FeaturedPostCard({ post }: { post: Post }) {
  return (
    <Touchable {...getLinkProps(post)} style={styles.featuredCard}>
      <FeedImage url={post.coverUrl} variant="full" style={StyleSheet.absoluteFill} />
      <View style={styles.featuredScrim}>
        <ImageScrim endOpacity={FEATURED_TEXT_BACKGROUND_OPACITY} />
      </View>
      <View style={styles.featuredText}>
        <PostDetails post={post} />
        <AppText variant="heading" numberOfLines={2}>
          {post.title}
        </AppText>
      </View>
    </Touchable>
  );
}

export function PostRow({ post }: { post: Post }) {
  return (
    <Touchable {...getLinkProps(post)} style={styles.row}>
      <View style={styles.rowText}>
        <PostDetails post={post} />
        <AppText variant="label" numberOfLines={3}>
          {post.title}
        </AppText>
      </View>
      <FeedImage url={post.coverUrl} variant="thumbnail" style={styles.rowCover} />
    </Touchable>
  );
}

export function PostListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton style={styles.featuredCard} />
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.rowText}>
            <Skeleton style={styles.detailsSkeleton} />
            <Skeleton style={[styles.titleSkeleton, { width }]} />
          </View>
          <Skeleton style={styles.rowCover} />
        </View>
      ))}
    </View>
  );
}

function PostDetails({ post }: { post: Post }) {
  return (
    <AppText variant="caption" color="textBody" numberOfLines={1}>
      <AppText variant="caption" color={getTagColor(post.tag)}>
        {post.tag}
      </AppText>
      {` · ${formatDay(post.publishedAt)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  featuredCard: {
    justifyContent: "flex-end",
    aspectRatio: 3 / 2,
    marginBottom: 4,
    borderRadius: radii.hero,
    overflow: "hidden",
  },
  featuredScrim: { height: 112 },
  featuredText: {
    gap: 4,
    padding: spacing.screen,
    paddingTop: 0,
    backgroundColor: applyOpacity("background", FEATURED_TEXT_BACKGROUND_OPACITY),
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.screen,
    paddingVertical: spacing.large,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  rowText: { flex: 1, gap: 4 },
  rowCover: { width: 84, height: 68, borderRadius: radii.thumbnail },
  skeleton: { paddingHorizontal: spacing.screen, paddingTop: spacing.large },
  detailsSkeleton: { width: "38%", height: 12, marginBottom: 6 },
  titleSkeleton: { height: 16 },
});
