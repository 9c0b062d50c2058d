import { useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "../../components/common/Icon";
import { colors, radii, shadows, sizes } from "../../styles/theme";

export const INITIAL_DIVIDER_PERCENT = 50;
/** These keep the handle inside the frame, and away from the system's edge gestures. */
const MIN_PERCENT = 5;
const MAX_PERCENT = 95;
const STEP_PERCENT = 15;

interface ComparisonDividerProps {
  /** The share of the frame that is left of the divider. */
  percent: SharedValue<number>;
  frameWidth: number;
}

export function ComparisonDivider({ percent, frameWidth }: ComparisonDividerProps) {
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_DIVIDER_PERCENT);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100 - 0.5) * frameWidth }],
  }));

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX }) => {
      percent.set(clamp(percent.get() + (100 * changeX) / frameWidth, MIN_PERCENT, MAX_PERCENT));
    })
    .onEnd(() => scheduleOnRN(setAnnouncedPercent, Math.round(percent.get())));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const stepPercent = nativeEvent.actionName === "increment" ? STEP_PERCENT : -STEP_PERCENT;
    const nextPercent = clamp(announcedPercent + stepPercent, MIN_PERCENT, MAX_PERCENT);
    percent.set(nextPercent);
    setAnnouncedPercent(nextPercent);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        // iOS derives no trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Share of the original shown"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.divider, positionStyle]}
      >
        <View style={styles.line} />
        <View style={styles.handle}>
          <Icon name="code" color="onPrimary" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  divider: {
    position: "absolute",
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: "100%",
  },
  line: { position: "absolute", width: 2, height: "100%", backgroundColor: colors.primary },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.headerButton,
    height: sizes.headerButton,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
