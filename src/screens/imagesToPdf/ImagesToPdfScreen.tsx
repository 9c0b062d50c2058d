import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { Screen } from "../../components/common/Screen";
import { TextButton } from "../../components/common/TextButton";
import { ImageTile } from "../../components/images/ImageTile";
import { LibraryPickerSheet } from "../../components/library/LibraryPickerSheet";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useApp } from "../../hooks/useApp";
import { useJobField } from "../../hooks/useJobField";
import { useLeaveHandler } from "../../hooks/useLeaveHandler";
import { addPagesWithinLimit, getImageSource, PAGE_LIMIT_MESSAGE } from "../../hooks/usePdfTools";
import { hasOutput, isActiveState } from "../../lib/jobs/jobStates";
import { MAX_CONVERSION_IMAGE_COUNT } from "../../lib/pdf/options";
import { clearPages } from "../../store/conversionDraft";
import { AddPageTiles, NoPages } from "./AddPages";
import { ExportFooter } from "./ExportFooter";
import { PageGrid } from "./PageGrid";
import { PermissionDenied } from "./PermissionDenied";
import { useImagePicker } from "./useImagePicker";

export function ImagesToPdfScreen() {
  const app = useApp();
  const pageCount = useStore(app.stores.conversionDraft, (draft) => draft.inputs.length);
  const jobId = useStore(app.stores.conversionDraft, (draft) => draft.jobId);
  const jobState = useJobField(jobId, "state");
  const isExporting = isActiveState(jobState);

  const remainingCount = MAX_CONVERSION_IMAGE_COUNT - pageCount;
  const { pickImages, deniedSource, dismissDenial } = useImagePicker(remainingCount);
  const [openSheet, setOpenSheet] = useState<"library" | "clear" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  useLeaveHandler(() => {
    if (hasOutput(jobState)) void clearPages(app);
  });

  function renderHeaderAction() {
    if (pageCount === 0 || isExporting || deniedSource) return null;
    if (hasOutput(jobState)) return <TextButton label="New" onPress={() => clearPages(app)} />;
    return <TextButton label="Clear" onPress={() => setOpenSheet("clear")} />;
  }

  function renderContent() {
    if (deniedSource) {
      return (
        <PermissionDenied source={deniedSource} onPick={pickImages} onDismiss={dismissDenial} />
      );
    }
    const addHandlers = { onPick: pickImages, onOpenLibrary: () => setOpenSheet("library") };
    if (pageCount === 0) return <NoPages {...addHandlers} />;
    return (
      <>
        <PageGrid isLocked={isExporting}>
          {!isExporting && <AddPageTiles {...addHandlers} />}
        </PageGrid>
        <ExportFooter />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Images to PDF" trailing={renderHeaderAction()} />}>
      {renderContent()}
      <LibraryPickerSheet
        kind="images"
        isOpen={openSheet === "library"}
        onClose={closeSheet}
        maxCount={remainingCount}
        limitMessage={PAGE_LIMIT_MESSAGE}
        renderRecord={(image, isSelected, onToggle) => (
          <View style={styles.libraryTile}>
            <ImageTile image={image} isSelected={isSelected} onPress={onToggle} />
          </View>
        )}
        onAdd={(images) => addPagesWithinLimit(app, images.map(getImageSource))}
      />
      <ConfirmSheet
        isOpen={openSheet === "clear"}
        onClose={closeSheet}
        title={pageCount > 1 ? `Remove all ${pageCount} pages?` : "Start over?"}
        message="Your photo library isn't touched. Photos that you took here are discarded."
        confirmLabel="Remove all"
        onConfirm={() => clearPages(app)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  libraryTile: { padding: 3 },
});
