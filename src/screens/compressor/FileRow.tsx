import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { RoundButton } from "../../components/common/RoundButton";
import { Note } from "../../components/feedback/Note";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useApp } from "../../hooks/useApp";
import { useJobField } from "../../hooks/useJobField";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { ERROR_MESSAGES } from "../../lib/errors";
import { formatBytes, formatCount } from "../../lib/format";
import { allowBreakingSignature, startCompression } from "../../store/compressionActions";
import {
  type CompressionRow,
  getRowStage,
  listJobIds,
  removeRows,
  type RowStage,
} from "../../store/compressionDraft";
import { colors, radii, spacing } from "../../styles/theme";
import { FinishedFile } from "./FinishedFile";
import { RowSummary } from "./RowSummary";

export function FileRow({ row }: { row: CompressionRow }) {
  const stage = useStore(useApp().stores.jobs, (statuses) => getRowStage(row, statuses));
  const document = useRecordsByIds("documents", listJobIds([row])).data?.[0];

  function renderContent() {
    if (document) return <FinishedFile row={row} document={document} />;
    // A finished row keeps its progress bar until its record has loaded.
    if (stage === "active" || stage === "finished") return <ActiveFile row={row} />;
    return <IdleFile row={row} stage={stage} />;
  }

  return <View style={styles.card}>{renderContent()}</View>;
}

function ActiveFile({ row }: { row: CompressionRow }) {
  const { jobRunner } = useApp();
  const isWaiting = useJobField(row.jobId, "state") === "queued";
  const { percent = 0, page } = useJobField(row.jobId, "progress") ?? {};

  function getDetails() {
    if (isWaiting) return `Waiting · ${formatBytes(row.file?.sizeBytes ?? 0)}`;
    if (percent === 100) return "Finishing";
    return page ? `Compressing · page ${page.number} of ${page.count}` : "Compressing";
  }

  return (
    <>
      <RowSummary row={row} details={getDetails()}>
        <CloseButton
          label={`Cancel ${row.name}`}
          onPress={() => jobRunner.cancelJobs(listJobIds([row]))}
        />
      </RowSummary>
      <View style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar label={row.name} percent={percent} />
        </View>
        <AppText
          variant="control"
          color={isWaiting ? "textCaption" : "text"}
          isTabular
          aria-hidden
          style={styles.percent}
        >
          {`${percent}%`}
        </AppText>
      </View>
    </>
  );
}

function IdleFile({ row, stage }: { row: CompressionRow; stage: RowStage }) {
  const app = useApp();
  const errorCode = useJobField(row.jobId, "errorCode") ?? row.errorCode;

  function getDetails() {
    if (errorCode && stage !== "signed") {
      return (
        <AppText variant="caption" color="danger">
          {ERROR_MESSAGES[errorCode]}
        </AppText>
      );
    }
    if (!row.file) return "Reading…";
    const sizeText = formatBytes(row.file.sizeBytes);
    return stage === "retryable"
      ? `Cancelled · ${sizeText}`
      : `${sizeText} · ${formatCount(row.file.pageCount, "page")}`;
  }

  return (
    <>
      <RowSummary row={row} details={getDetails()}>
        <CloseButton label={`Remove ${row.name}`} onPress={() => removeRows(app, [row])} />
      </RowSummary>
      {row.canBreakSignature && (
        <Note icon="ribbon-outline" text="The copy won't have a valid signature" />
      )}
      {stage === "signed" && (
        <>
          <Note icon="ribbon" color="primary" text={ERROR_MESSAGES.signed} />
          <Button
            label="Compress anyway"
            accessibilityLabel={`Compress anyway: ${row.name}`}
            variant="secondary"
            layout="compact"
            onPress={() => allowBreakingSignature(app, row)}
          />
        </>
      )}
      {stage === "retryable" && (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${row.name}`}
          icon="refresh"
          variant="secondary"
          layout="compact"
          onPress={() => startCompression(app, [row.id])}
        />
      )}
    </>
  );
}

function CloseButton(props: { label: string; onPress: () => void }) {
  return (
    <View style={styles.closeButton}>
      <RoundButton {...props} icon="close" variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 11,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  progress: { flexDirection: "row", alignItems: "center", marginTop: -4 },
  progressBar: { flex: 1 },
  percent: { minWidth: 44, textAlign: "right" },
  closeButton: { marginLeft: -spacing.medium, marginRight: -6 },
});
