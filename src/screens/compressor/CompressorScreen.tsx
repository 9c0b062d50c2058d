import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AddTile } from "../../components/common/AddTile";
import { Screen } from "../../components/common/Screen";
import { TextButton } from "../../components/common/TextButton";
import { showErrorToast } from "../../components/feedback/toasts";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useApp } from "../../hooks/useApp";
import { useFilePicker } from "../../hooks/useFilePicker";
import { useLeaveHandler } from "../../hooks/useLeaveHandler";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { addRowsWithinLimit, ROW_LIMIT_MESSAGE } from "../../hooks/usePdfTools";
import { MAX_COMPRESSION_FILE_COUNT } from "../../lib/pdf/options";
import {
  getBatchPhase,
  getRowStage,
  listJobIds,
  listSettledRows,
  removeRows,
} from "../../store/compressionDraft";
import { spacing } from "../../styles/theme";
import { FinishedBar, RunningBar } from "./BatchBars";
import { InputTotal, SavingsTotal } from "./BatchTotals";
import { DocumentPickerSheet } from "./DocumentPickerSheet";
import { FileRow } from "./FileRow";
import { GoalFooter } from "./GoalFooter";
import { NoFiles } from "./NoFiles";

export function CompressorScreen() {
  const app = useApp();
  const { services, stores } = app;
  const rows = useStore(stores.compressionDraft, (draft) => draft.inputs);
  const stages = useStore(
    stores.jobs,
    useShallow((statuses) => rows.map((row) => getRowStage(row, statuses))),
  );
  const phase = getBatchPhase(stages);
  const jobIds = listJobIds(rows);
  const documents = useRecordsByIds("documents", jobIds).data ?? [];

  const remainingCount = MAX_COMPRESSION_FILE_COUNT - rows.length + listSettledRows(stores).length;
  const runPicker = useFilePicker((files) => addRowsWithinLimit(app, files));
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const openLibrary = () => setIsLibraryOpen(true);

  useLeaveHandler(() => removeRows(app, listSettledRows(stores)));

  function pickPdfs() {
    if (remainingCount === 0) return showErrorToast(ROW_LIMIT_MESSAGE);
    void runPicker(() => services.documentPicker.pickPdfs());
  }

  function renderFooter() {
    if (rows.length === 0) return null;
    if (phase === "running") return <RunningBar jobIds={jobIds} />;
    return phase === "finished" ? <FinishedBar documents={documents} /> : <GoalFooter />;
  }

  const clearButton = rows.length > 0 && phase !== "running" && (
    <TextButton
      label={phase === "finished" ? "New" : "Clear"}
      onPress={() => removeRows(app, rows)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="PDF Compressor" trailing={clearButton} />}
      footer={renderFooter()}
    >
      {rows.length === 0 ? (
        <NoFiles onPick={pickPdfs} onOpenLibrary={openLibrary} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        >
          <View style={styles.total}>
            {phase === "editing" ? (
              <InputTotal rows={rows} />
            ) : (
              <SavingsTotal documents={documents} isRunning={phase === "running"} />
            )}
          </View>
          {rows.map((row) => (
            <FileRow key={row.id} row={row} />
          ))}
          {phase !== "running" && (
            <View style={styles.addTiles}>
              <AddTile
                label={phase === "finished" ? "More PDFs" : "Add PDFs"}
                icon="add"
                onPress={pickPdfs}
                style={styles.addTile}
              />
              <AddTile
                label="Library"
                icon="albums-outline"
                onPress={openLibrary}
                style={styles.addTile}
              />
            </View>
          )}
        </ScrollView>
      )}
      <DocumentPickerSheet
        isOpen={isLibraryOpen}
        onClose={() => setIsLibraryOpen(false)}
        maxCount={remainingCount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small, padding: spacing.screen, paddingTop: 0 },
  total: { marginBottom: 4 },
  addTiles: { flexDirection: "row", gap: spacing.small },
  addTile: { flexDirection: "row" },
});
