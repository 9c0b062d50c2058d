import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { type ColorName, colors, durationsMs, radii } from "../../styles/theme";

interface ProgressFillProps {
  /** From 0 to 100. */
  percent: number;
  color: ColorName;
}

/** Fills its parent from the left. The parent clips it. */
export function ProgressFill({ percent, color }: ProgressFillProps) {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationsMs.normal }),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <ProgressFill percent={percent} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.controlSelected,
    overflow: "hidden",
  },
  fill: { height: "100%" },
});
