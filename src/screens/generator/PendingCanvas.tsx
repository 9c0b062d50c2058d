import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { ASPECT_RATIO_VALUES, type AspectRatio } from "../../../contract/aspectRatio";
import { AppText } from "../../components/common/AppText";
import { useGenerationProgress } from "../../hooks/useGenerationProgress";
import { formatCount } from "../../lib/format";
import type { Size } from "../../services/imageCodec";
import { applyOpacity, colors, radii } from "../../styles/theme";
import { TileGrid } from "./TileGrid";

const SHIMMER_DURATION_MS = 1800;
const SHIMMER_COLORS = [
  applyOpacity("primary", 0),
  applyOpacity("primary", 0.15),
  applyOpacity("violet", 0.16),
  applyOpacity("violet", 0),
] as const;

interface PendingCanvasProps {
  count: number;
  aspectRatio: AspectRatio;
  startedAtMs: number;
}

export function PendingCanvas({ count, aspectRatio, startedAtMs }: PendingCanvasProps) {
  return (
    <>
      <TileGrid
        tileCount={count}
        aspectRatio={ASPECT_RATIO_VALUES[aspectRatio]}
        renderTiles={(size) =>
          Array.from({ length: count }, (_, index) => <ShimmerTile key={index} {...size} />)
        }
      />
      <ElapsedTime count={count} startedAtMs={startedAtMs} />
    </>
  );
}

function ElapsedTime({ count, startedAtMs }: Omit<PendingCanvasProps, "aspectRatio">) {
  const { elapsedSeconds } = useGenerationProgress(startedAtMs);
  return (
    <AppText variant="caption" color="textCaption" isCentered isTabular>
      Creating {formatCount(count, "image")} · {elapsedSeconds} s
    </AppText>
  );
}

function ShimmerTile({ width, height }: Size) {
  const position = useSharedValue(-0.3);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));

  useEffect(() => {
    position.set(withRepeat(withTiming(0.3, { duration: SHIMMER_DURATION_MS }), -1, true));
  }, [position]);

  return (
    <View style={[styles.tile, { width, height }]}>
      <Animated.View style={[styles.shimmer, shimmerStyle]}>
        <LinearGradient
          colors={SHIMMER_COLORS}
          locations={[0.33, 0.47, 0.54, 0.68]}
          start={{ x: 0, y: 0.15 }}
          end={{ x: 1, y: 0.85 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: "hidden" },
  shimmer: { position: "absolute", top: 0, bottom: 0, left: "-50%", width: "200%" },
});
