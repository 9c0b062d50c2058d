import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";

/** Holds a screen's controls directly above its `BottomBar`. */
export function BottomPanel({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.medium,
    padding: 14,
    paddingBottom: spacing.large,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.panel,
    boxShadow: shadows.panel,
  },
});
