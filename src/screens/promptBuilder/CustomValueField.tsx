import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/common/Button";
import { TextField } from "../../components/forms/TextField";
import { isCustomValue } from "../../lib/prompt/controlOptions";
import type { ControlName } from "../../lib/prompt/promptFields";
import { spacing } from "../../styles/theme";

const MAX_CUSTOM_VALUE_LENGTH = 60;

interface CustomValueFieldProps {
  name: ControlName;
  value: string | null;
  /** Called on each keystroke, so dismissing the sheet keeps the typed text. */
  onChange: (value: string | null) => void;
  onSubmit: (value: string | null) => void;
}

export function CustomValueField({ name, value, onChange, onSubmit }: CustomValueFieldProps) {
  const [text, setText] = useState(isCustomValue(name, value) ? value : "");

  function handleChangeText(nextText: string) {
    setText(nextText);
    onChange(nextText.trim() || null);
  }

  return (
    <View style={styles.row}>
      <TextField
        isLabelHidden
        label={`Your own ${name}`}
        placeholder="Or type your own"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => onSubmit(value)}
        maxLength={MAX_CUSTOM_VALUE_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        style={styles.field}
      />
      <Button label="Clear" variant="secondary" onPress={() => onSubmit(null)} />
      {text !== "" && (
        <Button label="Done" icon="checkmark" layout="iconOnly" onPress={() => onSubmit(value)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.small },
  field: { flex: 1 },
});
