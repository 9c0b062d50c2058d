import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { applyOpacity, colors, radii, sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { SectionLabel } from "../common/SectionLabel";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldError } from "./FieldError";

interface TextFieldProps extends Omit<AppTextInputProps, "style" | "onFocus"> {
  isLabelHidden?: boolean;
  /** Fixed text after the input, such as ".pdf". */
  suffix?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  isLabelHidden,
  suffix,
  errorMessage,
  style,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <SectionLabel label={input.label} />}
      <View style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        <AppTextInput
          {...input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={styles.input}
        />
        {suffix !== undefined && <AppText color="textCaption">{suffix}</AppText>}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: applyOpacity("primary", 0.6) },
  invalid: { borderColor: applyOpacity("danger", 0.6) },
  input: { flex: 1, maxHeight: 120, paddingVertical: 13 },
});
