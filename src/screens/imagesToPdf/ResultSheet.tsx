import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Sheet } from "../../components/common/Sheet";
import { TextButton } from "../../components/common/TextButton";
import { formatOutputSize } from "../../components/documents/DocumentSummary";
import { describeTargetMiss } from "../../components/documents/targetMiss";
import { Banner } from "../../components/feedback/Banner";
import { CardStack } from "../../components/images/CardStack";
import { useExportActions } from "../../hooks/useExportActions";
import { useCompressDocuments } from "../../hooks/usePdfTools";
import { formatCount } from "../../lib/format";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import type { ConversionPage } from "../../store/conversionDraft";
import { spacing } from "../../styles/theme";
import { PagePreview } from "./PagePreview";

const PREVIEW_HEIGHT_RATIO = 0.16;
const MAX_PREVIEW_ASPECT_RATIO = 16 / 9;

interface ResultSheetProps {
  document: LibraryDocument;
  pages: ConversionPage[];
  isOpen: boolean;
  onClose: () => void;
}

export function ResultSheet({ document, pages, isOpen, onClose }: ResultSheetProps) {
  const { shareDocuments, saveDocuments, openDocument } = useExportActions();
  const compressDocuments = useCompressDocuments();
  const missMessage = describeTargetMiss(document);

  function compressDocument() {
    onClose();
    compressDocuments([document]);
  }

  const footer = (
    <>
      <Button label="Share" icon="share-outline" onPress={() => shareDocuments([document])} />
      <View style={styles.row}>
        <Button
          label="Save to files"
          icon="folder-outline"
          variant="secondary"
          onPress={() => saveDocuments([document])}
          style={styles.rowButton}
        />
        <Button
          label="Open"
          icon="open-outline"
          variant="secondary"
          onPress={() => openDocument(document)}
          style={styles.rowButton}
        />
      </View>
      {!missMessage && (
        <TextButton label="Too big? Compress it" icon="contract" onPress={compressDocument} />
      )}
    </>
  );

  return (
    <Sheet title="Your PDF is ready" isOpen={isOpen} onClose={onClose} footer={footer}>
      <View style={styles.summary}>
        <PageStack pages={pages} />
        <AppText variant="label" isCentered numberOfLines={2}>
          {document.fileName}
        </AppText>
        <AppText variant="caption" color="textCaption" isCentered>
          {`${formatCount(document.pageCount, "page")} · ${formatOutputSize(document)} · Saved in your Library`}
        </AppText>
      </View>
      {missMessage && <Banner icon="warning-outline" message={missMessage} />}
    </Sheet>
  );
}

/** The first three pages, at one height whatever their orientation. */
function PageStack({ pages }: { pages: ConversionPage[] }) {
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const bounds = { width: height * MAX_PREVIEW_ASPECT_RATIO, height };
  const [center, left, right] = pages
    .slice(0, 3)
    .map((page) => <PagePreview key={page.id} page={page} bounds={bounds} />);

  return (
    <View style={{ minHeight: height + spacing.section + spacing.small }}>
      <CardStack cardWidth={height / Math.SQRT2} center={center} left={left} right={right} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: 2, paddingTop: spacing.small },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  rowButton: { flexGrow: 1, minWidth: "40%", paddingHorizontal: spacing.small },
});
