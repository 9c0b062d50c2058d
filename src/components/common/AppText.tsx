import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColorName, colors, type TextVariant, typography } from "../../styles/theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For numbers that change in place. */
  isTabular?: boolean;
}

/** Reading text follows the system size further than text inside controls and headers. */
const READING_VARIANTS: TextVariant[] = ["article", "body"];
export const MAX_CONTROL_FONT_SCALE = 1.35;
const MAX_READING_FONT_SCALE = 2;

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={
        READING_VARIANTS.includes(variant) ? MAX_READING_FONT_SCALE : MAX_CONTROL_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
