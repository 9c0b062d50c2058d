import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";

import { ASPECT_RATIO_VALUES, type AspectRatio } from "../../../contract/aspectRatio";
import { AppText } from "../../components/common/AppText";
import { Icon, IconTile } from "../../components/common/Icon";
import { useApp } from "../../hooks/useApp";
import type { Size } from "../../services/imageCodec";
import { applyOpacity, colors, durationsMs, radii, spacing } from "../../styles/theme";
import { TileGrid } from "./TileGrid";

const RATIO_NAMES: Record<AspectRatio, string> = {
  "1:1": "Square",
  "3:4": "Portrait",
  "4:3": "Landscape",
  "9:16": "Story",
  "16:9": "Widescreen",
};

const HATCH_EDGE = 720;
const HATCH_SPACING = 18;
const HATCH_PATH = Array.from({ length: (2 * HATCH_EDGE) / HATCH_SPACING }, (_, index) => {
  const offset = index * HATCH_SPACING;
  return `M${offset} 0L0 ${offset}`;
}).join("");

/** A smaller frame has no room for the title. */
const MIN_EDGE_FOR_TITLE = 150;

export function EmptyCanvas() {
  const aspectRatio = useStore(useApp().stores.generatorDraft, (draft) => draft.aspectRatio);

  return (
    <TileGrid
      tileCount={1}
      aspectRatio={ASPECT_RATIO_VALUES[aspectRatio]}
      renderTiles={(size) => size.width > 0 && <CanvasFrame {...size} aspectRatio={aspectRatio} />}
    />
  );
}

function CanvasFrame({ width, height, aspectRatio }: Size & { aspectRatio: AspectRatio }) {
  const sizeStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durationsMs.normal }),
    height: withTiming(height, { duration: durationsMs.normal }),
  }));

  return (
    <Animated.View style={[styles.frame, sizeStyle]}>
      <Svg width={HATCH_EDGE} height={HATCH_EDGE} style={styles.hatch}>
        <Path d={HATCH_PATH} stroke={applyOpacity("white", 0.045)} strokeWidth={1.2} />
      </Svg>
      {Math.min(width, height) < MIN_EDGE_FOR_TITLE ? (
        <Icon name="sparkles" color="primary" />
      ) : (
        <>
          <IconTile name="sparkles" color="primary" size={52} />
          <AppText variant="label" isCentered style={styles.title}>
            Your image appears here
          </AppText>
        </>
      )}
      <AppText variant="caption" color="textCaption" isCentered>
        {RATIO_NAMES[aspectRatio]} · {aspectRatio}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  hatch: { position: "absolute" },
  title: { marginTop: spacing.medium, paddingHorizontal: spacing.small },
});
