import type { BottomTabBarProps } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { colors } from "../../styles/theme";

const TABS = [
  { routeName: "index", label: "Create", icon: "sparkles" },
  { routeName: "tools", label: "Tools", icon: "documents" },
  { routeName: "explore", label: "Explore", icon: "compass" },
  { routeName: "library", label: "Library", icon: "albums" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? "primary" : "textCaption";
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
              navigation.navigate(routeName, route?.params);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="micro" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, minHeight: 50, paddingTop: 8 },
});
