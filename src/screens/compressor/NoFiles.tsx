import { StyleSheet } from "react-native";

import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { CompressionIllustration } from "../../components/documents/PageIllustration";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Note } from "../../components/feedback/Note";
import { formatBytes } from "../../lib/format";
import { MAX_COMPRESSION_FILE_COUNT, MAX_PDF_BYTES } from "../../lib/pdf/options";

interface NoFilesProps {
  onPick: () => void;
  onOpenLibrary: () => void;
}

export function NoFiles({ onPick, onOpenLibrary }: NoFilesProps) {
  return (
    <>
      <EmptyState
        image={<CompressionIllustration pageWidth={96} />}
        title="Shrink a PDF to fit"
        message={`Choose up to ${MAX_COMPRESSION_FILE_COUNT} PDFs of up to ${formatBytes(MAX_PDF_BYTES)} each, then set the size that you need.`}
      >
        <Note icon="text-outline" text="Text, links and forms stay intact" />
        <Note icon="copy-outline" text="Your originals are never changed" />
        <Note icon="lock-closed-outline" text="Nothing is uploaded anywhere" />
      </EmptyState>
      <BottomBar>
        <Button label="Choose PDFs" icon="documents" onPress={onPick} style={styles.mainButton} />
        <Button
          label="Library"
          icon="albums-outline"
          variant="secondary"
          layout="stacked"
          onPress={onOpenLibrary}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
