import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { applyOpacity, type ColorName, colors, radii, sizes, spacing } from "../../styles/theme";
import { ProgressFill } from "../feedback/ProgressBar";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: "onPrimary" },
  secondary: { backgroundColor: applyOpacity("white", 0.06), color: "text" },
  danger: { backgroundColor: colors.danger, color: "onPrimary" },
  disabled: { backgroundColor: colors.control, color: "textInactive" },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: "primary" | "secondary" | "danger";
  /** "stacked" puts a small label below the icon. "iconOnly" shows no label. */
  layout?: "regular" | "compact" | "stacked" | "iconOnly";
  isDisabled?: boolean;
  /** Fills a primary button from the left, from 0 to 100. */
  progressPercent?: number;
  style?: StyleProp<ViewStyle>;
}

const TEXT_VARIANTS = { regular: "label", compact: "control", stacked: "micro" } as const;

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = "primary",
  layout = "regular",
  isDisabled,
  progressPercent,
  style,
}: ButtonProps) {
  const { backgroundColor, color } = VARIANTS[isDisabled ? "disabled" : variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={layout === "compact" ? (sizes.touchTarget - sizes.chip) / 2 : 0}
      style={[styles.button, styles[layout], { backgroundColor }, style]}
    >
      {progressPercent !== undefined && (
        <ProgressFill percent={progressPercent} color="primaryProgress" />
      )}
      {icon && <Icon name={icon} size={layout === "compact" ? 16 : 19} color={color} />}
      {layout !== "iconOnly" && (
        <AppText variant={TEXT_VARIANTS[layout]} color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.button,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  regular: { gap: spacing.small, paddingHorizontal: spacing.large },
  compact: { gap: 6, minHeight: sizes.chip, paddingHorizontal: 12, borderRadius: radii.thumbnail },
  stacked: { flexDirection: "column", gap: 1, minWidth: 58, paddingHorizontal: spacing.medium },
  iconOnly: { width: sizes.button },
  label: { flexShrink: 1 },
});
