import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { CancelJobButton } from "../../components/feedback/CancelJobButton";
import { useApp } from "../../hooks/useApp";
import { useExportActions } from "../../hooks/useExportActions";
import { getBatchProgress } from "../../lib/jobs/batches";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { resetRowJobs } from "../../store/compressionDraft";

export function RunningBar({ jobIds }: { jobIds: string[] }) {
  const percent = useStore(
    useApp().stores.jobs,
    (statuses) => getBatchProgress(statuses, "compress")?.percent ?? 0,
  );
  return (
    <BottomBar>
      <CancelJobButton
        label={jobIds.length > 1 ? "Cancel all" : "Cancel"}
        jobIds={jobIds}
        percent={percent}
      />
    </BottomBar>
  );
}

export function FinishedBar({ documents }: { documents: LibraryDocument[] }) {
  const { stores } = useApp();
  const { shareDocuments } = useExportActions();
  return (
    <BottomBar>
      <Button
        label="Change size"
        icon="options-outline"
        variant="secondary"
        layout="stacked"
        onPress={() => resetRowJobs(stores)}
      />
      <Button
        label={documents.length > 1 ? "Share all" : "Share"}
        icon="share-outline"
        isDisabled={documents.length === 0}
        onPress={() => shareDocuments(documents)}
        style={styles.mainButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
