import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { AspectRatio } from "../../../../contract/aspectRatio";
import { Skeleton } from "../../../components/feedback/Skeleton";
import { Chip } from "../../../components/forms/Chip";
import { useFeed } from "../../../hooks/useFeed";
import { listCategories } from "../../../lib/feeds/galleryItems";
import { radii, sizes, spacing } from "../../../styles/theme";
import { FeedList } from "../FeedList";
import { FeedNotice } from "../FeedNotice";
import { FeedPlaceholder } from "../FeedPlaceholder";
import { GalleryTile, GalleryTileSkeleton, TILE_PADDING } from "./GalleryTile";

const SKELETON_CHIP_WIDTHS = [46, 100, 84, 86, 80];
const SKELETON_COLUMNS: AspectRatio[][] = [
  ["4:3", "3:4", "9:16"],
  ["1:1", "3:4", "9:16"],
];

export function GallerySection() {
  const feed = useFeed("gallery");
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);

  if (feed.items.length === 0) {
    return (
      <FeedPlaceholder
        feed={feed}
        skeleton={<GallerySkeleton />}
        emptyContent={{
          icon: "images-outline",
          color: "violet",
          title: "No inspiration yet",
          message: "New images and their prompts will appear here when they are published.",
        }}
      />
    );
  }

  const categories = listCategories(feed.items);
  // A refresh can remove the selected category.
  const category = categories.find((name) => name === selectedCategory) ?? null;

  return (
    <>
      <FeedNotice feed={feed} style={styles.notice} />
      <View role="radiogroup" aria-label="Category">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {[null, ...categories].map((name) => (
            <Chip
              key={name ?? ""}
              label={name ?? "All"}
              isSelected={name === category}
              onPress={() => setSelectedCategory(name)}
            />
          ))}
        </ScrollView>
      </View>
      <FeedList
        // Each category starts at the top, with its own column layout.
        key={category}
        masonry
        numColumns={2}
        data={category ? feed.items.filter((item) => item.category === category) : feed.items}
        renderItem={({ item }) => <GalleryTile item={item} />}
        refreshFeed={feed.refreshFeed}
        contentContainerStyle={styles.grid}
      />
    </>
  );
}

function GallerySkeleton() {
  return (
    <>
      <View style={styles.chips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} style={[styles.chipSkeleton, { width }]} />
        ))}
      </View>
      <View style={[styles.grid, styles.columns]}>
        {SKELETON_COLUMNS.map((ratios, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {ratios.map((ratio) => (
              <GalleryTileSkeleton key={ratio} aspectRatio={ratio} />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.large },
  chips: {
    flexDirection: "row",
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.large,
  },
  chipSkeleton: { height: sizes.chip, borderRadius: radii.pill },
  grid: { paddingHorizontal: spacing.screen - TILE_PADDING },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
});
