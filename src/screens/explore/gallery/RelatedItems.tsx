import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";

import type { GalleryItem } from "../../../../contract/schemas";
import { SectionLabel } from "../../../components/common/SectionLabel";
import { Touchable } from "../../../components/common/Touchable";
import { radii, spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";

/** Opens each item in the current screen, so that Back always returns to the gallery. */
export function RelatedItems({ items }: { items: GalleryItem[] }) {
  if (items.length === 0) return null;

  return (
    <>
      <SectionLabel label="More like this" style={styles.label} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {items.map(({ id, prompt, imageUrl }) => (
          <Touchable key={id} label={prompt} onPress={() => router.setParams({ id })}>
            <FeedImage url={imageUrl} variant="thumbnail" style={styles.image} />
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.screen,
    marginBottom: spacing.small,
  },
  row: { gap: spacing.small, paddingHorizontal: spacing.screen },
  image: { width: 76, height: 76, borderRadius: radii.thumbnail },
});
