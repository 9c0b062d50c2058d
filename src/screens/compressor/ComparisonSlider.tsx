import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { fitContainer, ResumableZoom, useTransformationState } from "react-native-zoom-toolkit";

import { AppImage } from "../../components/images/AppImage";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, radii } from "../../styles/theme";
import { ComparisonDivider, INITIAL_DIVIDER_PERCENT } from "./ComparisonDivider";

const MAX_ZOOM_SCALE = 5;

interface ComparisonSliderProps {
  beforeUri: string;
  afterUri: string;
}

/** Shows `beforeUri` left of a divider and `afterUri` right of it. Both zoom as one image. */
export function ComparisonSlider({ beforeUri, afterUri }: ComparisonSliderProps) {
  const [frameSize, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const imageSize = aspectRatio ? fitContainer(aspectRatio, frameSize) : frameSize;
  // The frame fits a portrait image. A landscape one gets a square, which leaves room to zoom.
  const maxHeight = aspectRatio ? frameSize.width / Math.min(aspectRatio, 1) : undefined;

  const dividerPercent = useSharedValue(INITIAL_DIVIDER_PERCENT);
  const {
    onUpdate,
    state: { translateX, scale },
  } = useTransformationState("common");

  // The divider is fixed to the frame, so its position in the image depends on the zoom.
  const hiddenWidth = useDerivedValue(() => {
    const offsetFromFrameCenter = (dividerPercent.get() / 100 - 0.5) * frameSize.width;
    const offsetFromImageCenter = (offsetFromFrameCenter - translateX.get()) / scale.get();
    return clamp(imageSize.width / 2 - offsetFromImageCenter, 0, imageSize.width);
  });
  // Two opposite translations clip the original without a layout pass on each frame.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -hiddenWidth.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: hiddenWidth.get() }] }));

  const imageProps = {
    contentFit: "contain",
    allowDownscaling: false,
    style: styles.layer,
  } as const;
  return (
    <View onLayout={handleLayout} style={[styles.frame, { maxHeight }]}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures onUpdate={onUpdate}>
        <View style={imageSize}>
          <AppImage
            {...imageProps}
            source={afterUri}
            label="Compressed picture"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
          <Animated.View style={[styles.layer, clipStyle]}>
            <Animated.View style={[styles.layer, contentStyle]}>
              <AppImage {...imageProps} source={beforeUri} label="Original picture" />
            </Animated.View>
          </Animated.View>
        </View>
      </ResumableZoom>
      <ComparisonDivider percent={dividerPercent} frameWidth={frameSize.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.card, backgroundColor: colors.surface, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, overflow: "hidden" },
});
