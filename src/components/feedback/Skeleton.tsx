import { useEffect } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { colors, radii } from "../../styles/theme";

const PULSE_DURATION_MS = 900;

/** A pulsing block. `style` gives it the shape of the content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.thumbnail, backgroundColor: colors.control },
});
