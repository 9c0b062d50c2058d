import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { durationsMs } from "../../styles/theme";
import { playTapHaptic } from "../feedback/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY_DELTA = 0.25;
const PRESSED_SCALE_DELTA = 0.025;

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** Read by screen readers in place of the children. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it dims, scales and plays a haptic when pressed. */
export function Touchable({ label, onPress, role = "button", style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_DELTA,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_DELTA }],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.fast }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
