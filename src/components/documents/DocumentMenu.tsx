import { router } from "expo-router";

import { useExportActions } from "../../hooks/useExportActions";
import { useIsFileMissing } from "../../hooks/useIsFileMissing";
import { useCompressDocuments } from "../../hooks/usePdfTools";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import type { Action } from "../common/FloatingToolbar";
import { MenuSheet } from "../common/MenuSheet";
import { DeleteRecordsSheet } from "../library/DeleteRecordsSheet";
import { LibraryDocumentSummary } from "./LibraryDocumentSummary";
import { RenameSheet } from "./RenameSheet";

/** `document` stays set after `sheet` becomes null, so a sheet keeps its content while it closes. */
export interface DocumentMenuState {
  document: LibraryDocument;
  sheet: "menu" | "rename" | "delete" | null;
}

interface DocumentMenuProps extends DocumentMenuState {
  onChange: (state: DocumentMenuState) => void;
}

/** A document's actions, with the sheets that follow from them. */
export function DocumentMenu({ document, sheet, onChange }: DocumentMenuProps) {
  const { openDocument, shareDocuments, saveDocuments } = useExportActions();
  const compressDocuments = useCompressDocuments();
  const isFileMissing = useIsFileMissing(document.outputUri);
  const closeSheet = () => onChange({ document, sheet: null });

  const compareAction: Action = {
    label: "Compare",
    icon: "git-compare-outline",
    onPress: () => router.navigate(`/compare/${document.id}`),
  };
  const fileActions: Action[] = [
    { label: "Open", icon: "open-outline", onPress: () => openDocument(document) },
    { label: "Share", icon: "share-outline", onPress: () => shareDocuments([document]) },
    { label: "Save to files", icon: "folder-outline", onPress: () => saveDocuments([document]) },
    { label: "Compress", icon: "contract", onPress: () => compressDocuments([document]) },
    ...(document.afterImagePath ? [compareAction] : []),
    { label: "Rename", icon: "pencil", onPress: () => onChange({ document, sheet: "rename" }) },
  ];
  const deleteAction: Action = {
    label: "Delete",
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => onChange({ document, sheet: "delete" }),
  };

  return (
    <>
      <MenuSheet
        isOpen={sheet === "menu"}
        onClose={closeSheet}
        header={<LibraryDocumentSummary document={document} isFileMissing={isFileMissing} />}
        actions={isFileMissing ? [deleteAction] : [...fileActions, deleteAction]}
      />
      <RenameSheet document={document} isOpen={sheet === "rename"} onClose={closeSheet} />
      <DeleteRecordsSheet
        kind="documents"
        ids={[document.id]}
        isOpen={sheet === "delete"}
        onClose={closeSheet}
      />
    </>
  );
}
