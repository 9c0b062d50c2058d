import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";

interface EmptyStateProps {
  /** An illustration, or an `IconTile` of size 76. */
  image: ReactNode;
  title: string;
  message: string;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when a small screen or large text needs it to. */
export function EmptyState({ image, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.image}>
        {image}
      </View>
      <AppText variant="heading" role="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color="textCaption" isCentered style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.screen,
  },
  image: { marginBottom: 18 },
  text: { maxWidth: 288 },
  actions: { gap: spacing.small, minWidth: 224, marginTop: 14 },
});
