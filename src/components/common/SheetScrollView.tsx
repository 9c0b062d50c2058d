import { type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, radii, shadows, spacing } from "../../styles/theme";
import { Icon } from "./Icon";

/** Shows a chevron while content is hidden below, since a clipped sheet can look complete. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const [viewport, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isClipped = viewport.height > 0 && contentHeight > viewport.height + spacing.large;

  return (
    <View style={styles.frame}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setHasScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isClipped && !hasScrolled && (
        <View style={styles.hint}>
          <Icon name="chevron-down" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  content: { gap: spacing.large, paddingHorizontal: spacing.screen },
  hint: {
    position: "absolute",
    bottom: -spacing.small,
    alignSelf: "center",
    paddingHorizontal: spacing.large,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.controlSelected,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
});
