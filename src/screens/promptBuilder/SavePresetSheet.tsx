import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/common/Button";
import { Sheet } from "../../components/common/Sheet";
import { showSuccessToast } from "../../components/feedback/toasts";
import { FormTextField } from "../../components/forms/FormTextField";
import { useApp } from "../../hooks/useApp";
import { getErrorMessage } from "../../lib/errors";
import type { PromptPreset } from "../../lib/library/presetRepository";
import { MAX_PRESET_NAME_LENGTH, presetFormSchema } from "../../lib/prompt/promptFields";
import { capitalizeText, truncateText } from "../../lib/text";
import { saveDraftAsPreset } from "../../store/promptDraft";
import { spacing } from "../../styles/theme";

interface PresetFormProps {
  onClose: () => void;
  openPreset: PromptPreset | undefined;
  /** Created each time that the sheet opens, so a double tap saves one preset. */
  newPresetId: string;
  /** The suggested name of a new preset. */
  subject: string;
}

export function SavePresetSheet({ isOpen, ...formProps }: PresetFormProps & { isOpen: boolean }) {
  return (
    <Sheet title="Save preset" isOpen={isOpen} onClose={formProps.onClose}>
      <PresetForm {...formProps} />
    </Sheet>
  );
}

function PresetForm({ onClose, openPreset, newPresetId, subject }: PresetFormProps) {
  const app = useApp();
  const suggestedName = truncateText(capitalizeText(subject.trim()), MAX_PRESET_NAME_LENGTH);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: openPreset?.name ?? suggestedName },
    resolver: zodResolver(presetFormSchema),
  });

  function createSaveHandler(id: string) {
    return handleSubmit(async ({ name }) => {
      try {
        await saveDraftAsPreset(app, { id, name });
        onClose();
        showSuccessToast("Preset saved to your Library");
      } catch (error) {
        setError("name", { message: getErrorMessage(error) });
      }
    });
  }

  const handleSave = createSaveHandler(openPreset?.id ?? newPresetId);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Preset name"
        maxLength={MAX_PRESET_NAME_LENGTH}
        selectTextOnFocus
        onSubmitEditing={handleSave}
      />
      <View style={styles.actions}>
        {openPreset && (
          <Button
            label="Save as new"
            variant="secondary"
            onPress={createSaveHandler(newPresetId)}
            style={styles.action}
          />
        )}
        <Button label={openPreset ? "Update" : "Save"} onPress={handleSave} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.small, marginTop: 4 },
  action: { flex: 1 },
});
