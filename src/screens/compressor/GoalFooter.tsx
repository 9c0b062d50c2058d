import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { BottomBar } from "../../components/common/BottomBar";
import { BottomPanel } from "../../components/common/BottomPanel";
import { Button } from "../../components/common/Button";
import { SegmentedControl } from "../../components/forms/SegmentedControl";
import { TargetSizeField } from "../../components/forms/TargetSizeField";
import { useApp } from "../../hooks/useApp";
import { useIsViewportShort } from "../../hooks/useIsViewportShort";
import type { CompressionSettings } from "../../lib/compressionSettings";
import { startCompression } from "../../store/compressionActions";
import { listRowsAtStages, parseGoalForRows, STARTABLE_STAGES } from "../../store/compressionDraft";
import { isLoading } from "../../store/draftInputs";
import { PresetPicker } from "./PresetPicker";

const MODE_OPTIONS = [
  { value: "target", label: "Target size" },
  { value: "preset", label: "Preset" },
] as const;

export function GoalFooter() {
  const app = useApp();
  const { stores } = app;
  const isViewportShort = useIsViewportShort();
  const { inputs: rows, settings } = useStore(stores.compressionDraft);
  const startableRows = useStore(
    stores.jobs,
    useShallow(() => listRowsAtStages(stores, STARTABLE_STAGES)),
  );
  const { goal, errorMessage } = parseGoalForRows(settings, startableRows);

  function updateSettings(changes: Partial<CompressionSettings>) {
    stores.compressionDraft.setState({ settings: { ...settings, ...changes } });
  }

  return (
    <>
      <BottomPanel>
        {!isViewportShort && (
          <SegmentedControl
            label="Compress by"
            options={MODE_OPTIONS}
            value={settings.mode}
            onChange={(mode) => updateSettings({ mode })}
          />
        )}
        {settings.mode === "target" ? (
          <TargetSizeField
            label="Each file at most"
            value={settings.target}
            onChange={(target) => updateSettings({ target })}
            errorMessage={errorMessage}
          />
        ) : (
          <PresetPicker value={settings.preset} onChange={(preset) => updateSettings({ preset })} />
        )}
      </BottomPanel>
      <BottomBar>
        <Button
          label="Start"
          icon="contract"
          isDisabled={!goal || startableRows.length === 0 || rows.some(isLoading)}
          onPress={() => startCompression(app)}
          style={styles.mainButton}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
