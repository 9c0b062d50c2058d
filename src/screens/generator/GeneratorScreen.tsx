import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { BottomPanel } from "../../components/common/BottomPanel";
import { RoundButton } from "../../components/common/RoundButton";
import { Screen } from "../../components/common/Screen";
import { Banner, ErrorBanner } from "../../components/feedback/Banner";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useApp, useIsOnline } from "../../hooks/useApp";
import { isActiveState, type JobStatus } from "../../lib/jobs/jobStates";
import { startGeneration } from "../../store/generatorDraft";
import { spacing } from "../../styles/theme";
import { AspectRatioChips } from "./AspectRatioChips";
import { EmptyCanvas } from "./EmptyCanvas";
import { GeneratorBar } from "./GeneratorBar";
import { PendingCanvas } from "./PendingCanvas";
import { PromptField } from "./PromptField";
import { ResultCanvas } from "./ResultCanvas";
import { StarterIdeas } from "./StarterIdeas";

/** On a shorter screen, only the prompt and the main button fit above the keyboard. */
const COMPACT_SCREEN_HEIGHT = 760;

export function GeneratorScreen() {
  const { stores } = useApp();
  const lastJob = useStore(stores.generatorDraft, (draft) => draft.lastJob);
  const status = useStore(stores.jobs, (statuses) => (lastJob ? statuses[lastJob.id] : undefined));
  const activeJob = isActiveState(status?.state) ? status : undefined;
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  const isPromptOnly = useKeyboardState((state) => state.isVisible) && isCompact;

  function renderCanvas() {
    if (lastJob && activeJob)
      return <PendingCanvas {...lastJob} startedAtMs={activeJob.enqueuedAtMs} />;
    if (lastJob && status?.state === "succeeded") {
      return <ResultCanvas jobId={lastJob.id} requestedCount={lastJob.count} />;
    }
    return (
      <>
        <EmptyCanvas />
        <StarterIdeas />
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Image Generator"
          trailing={
            <RoundButton
              label="History"
              icon="time-outline"
              onPress={() => router.dismissTo("/library?segment=images")}
            />
          }
        />
      }
      footer={
        <>
          <BottomPanel>
            {!isPromptOnly && <GeneratorBanner status={status} />}
            <PromptField isCompact={isCompact} />
            {!isPromptOnly && <AspectRatioChips />}
          </BottomPanel>
          <GeneratorBar activeJob={activeJob} />
        </>
      }
      contentStyle={styles.canvas}
    >
      {renderCanvas()}
    </Screen>
  );
}

function GeneratorBanner({ status }: { status: JobStatus | undefined }) {
  const app = useApp();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message="You're offline" />;
  if (!status?.errorCode) return null;
  return <ErrorBanner errorCode={status.errorCode} onRetry={() => startGeneration(app)} />;
}

const styles = StyleSheet.create({
  canvas: { gap: spacing.large, paddingTop: 4, paddingBottom: 14, overflow: "hidden" },
});
