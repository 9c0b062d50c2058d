import { Keyboard, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { MAX_IMAGE_COUNT, MIN_IMAGE_COUNT } from "../../../contract/limits";
import { promptSchema } from "../../../contract/schemas";
import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { CancelJobButton } from "../../components/feedback/CancelJobButton";
import { Stepper } from "../../components/forms/Stepper";
import { useApp, useIsOnline } from "../../hooks/useApp";
import { useGenerationProgress } from "../../hooks/useGenerationProgress";
import type { JobStatus } from "../../lib/jobs/jobStates";
import { startGeneration } from "../../store/generatorDraft";

export function GeneratorBar({ activeJob }: { activeJob: JobStatus | undefined }) {
  const app = useApp();
  const { generatorDraft } = app.stores;
  const isOnline = useIsOnline();
  const count = useStore(generatorDraft, (draft) => draft.count);
  const isPromptValid = useStore(
    generatorDraft,
    (draft) => promptSchema.safeParse(draft.prompt).success,
  );

  return (
    <BottomBar>
      <Stepper
        unit="image"
        value={count}
        min={MIN_IMAGE_COUNT}
        max={MAX_IMAGE_COUNT}
        onChange={(value) => generatorDraft.setState({ count: value })}
      />
      {activeJob ? (
        <CancelGenerationButton job={activeJob} />
      ) : (
        <Button
          label="Generate"
          icon="sparkles"
          isDisabled={!isOnline || !isPromptValid}
          onPress={() => {
            Keyboard.dismiss();
            void startGeneration(app);
          }}
          style={styles.button}
        />
      )}
    </BottomBar>
  );
}

function CancelGenerationButton({ job }: { job: JobStatus }) {
  const { percent } = useGenerationProgress(job.enqueuedAtMs);
  return <CancelJobButton label="Cancel" jobIds={[job.id]} percent={percent} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
