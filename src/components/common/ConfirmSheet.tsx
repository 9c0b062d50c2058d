import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Says what is deleted and how many, such as "Delete 3 images?". */
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Confirms a destructive action. Calls `onClose` before `onConfirm`. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }: ConfirmSheetProps) {
  function handleConfirm() {
    sheet.onClose();
    onConfirm();
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            icon="trash-outline"
            variant="danger"
            onPress={handleConfirm}
          />
          <Button label="Keep" variant="secondary" onPress={sheet.onClose} />
        </>
      }
    >
      <AppText color="textBody">{message}</AppText>
    </Sheet>
  );
}
