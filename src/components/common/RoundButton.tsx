import { BlurView } from "expo-blur";
import type { RefObject } from "react";
import { StyleSheet, type View } from "react-native";

import { applyOpacity, colors, radii, sizes } from "../../styles/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** "blurred" is for use over an image. "plain" is for use inside a row. */
  variant?: "filled" | "blurred" | "plain";
  /** The `BlurTargetView` rendered before this button. Without one, Android only tints. */
  blurTarget?: RefObject<View | null>;
}

export function RoundButton({
  label,
  icon,
  onPress,
  variant = "filled",
  blurTarget,
}: RoundButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      hitSlop={(sizes.touchTarget - sizes.headerButton) / 2}
      style={[styles.button, variant !== "plain" && styles[variant]]}
    >
      {variant === "blurred" && (
        <BlurView
          tint="dark"
          intensity={40}
          blurMethod={blurTarget ? "dimezisBlurViewSdk31Plus" : "none"}
          blurTarget={blurTarget}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Icon name={icon} color={variant === "plain" ? "textCaption" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  filled: { backgroundColor: applyOpacity("white", 0.05) },
  blurred: {
    backgroundColor: applyOpacity("background", 0.5),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
});
