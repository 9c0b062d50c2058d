import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { ListHeading } from "../../components/common/ListHeading";
import { Note } from "../../components/feedback/Note";
import { formatBytes, formatCount } from "../../lib/format";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { MAX_COMPRESSION_FILE_COUNT } from "../../lib/pdf/options";
import type { CompressionRow } from "../../store/compressionDraft";
import { spacing } from "../../styles/theme";

export function InputTotal({ rows }: { rows: CompressionRow[] }) {
  const totalBytes = rows.reduce((sum, row) => sum + (row.file?.sizeBytes ?? 0), 0);
  return (
    <ListHeading
      title={`${rows.length} of ${MAX_COMPRESSION_FILE_COUNT} files`}
      caption={totalBytes > 0 ? `${formatBytes(totalBytes)} in all` : ""}
    />
  );
}

interface SavingsTotalProps {
  documents: LibraryDocument[];
  isRunning: boolean;
}

export function SavingsTotal({ documents, isRunning }: SavingsTotalProps) {
  const savedBytes = documents.reduce(
    (sum, { originalBytes, outputBytes }) => sum + (originalBytes ?? outputBytes) - outputBytes,
    0,
  );
  return (
    <>
      <View accessible style={styles.savings}>
        <AppText variant="display">{formatBytes(savedBytes)}</AppText>
        <AppText color="textCaption">{isRunning ? "saved so far" : "saved"}</AppText>
      </View>
      {!isRunning && (
        <Note
          icon="checkmark-circle"
          color="success"
          text={`${formatCount(documents.length, "PDF")} added to your Library`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  savings: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.small,
  },
});
