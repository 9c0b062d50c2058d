import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const TRACK_PADDING = 4;

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="control"
              color={isSelected ? "text" : "textCaption"}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.75}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.small,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.controlSelected },
});
