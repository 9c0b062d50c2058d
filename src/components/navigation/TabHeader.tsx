import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { RoundButton } from "../common/RoundButton";

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  /** Shown before the settings button. */
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
      <RoundButton
        label="Settings"
        icon="settings-outline"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    height: sizes.header,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
