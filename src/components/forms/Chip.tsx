import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown before the label. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, leading, style }: ChipProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {leading}
      <AppText variant="control" color={isSelected ? "onPrimary" : "textBody"} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
});
