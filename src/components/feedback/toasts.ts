import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";

import { playResultHaptic } from "./haptics";

const ERROR_DURATION_MS = 5000;

export function showSuccessToast(message: string): void {
  toast.success(message);
  playResultHaptic(true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string, action?: { label: string; onClick: () => void }) {
  toast.error(message, { action, duration: ERROR_DURATION_MS });
  playResultHaptic(false);
  AccessibilityInfo.announceForAccessibility(message);
}
