import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsViewportShort } from "../../hooks/useIsViewportShort";
import { SIZE_UNITS, type TargetSizeInput, targetSizeSchema } from "../../lib/targetSize";
import { applyOpacity, colors, radii, sizes, spacing, typography } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { AppTextInput } from "./AppTextInput";
import { Chip } from "./Chip";
import { FieldError } from "./FieldError";
import { SegmentedControl } from "./SegmentedControl";

const MAX_TEXT_LENGTH = 12;
const UNIT_OPTIONS = SIZE_UNITS.map((unit) => ({ value: unit, label: unit }));
const COMMON_SIZES: TargetSizeInput[] = [
  { text: "100", unit: "KB" },
  { text: "200", unit: "KB" },
  { text: "500", unit: "KB" },
  { text: "1", unit: "MB" },
  { text: "2", unit: "MB" },
];

interface TargetSizeFieldProps {
  label: string;
  value: TargetSizeInput;
  onChange: (value: TargetSizeInput) => void;
  errorMessage: string | undefined;
}

export function TargetSizeField({ label, value, onChange, errorMessage }: TargetSizeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isViewportShort = useIsViewportShort();
  const targetBytes = targetSizeSchema.safeParse(value).data;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        <View style={styles.amount}>
          <AppText variant="caption" color="textCaption" numberOfLines={1} aria-hidden>
            {label}
          </AppText>
          <AppTextInput
            label={label}
            value={value.text}
            onChangeText={(text) => onChange({ ...value, text })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            keyboardType="decimal-pad"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
          style={styles.units}
        />
      </View>
      <FieldError message={errorMessage} />
      {!isViewportShort && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {COMMON_SIZES.map((size) => (
            <Chip
              key={size.text}
              label={`${size.text} ${size.unit}`}
              isSelected={targetSizeSchema.parse(size) === targetBytes}
              onPress={() => onChange(size)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingLeft: spacing.screen,
    paddingRight: spacing.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: applyOpacity("primary", 0.6) },
  invalid: { borderColor: applyOpacity("danger", 0.6) },
  amount: { flex: 1, paddingTop: spacing.medium },
  input: {
    minHeight: sizes.touchTarget + 2,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
  units: { minWidth: 116, backgroundColor: colors.panel },
  chips: { flexGrow: 1, gap: 6, paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: { flexGrow: 1, paddingHorizontal: 5 },
});
