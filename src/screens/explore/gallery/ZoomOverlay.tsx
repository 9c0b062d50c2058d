import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { ASPECT_RATIO_VALUES } from "../../../../contract/aspectRatio";
import type { GalleryItem } from "../../../../contract/schemas";
import { RoundButton } from "../../../components/common/RoundButton";
import { ScreenHeader } from "../../../components/navigation/ScreenHeader";
import { useBackHandler } from "../../../hooks/useBackHandler";
import { colors, durationsMs } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";

const MAX_ZOOM_SCALE = 5;

/** Shows the whole image over the screen. Pinch or double tap to zoom. */
export function ZoomOverlay({ item, onClose }: { item: GalleryItem; onClose: () => void }) {
  const imageSize = fitContainer(ASPECT_RATIO_VALUES[item.aspectRatio], useWindowDimensions());
  const { top } = useSafeAreaInsets();
  useBackHandler(true, onClose);

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fast)}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <FeedImage url={item.imageUrl} variant="full" isZoomable style={imageSize} />
      </ResumableZoom>
      <View style={[styles.header, { top }]}>
        <ScreenHeader
          leading={<RoundButton label="Close" icon="close" variant="blurred" onPress={onClose} />}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: colors.viewerBackground,
  },
  header: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
