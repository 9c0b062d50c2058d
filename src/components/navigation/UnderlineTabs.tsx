import { ScrollView, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Touchable } from "../common/Touchable";
import type { Option } from "../forms/SegmentedControl";

interface UnderlineTabsProps<Value extends string> {
  /** A `count` of 0 is not shown. */
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>(props: UnderlineTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {props.options.map(({ value, label, count = 0 }) => (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={value === props.value}
            onPress={() => props.onChange(value)}
            style={[styles.tab, value === props.value && styles.selected]}
          >
            <AppText variant="bodyStrong" color={value === props.value ? "text" : "textCaption"}>
              {label}
            </AppText>
            {count > 0 && <Badge label={String(count)} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  tabs: { gap: 20, paddingHorizontal: spacing.screen },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.primary },
});
