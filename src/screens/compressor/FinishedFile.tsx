import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import type { Action } from "../../components/common/FloatingToolbar";
import { formatOutputSize } from "../../components/documents/DocumentSummary";
import { SavingsBadge } from "../../components/documents/SavingsBadge";
import { describeTargetMiss } from "../../components/documents/targetMiss";
import { Note } from "../../components/feedback/Note";
import { useExportActions } from "../../hooks/useExportActions";
import { formatBytes } from "../../lib/format";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import type { CompressionRow } from "../../store/compressionDraft";
import { fonts } from "../../styles/theme";
import { RowSummary } from "./RowSummary";

interface FinishedFileProps {
  row: CompressionRow;
  document: LibraryDocument;
}

export function FinishedFile({ row, document }: FinishedFileProps) {
  const { shareDocuments, saveDocuments } = useExportActions();
  const missMessage = describeTargetMiss(document);

  const actions: Action[] = [
    { label: "Share", icon: "share-outline", onPress: () => shareDocuments([document]) },
    { label: "Save", icon: "folder-outline", onPress: () => saveDocuments([document]) },
  ];
  if (document.afterImagePath) {
    actions.push({
      label: "Compare",
      icon: "git-compare-outline",
      onPress: () => router.navigate(`/compare/${document.id}`),
    });
  }

  const details = (
    <>
      {getSizePrefix(document)}
      <AppText
        variant="caption"
        color={missMessage ? "primary" : "success"}
        style={styles.outputSize}
      >
        {formatOutputSize(document)}
      </AppText>
    </>
  );

  return (
    <>
      <RowSummary row={row} details={details}>
        <SavingsBadge document={document} />
      </RowSummary>
      {missMessage && <Note icon="warning-outline" color="primary" text={missMessage} />}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            accessibilityLabel={`${action.label} ${row.name}`}
            variant="secondary"
            layout="compact"
            style={styles.action}
          />
        ))}
      </View>
    </>
  );
}

function getSizePrefix({ state, originalBytes, outputBytes }: LibraryDocument): string {
  if (state === "target_not_met") return "Best size ";
  if (!originalBytes || outputBytes === originalBytes) return "Already compact at ";
  return `Done · ${formatBytes(originalBytes)} → `;
}

const styles = StyleSheet.create({
  outputSize: { fontFamily: fonts.bold },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
