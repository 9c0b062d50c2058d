import { BlurTargetView } from "expo-blur";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/common/AppText";
import type { Action } from "../../components/common/FloatingToolbar";
import { RoundButton } from "../../components/common/RoundButton";
import { Screen } from "../../components/common/Screen";
import { navigateBack, ScreenHeader } from "../../components/navigation/ScreenHeader";
import { applyOpacity, colors, sizes, spacing } from "../../styles/theme";

const BAR_FADE_DISTANCE = 56;

interface HeroScreenProps {
  /** Fills the top `heroHeight` points, under the status bar. */
  hero: ReactNode;
  heroHeight: number;
  /** Appears in the header once the hero has scrolled away. */
  title: string;
  headerAction?: Action;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen that starts with an image, under a header that turns opaque. */
export function HeroScreen(props: HeroScreenProps) {
  const { hero, heroHeight, title, headerAction, footer, children } = props;
  const insets = useSafeAreaInsets();
  const headerHeight = insets.top + sizes.header;
  const blurTarget = useRef<View>(null);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const opaqueOffset = Math.max(BAR_FADE_DISTANCE, heroHeight - headerHeight - spacing.section);
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      opaqueOffset - scrollOffset.get(),
      [0, BAR_FADE_DISTANCE],
      [1, 0],
      "clamp",
    ),
  }));

  const renderButton = (action: Action) => (
    <RoundButton {...action} variant="blurred" blurTarget={blurTarget} />
  );

  return (
    <Screen footer={footer}>
      <BlurTargetView ref={blurTarget} style={styles.content}>
        <Animated.ScrollView
          onScroll={handleScroll}
          contentContainerStyle={{ paddingBottom: spacing.screen + (footer ? 0 : insets.bottom) }}
        >
          <View style={{ height: heroHeight }}>
            {hero}
            <LinearGradient
              colors={[applyOpacity("background", 0.5), applyOpacity("background", 0)]}
              style={[styles.overlay, styles.statusBarScrim, { height: headerHeight }]}
            />
          </View>
          {children}
        </Animated.ScrollView>
      </BlurTargetView>

      <Animated.View
        aria-hidden
        style={[
          styles.overlay,
          styles.bar,
          { height: headerHeight, paddingTop: insets.top },
          barStyle,
        ]}
      >
        <AppText variant="navigation" numberOfLines={1} isCentered>
          {title}
        </AppText>
      </Animated.View>
      <View style={[styles.overlay, styles.buttons, { top: insets.top }]}>
        <ScreenHeader
          leading={renderButton({ label: "Back", icon: "chevron-back", onPress: navigateBack })}
          trailing={headerAction && renderButton(headerAction)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: "absolute", top: 0, left: 0, right: 0 },
  statusBarScrim: { pointerEvents: "none" },
  bar: {
    justifyContent: "center",
    paddingHorizontal: spacing.screen + sizes.headerButton + spacing.large,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
  buttons: { pointerEvents: "box-none" },
});
