import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { ASPECT_RATIO_VALUES, type AspectRatio } from "../../../../contract/aspectRatio";
import type { GalleryItem } from "../../../../contract/schemas";
import { AppText } from "../../../components/common/AppText";
import { Touchable } from "../../../components/common/Touchable";
import { Skeleton } from "../../../components/feedback/Skeleton";
import { radii, spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";

/** Half of the gap between columns. */
export const TILE_PADDING = spacing.medium / 2;

export function GalleryTile({ item }: { item: GalleryItem }) {
  return (
    <Touchable
      label={item.prompt}
      onPress={() => router.navigate({ pathname: "/gallery/[id]", params: { id: item.id } })}
      style={styles.tile}
    >
      <FeedImage
        url={item.imageUrl}
        variant="thumbnail"
        style={[styles.image, { aspectRatio: ASPECT_RATIO_VALUES[item.aspectRatio] }]}
      />
      <AppText variant="caption" color="textBody" numberOfLines={1} style={styles.caption}>
        {item.prompt}
      </AppText>
    </Touchable>
  );
}

export function GalleryTileSkeleton({ aspectRatio }: { aspectRatio: AspectRatio }) {
  return (
    <View style={styles.tile}>
      <Skeleton style={[styles.image, { aspectRatio: ASPECT_RATIO_VALUES[aspectRatio] }]} />
      <Skeleton style={styles.captionSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.large },
  image: { borderRadius: radii.row },
  caption: { paddingHorizontal: 2 },
  captionSkeleton: { width: "75%", height: 12, marginVertical: 3 },
});
