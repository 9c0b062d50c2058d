import { router, Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ASPECT_RATIO_VALUES } from "../../../../contract/aspectRatio";
import type { GalleryItem } from "../../../../contract/schemas";
import { AppText } from "../../../components/common/AppText";
import { Badge } from "../../../components/common/Badge";
import { BottomBar } from "../../../components/common/BottomBar";
import { Button } from "../../../components/common/Button";
import { Touchable } from "../../../components/common/Touchable";
import { copyPrompt } from "../../../components/feedback/copyPrompt";
import { useFeed } from "../../../hooks/useFeed";
import { useOpenGenerator } from "../../../hooks/useOpenTool";
import { listRelatedItems } from "../../../lib/feeds/galleryItems";
import { radii, spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";
import { HeroScreen } from "../HeroScreen";
import { MissingItemScreen } from "../MissingItemScreen";
import { RelatedItems } from "./RelatedItems";
import { ZoomOverlay } from "./ZoomOverlay";

/** The image is cropped to this range, so that it clears the header and the prompt stays visible. */
const MIN_HERO_HEIGHT_FRACTION = 0.4;
const MAX_HERO_HEIGHT_FRACTION = 0.58;

export function GalleryDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const feed = useFeed("gallery", id);
  const item = feed.items.find((candidate) => candidate.id === id);

  if (item) {
    return <GalleryDetail key={id} item={item} relatedItems={listRelatedItems(feed.items, item)} />;
  }
  return (
    <MissingItemScreen
      feed={feed}
      emptyContent={{
        icon: "images-outline",
        color: "violet",
        title: "This image is no longer here",
        message: "It has been removed from the Gallery.",
        action: {
          label: "Browse the Gallery",
          icon: "compass-outline",
          onPress: () => router.dismissTo("/explore?section=gallery"),
        },
      }}
    />
  );
}

function GalleryDetail({ item, relatedItems }: { item: GalleryItem; relatedItems: GalleryItem[] }) {
  const { prompt, aspectRatio, category } = item;
  const { width, height } = useWindowDimensions();
  const openGenerator = useOpenGenerator();
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const openZoom = () => setIsZoomOpen(true);
  const heroHeight = Math.min(
    Math.max(width / ASPECT_RATIO_VALUES[aspectRatio], height * MIN_HERO_HEIGHT_FRACTION),
    height * MAX_HERO_HEIGHT_FRACTION,
  );

  const hero = (
    <Touchable label="View the whole image" onPress={openZoom} style={styles.fill}>
      <FeedImage url={item.imageUrl} variant="full" style={styles.image} />
    </Touchable>
  );
  const footer = (
    <BottomBar>
      <Button
        label="Copy prompt"
        icon="copy-outline"
        variant="secondary"
        layout="iconOnly"
        onPress={() => void copyPrompt(prompt)}
      />
      <Button
        label="Try this prompt"
        icon="sparkles"
        onPress={() => openGenerator({ prompt, aspectRatio })}
        style={styles.fill}
      />
    </BottomBar>
  );

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isZoomOpen }} />
      <View aria-hidden={isZoomOpen} style={styles.fill}>
        <HeroScreen
          hero={hero}
          heroHeight={heroHeight}
          title={category}
          headerAction={{ label: "Zoom", icon: "expand-outline", onPress: openZoom }}
          footer={footer}
        >
          <View style={styles.badges}>
            <Badge label={category} color="primary" />
            <Badge label={aspectRatio} />
          </View>
          <AppText variant="article" selectable style={styles.prompt}>
            {prompt}
          </AppText>
          <RelatedItems items={relatedItems} />
        </HeroScreen>
      </View>
      {isZoomOpen && <ZoomOverlay item={item} onClose={() => setIsZoomOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { flex: 1, borderBottomLeftRadius: radii.hero, borderBottomRightRadius: radii.hero },
  badges: {
    flexDirection: "row",
    gap: spacing.small,
    padding: spacing.screen,
    paddingBottom: spacing.medium,
  },
  prompt: { paddingHorizontal: spacing.screen },
});
