import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { RoundButton } from "../common/RoundButton";

/** Opens the home screen when a link opened this screen with nothing below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading ?? <RoundButton label="Back" icon="chevron-back" onPress={navigateBack} />}
      </View>
      {title !== undefined && (
        <AppText variant="navigation" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    height: sizes.header,
    paddingHorizontal: spacing.screen,
    pointerEvents: "box-none",
  },
  side: { flex: 1, flexDirection: "row", minWidth: sizes.touchTarget, pointerEvents: "box-none" },
  trailing: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
