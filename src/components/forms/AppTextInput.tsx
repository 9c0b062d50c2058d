import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type RefCallback, use } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { applyOpacity, colors, typography } from "../../styles/theme";
import { MAX_CONTROL_FONT_SCALE } from "../common/AppText";
import { IsInSheetContext } from "../common/Sheet";

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: RefCallback<unknown>;
}

/** A themed input with no frame, for screens and sheets. `label` is for screen readers only. */
export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps) {
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      placeholderTextColor={colors.textCaption}
      cursorColor={colors.primary}
      selectionColor={applyOpacity("primary", 0.6)}
      textAlignVertical={inputProps.multiline ? "top" : "center"}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, minWidth: 0, padding: 0, color: colors.text },
});
