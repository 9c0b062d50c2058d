import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { MAX_PROMPT_LENGTH } from "../../../contract/limits";
import { TextButton } from "../../components/common/TextButton";
import { FormTextField } from "../../components/forms/FormTextField";
import { CONTROL_NAMES, type PromptFields } from "../../lib/prompt/promptFields";
import { spacing } from "../../styles/theme";
import { ControlPicker } from "./ControlPicker";

/** Exceeds the prompt limit, so pasted text that is too long gets a warning and is not just cut. */
const MAX_FIELD_LENGTH = 5 * MAX_PROMPT_LENGTH;

interface PromptFormProps {
  control: Control<PromptFields>;
  canClear: boolean;
  onClear: () => void;
}

export function PromptForm({ control, canClear, onClear }: PromptFormProps) {
  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          placeholder="What is the image of?"
          maxLength={MAX_FIELD_LENGTH}
          multiline
        />
        {canClear && <TextButton label="Clear all" onPress={onClear} style={styles.clearButton} />}
      </View>
      <View style={styles.pickers}>
        {CONTROL_NAMES.map((name) => (
          <ControlPicker key={name} control={control} name={name} />
        ))}
      </View>
      <FormTextField
        control={control}
        name="extra"
        label="Extra details"
        placeholder="Anything else to include"
        maxLength={MAX_FIELD_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="negative"
        label="Negative terms"
        placeholder="What to leave out, such as text"
        maxLength={MAX_FIELD_LENGTH}
        autoCapitalize="none"
      />
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { position: "absolute", top: -15, right: 0 },
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
});
