import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/common/AppText";
import { MenuSheet } from "../../components/common/MenuSheet";
import { copyPrompt } from "../../components/feedback/copyPrompt";
import { DeleteRecordsSheet } from "../../components/library/DeleteRecordsSheet";
import { useApp } from "../../hooks/useApp";
import { useRecordPages } from "../../hooks/useLibraryQueries";
import { useOpenTool } from "../../hooks/useOpenTool";
import type { PromptPreset } from "../../lib/library/presetRepository";
import { loadPresetIntoBuilder } from "../../store/promptDraft";
import { radii } from "../../styles/theme";
import { PresetCard } from "./PresetCard";
import { RecordList, type SegmentListProps } from "./RecordList";

export function PresetList({ query, selection }: SegmentListProps) {
  const { stores } = useApp();
  const openTool = useOpenTool();
  const pages = useRecordPages("presets", query);
  const [menu, setMenu] = useState<{ preset: PromptPreset; sheet: "menu" | "delete" | null }>();

  function editPreset(preset: PromptPreset) {
    loadPresetIntoBuilder(stores, preset);
    openTool("/prompt-builder");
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
      {menu && (
        <>
          <MenuSheet
            isOpen={menu.sheet === "menu"}
            onClose={() => setMenu({ ...menu, sheet: null })}
            header={<AppText variant="heading">{menu.preset.name}</AppText>}
            actions={[
              { label: "Edit", icon: "pencil", onPress: () => editPreset(menu.preset) },
              {
                label: "Copy",
                icon: "copy-outline",
                onPress: () => copyPrompt(menu.preset.assembled),
              },
              {
                label: "Delete",
                icon: "trash-outline",
                isDestructive: true,
                onPress: () => setMenu({ ...menu, sheet: "delete" }),
              },
            ]}
          />
          <DeleteRecordsSheet
            kind="presets"
            ids={[menu.preset.id]}
            isOpen={menu.sheet === "delete"}
            onClose={() => setMenu({ ...menu, sheet: null })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: "100%", height: 140, borderRadius: radii.card },
});
