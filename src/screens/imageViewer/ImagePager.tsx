import { useRef } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { AppImage } from "../../components/images/AppImage";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import type { Size } from "../../services/imageCodec";
import { spacing } from "../../styles/theme";

interface ImagePagerProps {
  ids: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipe to change the image; pinch or double tap to zoom. */
export function ImagePager({ ids, index, onIndexChange }: ImagePagerProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, handleLayout] = useLayoutSize();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = index + (nativeEvent.actionName === "increment" ? 1 : -1);
    if (nextIndex < 0 || nextIndex >= ids.length) return;
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Image"
      aria-valuetext={`${index + 1} of ${ids.length}`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      style={styles.pager}
    >
      {ids.length > 0 && bounds.width > 0 && (
        <Gallery
          // The gallery reads `initialIndex` once, so it is mounted again when an image is deleted.
          key={ids.length}
          ref={galleryRef}
          data={ids}
          initialIndex={index}
          keyExtractor={(id) => id}
          renderItem={(id) => <ImagePage id={id} bounds={bounds} />}
          onIndexChange={onIndexChange}
          windowSize={3}
          gap={spacing.screen}
          tapOnEdgeToItem={false}
        />
      )}
    </View>
  );
}

function ImagePage({ id, bounds }: { id: string; bounds: Size }) {
  const image = useRecordsByIds("images", [id]).data?.[0];
  if (!image) return null;
  return (
    <AppImage
      source={image.fileUri}
      allowDownscaling={false}
      style={fitContainer(image.width / image.height, bounds)}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
});
