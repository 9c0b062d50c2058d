import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../styles/theme";

/** The row of main actions at the bottom of a screen. */
export function BottomBar({ children }: PropsWithChildren) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.large);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: spacing.small,
    padding: spacing.large,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.panel,
  },
});
