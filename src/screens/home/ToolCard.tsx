import type { ComponentType } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { type ColorName, radii, spacing } from "../../styles/theme";
import { CardGradient } from "./CardGradient";

const NARROW_SCREEN_WIDTH = 360;

interface ToolCardProps {
  title: string;
  description: string;
  color: ColorName;
  Illustration: ComponentType<{ pageWidth: number }>;
  onPress: () => void;
}

export function ToolCard({ title, description, color, Illustration, onPress }: ToolCardProps) {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress} style={styles.card}>
      <CardGradient color={color} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textCaption">
          {description}
        </AppText>
      </View>
      <Illustration pageWidth={isNarrow ? 46 : 62} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    minHeight: 136,
    padding: spacing.screen,
    paddingRight: spacing.large,
    borderRadius: radii.hero,
    overflow: "hidden",
  },
  text: { flex: 1, gap: 3 },
});
