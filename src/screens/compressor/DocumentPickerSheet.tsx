import { StyleSheet } from "react-native";

import { Touchable } from "../../components/common/Touchable";
import { DocumentSummary, formatDocumentDetails } from "../../components/documents/DocumentSummary";
import { SelectionRing } from "../../components/images/SelectionRing";
import { LibraryPickerSheet } from "../../components/library/LibraryPickerSheet";
import { useApp } from "../../hooks/useApp";
import { addRowsWithinLimit, getDocumentSource, ROW_LIMIT_MESSAGE } from "../../hooks/usePdfTools";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { spacing } from "../../styles/theme";

interface DocumentPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  maxCount: number;
}

export function DocumentPickerSheet(props: DocumentPickerSheetProps) {
  const app = useApp();
  return (
    <LibraryPickerSheet
      {...props}
      kind="documents"
      limitMessage={ROW_LIMIT_MESSAGE}
      renderRecord={renderDocument}
      onAdd={(documents) => addRowsWithinLimit(app, documents.map(getDocumentSource))}
    />
  );
}

function renderDocument(document: LibraryDocument, isSelected: boolean, onToggle: () => void) {
  const { fileName, thumbnailUri } = document;
  const details = formatDocumentDetails(document);
  return (
    <Touchable
      role="checkbox"
      label={fileName}
      accessibilityHint={details}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      <DocumentSummary fileName={fileName} details={details} thumbnailUri={thumbnailUri}>
        <SelectionRing isSelected={isSelected} />
      </DocumentSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 3, paddingVertical: spacing.small },
});
