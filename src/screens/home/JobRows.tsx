import { usePathname } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Icon, IconTile } from "../../components/common/Icon";
import { RoundButton } from "../../components/common/RoundButton";
import { Touchable } from "../../components/common/Touchable";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useApp } from "../../hooks/useApp";
import { useGenerationProgress } from "../../hooks/useGenerationProgress";
import { useOpenTool } from "../../hooks/useOpenTool";
import {
  type BatchProgress,
  getBatchProgress,
  JOB_KINDS,
  JOB_NAMES,
  JOB_ROUTES,
} from "../../lib/jobs/batches";
import type { JobKind } from "../../lib/jobs/jobStates";
import { dismissInterruption, retryInterruptedJobs } from "../../store/interruptedJobs";
import { colors, radii, spacing } from "../../styles/theme";

const JOB_ICONS = {
  generate: { name: "sparkles", color: "primary" },
  convert: { name: "images", color: "sky" },
  compress: { name: "contract", color: "success" },
} as const;

/** One row above the tab bar for each kind of job that is active or was interrupted. */
export function JobRows() {
  return JOB_KINDS.map((kind) => <JobRow key={kind} kind={kind} />);
}

function JobRow({ kind }: { kind: JobKind }) {
  const { stores } = useApp();
  const progress = useStore(
    stores.jobs,
    useShallow((statuses) => getBatchProgress(statuses, kind)),
  );
  const isInterrupted = useStore(stores.session, (session) =>
    session.interruptedKinds.includes(kind),
  );

  if (progress) return <ActiveJobRow kind={kind} progress={progress} />;
  return isInterrupted && <InterruptedJobRow kind={kind} />;
}

function ActiveJobRow({ kind, progress }: { kind: JobKind; progress: BatchProgress }) {
  const openTool = useOpenTool();
  const estimate = useGenerationProgress(progress.startedAtMs);

  return (
    <Touchable label={progress.title} onPress={() => openTool(JOB_ROUTES[kind])} style={styles.row}>
      <IconTile {...JOB_ICONS[kind]} size={36} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="control">{progress.title}</AppText>
          <AppText variant="caption" color="textCaption" isTabular>
            {progress.percent === null ? `${estimate.elapsedSeconds} s` : `${progress.percent}%`}
          </AppText>
        </View>
        <ProgressBar label={progress.title} percent={progress.percent ?? estimate.percent} />
      </View>
      <Icon name="chevron-forward" color="textCaption" />
    </Touchable>
  );
}

function InterruptedJobRow({ kind }: { kind: JobKind }) {
  const app = useApp();
  const openTool = useOpenTool();

  // The tool's own screen shows the interruption, so a visit replaces this notice.
  const isToolOpen = usePathname() === JOB_ROUTES[kind];
  useEffect(() => {
    if (isToolOpen) dismissInterruption(app, kind);
  }, [app, kind, isToolOpen]);

  function handleRetry() {
    dismissInterruption(app, kind);
    openTool(JOB_ROUTES[kind]);
    void retryInterruptedJobs(app, kind);
  }

  return (
    <View style={[styles.row, styles.interruptedRow]}>
      <IconTile {...JOB_ICONS[kind]} color="danger" size={36} />
      <AppText role="alert" variant="control" style={styles.body}>
        {JOB_NAMES[kind]} was interrupted
      </AppText>
      <View style={styles.titleRow}>
        <Button label="Retry" layout="compact" onPress={handleRetry} />
        <RoundButton
          label="Dismiss"
          icon="close"
          variant="plain"
          onPress={() => dismissInterruption(app, kind)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.large,
    marginHorizontal: spacing.large,
    marginVertical: 5,
    padding: spacing.medium,
    borderRadius: radii.row,
    backgroundColor: colors.control,
  },
  interruptedRow: { paddingRight: 2 },
  body: { flex: 1, gap: 5 },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
