import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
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
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { useOpenGenerator } from "../../hooks/useOpenTool";
import { assemblePrompt } from "../../lib/prompt/assemblePrompt";
import { promptFieldsSchema } from "../../lib/prompt/promptFields";
import { shuffleFields } from "../../lib/prompt/shuffleFields";
import { clearPromptDraft } from "../../store/promptDraft";
import { spacing } from "../../styles/theme";
import { PreviewPanel } from "./PreviewPanel";
import { PromptForm } from "./PromptForm";
import { SavePresetSheet } from "./SavePresetSheet";

/** Below this window width, the main button has room for its label only. */
const MIN_WIDTH_FOR_ICON = 360;

export function PromptBuilderScreen() {
  const { stores } = useApp();
  const openGenerator = useOpenGenerator();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const [openSheet, setOpenSheet] = useState<"save" | "clear" | null>(null);

  const { fields, enhancement, presetId } = useStore(stores.promptDraft);
  const openPreset = useRecordsByIds("presets", presetId ? [presetId] : []).data?.[0];
  const prompt = assemblePrompt(fields, enhancement);
  const { control, handleSubmit } = useDraftForm(
    fields,
    (values) => stores.promptDraft.setState({ fields: values }),
    { resolver: zodResolver(promptFieldsSchema) },
  );

  function shuffleDraft() {
    stores.promptDraft.setState({ fields: shuffleFields(fields) });
  }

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
          onPress={handleSubmit(() => setOpenSheet("save"))}
        />
        <Button
          label="Use in generator"
          icon={hasRoomForIcon ? "arrow-forward" : undefined}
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
