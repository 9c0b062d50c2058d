import { useRef } from "react";

import { showErrorToast } from "../components/feedback/toasts";
import { ERROR_MESSAGES, getErrorCode } from "../lib/errors";
import type { PickedFile } from "../services/device";

const PICKER_FAILURE_MESSAGE = "Your selection couldn't be loaded. Try again";

/** Returns a function that runs a system picker, reports its failure and ignores a second tap. */
export function useFilePicker(onPick: (files: PickedFile[]) => void) {
  const isPickingRef = useRef(false);

  return async (pickFiles: () => Promise<PickedFile[]>) => {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      onPick(await pickFiles());
    } catch (error) {
      const errorCode = getErrorCode(error);
      showErrorToast(errorCode === "unknown" ? PICKER_FAILURE_MESSAGE : ERROR_MESSAGES[errorCode]);
    } finally {
      isPickingRef.current = false;
    }
  };
}
