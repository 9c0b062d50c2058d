import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { Sheet } from "../../components/common/Sheet";
import { CancelJobButton } from "../../components/feedback/CancelJobButton";
import { useApp } from "../../hooks/useApp";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useJobField } from "../../hooks/useJobField";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { conversionSettingsSchema } from "../../lib/conversionSettings";
import { hasOutput, isActiveState } from "../../lib/jobs/jobStates";
import { startConversion } from "../../store/conversionActions";
import { setConversionSettings } from "../../store/conversionDraft";
import { hasFile } from "../../store/draftInputs";
import { ExportPanel } from "./ExportPanel";
import { OptionsForm } from "./OptionsForm";
import { ResultSheet } from "./ResultSheet";
import { SizeLimitField } from "./SizeLimitField";

/** The options, the main button and the result of an export. */
export function ExportFooter() {
  const app = useApp();
  const { inputs: pages, settings, jobId } = useStore(app.stores.conversionDraft);
  const jobState = useJobField(jobId, "state");
  const document = useRecordsByIds("documents", jobId ? [jobId] : []).data?.[0];
  const [dismissedJobId, setDismissedJobId] = useState<string | null>(null);

  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const openOptions = () => setIsOptionsOpen(true);
  const closeOptions = () => setIsOptionsOpen(false);
  const { control, handleSubmit } = useDraftForm(
    settings,
    (values) => setConversionSettings(app.stores, values),
    { resolver: zodResolver(conversionSettingsSchema), mode: "onChange", shouldFocusError: false },
  );

  // Above the keyboard, the sheet has no room for both the name and the size limit.
  const [isNameFocused, setIsNameFocused] = useState(false);
  const isTypingName = useKeyboardState((state) => state.isVisible) && isNameFocused;

  function renderActions() {
    if (jobId && isActiveState(jobState)) return <CancelExportButton jobId={jobId} />;
    return (
      <>
        <Button
          label="PDF options"
          icon="options-outline"
          variant="secondary"
          layout="iconOnly"
          onPress={openOptions}
        />
        {hasOutput(jobState) ? (
          <Button
            label="Share or save"
            icon="share-outline"
            onPress={() => setDismissedJobId(null)}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label="Export PDF"
            icon="document-text"
            isDisabled={!pages.every(hasFile)}
            onPress={handleSubmit(() => void startConversion(app), openOptions)}
            style={styles.mainButton}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ExportPanel onOpenOptions={openOptions} />
      <BottomBar>{renderActions()}</BottomBar>
      <Sheet
        title="PDF options"
        isOpen={isOptionsOpen}
        onClose={closeOptions}
        footer={
          <>
            {!isTypingName && <SizeLimitField control={control} />}
            <Button label="Done" onPress={handleSubmit(closeOptions)} />
          </>
        }
      >
        <OptionsForm control={control} onNameFocusChange={setIsNameFocused} />
      </Sheet>
      {document && (
        <ResultSheet
          document={document}
          pages={pages}
          isOpen={dismissedJobId !== jobId}
          onClose={() => setDismissedJobId(jobId)}
        />
      )}
    </>
  );
}

function CancelExportButton({ jobId }: { jobId: string }) {
  const percent = useJobField(jobId, "progress")?.percent ?? 0;
  return <CancelJobButton label="Cancel" jobIds={[jobId]} percent={percent} />;
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
