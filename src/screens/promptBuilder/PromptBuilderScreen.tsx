import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { RoundButton } from "../../components/common/RoundButton";
import { Screen } from "../../components/common/Screen";
import { Banner } from "../../components/feedback/Banner";
import { copyPrompt } from "../../components/feedback/copyPrompt";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useApp } from "../../hooks/useApp";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useIsViewportNarrow } from "../../hooks/useIsViewportNarrow";
import { useLeaveHandler } from "../../hooks/useLeaveHandler";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { useOpenGenerator } from "../../hooks/useOpenTool";
import { assemblePrompt } from "../../lib/prompt/assemblePrompt";
import { promptFieldsSchema } from "../../lib/prompt/promptFields";
import { shuffleFields } from "../../lib/prompt/shuffleFields";
import { clearPromptDraft, replaceDraftWithPrompt, setPromptFields } from "../../store/promptDraft";
import { spacing } from "../../styles/theme";
import { PreviewPanel } from "./PreviewPanel";
import { PromptForm } from "./PromptForm";
import { SavePresetSheet } from "./SavePresetSheet";

export function PromptBuilderScreen() {
  const { services, stores } = useApp();
  const openGenerator = useOpenGenerator();
  const isViewportNarrow = useIsViewportNarrow();
  const [openSheet, setOpenSheet] = useState<"save" | "clear" | null>(null);
  const [newPresetId, setNewPresetId] = useState("");

  const { fields, enhancement, presetId, offeredPrompt } = useStore(stores.promptDraft);
  const openPreset = useRecordsByIds("presets", presetId ? [presetId] : []).data?.[0];
  const prompt = assemblePrompt(fields, enhancement);
  const { control, handleSubmit } = useDraftForm(
    fields,
    (values) => setPromptFields(stores, values),
    { resolver: zodResolver(promptFieldsSchema) },
  );

  useLeaveHandler(() => stores.promptDraft.setState({ offeredPrompt: null }));

  function openSaveSheet() {
    setNewPresetId(services.createUuid());
    setOpenSheet("save");
  }

  const shuffleDraft = () => setPromptFields(stores, shuffleFields(fields));
  const shuffleButton = <RoundButton label="Shuffle" icon="dice-outline" onPress={shuffleDraft} />;
  const footer = (
    <>
      <PreviewPanel prompt={prompt} requireSubject={handleSubmit} />
      <BottomBar>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          layout="stacked"
          onPress={handleSubmit(() => copyPrompt(prompt.text))}
        />
        <Button
          label="Save preset"
          icon="bookmark-outline"
          variant="secondary"
          layout="stacked"
          onPress={handleSubmit(openSaveSheet)}
        />
        <Button
          label="Use in generator"
          icon={isViewportNarrow ? undefined : "arrow-forward"}
          onPress={handleSubmit(() => openGenerator({ prompt: prompt.text }))}
          style={styles.mainButton}
        />
      </BottomBar>
    </>
  );

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title="Prompt Builder" trailing={shuffleButton} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {offeredPrompt !== null && (
        <Banner
          icon="sparkles-outline"
          message="Replace this draft with your generator prompt?"
          action={{
            label: "Replace",
            icon: "swap-horizontal",
            onPress: () => replaceDraftWithPrompt(stores, offeredPrompt),
          }}
        />
      )}
      {openPreset && <Banner icon="bookmark" message={`Editing “${openPreset.name}”`} />}
      <PromptForm
        control={control}
        canClear={prompt.text !== ""}
        onClear={() => setOpenSheet("clear")}
      />
      <SavePresetSheet
        isOpen={openSheet === "save"}
        onClose={() => setOpenSheet(null)}
        openPreset={openPreset}
        newPresetId={newPresetId}
        subject={fields.subject}
      />
      <ConfirmSheet
        isOpen={openSheet === "clear"}
        onClose={() => setOpenSheet(null)}
        title="Clear this prompt?"
        message="Every field is emptied. Your saved presets stay in your Library."
        confirmLabel="Clear prompt"
        onConfirm={() => clearPromptDraft(stores)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingTop: spacing.small },
  mainButton: { flex: 1, paddingHorizontal: 4 },
});
