import { StyleSheet, View } from "react-native";

import { useExportActions } from "../../hooks/useExportActions";
import { useIsFileMissing } from "../../hooks/useIsFileMissing";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { spacing } from "../../styles/theme";
import { RoundButton } from "../common/RoundButton";
import { Touchable } from "../common/Touchable";
import { SelectionRing } from "../images/SelectionRing";
import { formatDocumentDetails } from "./DocumentSummary";
import { LibraryDocumentSummary } from "./LibraryDocumentSummary";

interface DocumentRowProps {
  document: LibraryDocument;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onToggle?: () => void;
  onOpenMenu: () => void;
}

export function DocumentRow({ document, isSelected, onToggle, onOpenMenu }: DocumentRowProps) {
  const { openDocument } = useExportActions();
  const isFileMissing = useIsFileMissing(document.outputUri);
  const isSelecting = isSelected !== undefined;

  function handlePress() {
    if (isSelecting) onToggle?.();
    else if (isFileMissing) onOpenMenu();
    else void openDocument(document);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        label={document.fileName}
        accessibilityHint={formatDocumentDetails(document)}
        aria-checked={isSelected}
        onPress={handlePress}
        onLongPress={onToggle}
        style={styles.summary}
      >
        <LibraryDocumentSummary document={document} isFileMissing={isFileMissing}>
          {isSelecting && <SelectionRing isSelected={isSelected} style={styles.ring} />}
        </LibraryDocumentSummary>
      </Touchable>
      {!isSelecting && (
        <RoundButton
          label={`More actions for ${document.fileName}`}
          icon="ellipsis-horizontal"
          variant="plain"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.medium },
  summary: { flex: 1, paddingVertical: spacing.large },
  ring: { marginRight: spacing.medium },
});
