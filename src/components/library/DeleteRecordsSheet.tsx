import { useApp } from "../../hooks/useApp";
import type { RecordKind } from "../../hooks/useLibraryQueries";
import { getErrorMessage } from "../../lib/errors";
import { formatCount } from "../../lib/format";
import { deleteRecords } from "../../store/deleteRecords";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { showErrorToast, showSuccessToast } from "../feedback/toasts";

const NOUNS: Record<RecordKind, string> = {
  images: "image",
  presets: "prompt",
  documents: "document",
};

interface DeleteRecordsSheetProps {
  kind: RecordKind;
  ids: string[];
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRecordsSheet({ kind, ids, onDeleted, ...sheet }: DeleteRecordsSheetProps) {
  const app = useApp();
  const countText = formatCount(ids.length, NOUNS[kind]);

  async function handleConfirm() {
    try {
      await deleteRecords(app, kind, ids);
      showSuccessToast(`${countText} deleted`);
      onDeleted?.();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={`Delete ${countText}?`}
      message={`${ids.length === 1 ? "It" : "They"} will be removed from your Library for good. Copies that you saved or shared stay where they are.`}
      confirmLabel={`Delete ${countText}`}
      onConfirm={handleConfirm}
    />
  );
}
