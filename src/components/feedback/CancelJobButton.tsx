import { StyleSheet } from "react-native";

import { useApp } from "../../hooks/useApp";
import { Button } from "../common/Button";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface CancelJobButtonProps {
  label: string;
  jobIds: string[];
  percent: number;
}

/** Replaces the start button while jobs run, so it ignores the second half of a double tap. */
export function CancelJobButton({ label, jobIds, percent }: CancelJobButtonProps) {
  const { stores, jobRunner } = useApp();

  function handlePress() {
    const statuses = stores.jobs.getState();
    const startedAtMs = Math.max(...jobIds.map((jobId) => statuses[jobId]?.enqueuedAtMs ?? 0));
    if (Date.now() - startedAtMs >= DOUBLE_TAP_INTERVAL_MS) void jobRunner.cancelJobs(jobIds);
  }

  return (
    <Button
      label={label}
      icon="stop"
      progressPercent={percent}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
