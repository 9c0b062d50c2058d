import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../styles/theme";

interface ScreenProps {
  /** Without a header, the content extends under the status bar. */
  header?: ReactNode;
  /** Stays above the keyboard. It ends in a `BottomBar`, which adds the bottom inset. */
  footer?: ReactNode;
  /** Scrolls and pads `children`. Leave it unset when a child is itself a list. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Owns the safe-area insets, the keyboard and scrolling. */
export function Screen({
  header,
  footer,
  isScrollable,
  contentStyle,
  style,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const screenStyle = [styles.screen, { paddingTop: header ? insets.top : 0 }, style];

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        enabled={!!footer}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={screenStyle}
      >
        {header}
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        {footer}
      </KeyboardAvoidingView>
    );
  }

  const paddingBottom = spacing.screen + (footer ? 0 : insets.bottom);
  return (
    <View style={screenStyle}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(0, footerHeight - insets.bottom) + spacing.section}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedContent: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
