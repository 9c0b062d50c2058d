import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/common/AppText";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { MenuSheet } from "../../components/common/MenuSheet";
import { copyPrompt } from "../../components/feedback/copyPrompt";
import { DeleteRecordsSheet } from "../../components/library/DeleteRecordsSheet";
import { useApp } from "../../hooks/useApp";
import { useRecordPages } from "../../hooks/useLibraryQueries";
import { useOpenTool } from "../../hooks/useOpenTool";
import type { PromptPreset } from "../../lib/library/presetRepository";
import { hasUnsavedPromptDraft, loadPresetIntoBuilder } from "../../store/promptDraft";
import { radii } from "../../styles/theme";
import { PresetCard } from "./PresetCard";
import { RecordList, type SegmentListProps } from "./RecordList";

/** `preset` stays set after `sheet` becomes null, so a sheet keeps its content while it closes. */
interface PresetMenuState {
  preset: PromptPreset;
  sheet: "menu" | "discard" | "delete" | null;
}

export function PresetList({ query, selection }: SegmentListProps) {
  const app = useApp();
  const openTool = useOpenTool();
  const pages = useRecordPages("presets", query);
  const [menu, setMenu] = useState<PresetMenuState>();

  function openInBuilder(preset: PromptPreset) {
    loadPresetIntoBuilder(app.stores, preset);
    openTool("/prompt-builder");
  }

  async function editPreset(preset: PromptPreset) {
    if (await hasUnsavedPromptDraft(app)) setMenu({ preset, sheet: "discard" });
    else openInBuilder(preset);
  }

  function renderSheets({ preset, sheet }: PresetMenuState) {
    const closeSheet = () => setMenu({ preset, sheet: null });
    const confirmDeletion = () => setMenu({ preset, sheet: "delete" });

    return (
      <>
        <MenuSheet
          isOpen={sheet === "menu"}
          onClose={closeSheet}
          header={<AppText variant="heading">{preset.name}</AppText>}
          actions={[
            { label: "Edit", icon: "pencil", onPress: () => editPreset(preset) },
            { label: "Copy", icon: "copy-outline", onPress: () => copyPrompt(preset.assembled) },
            {
              label: "Delete",
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
        <ConfirmSheet
          isOpen={sheet === "discard"}
          onClose={closeSheet}
          title="Discard your unsaved prompt?"
          message={`Opening “${preset.name}” replaces what is in the Prompt Builder now.`}
          confirmLabel="Discard and open"
          onConfirm={() => openInBuilder(preset)}
        />
        <DeleteRecordsSheet
          kind="presets"
          ids={[preset.id]}
          isOpen={sheet === "delete"}
          onClose={closeSheet}
        />
      </>
    );
  }

  return (
    <>
      <RecordList
        pages={pages}
        data={pages.data}
        skeletonStyle={styles.skeleton}
        renderItem={({ item: preset }) => (
          <PresetCard
            preset={preset}
            isSelected={selection.selectedIds?.has(preset.id)}
            onEdit={() => editPreset(preset)}
            onToggle={() => selection.toggleId(preset.id)}
            onOpenMenu={() => setMenu({ preset, sheet: "menu" })}
          />
        )}
      />
      {menu && renderSheets(menu)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: "100%", height: 140, borderRadius: radii.card },
});
