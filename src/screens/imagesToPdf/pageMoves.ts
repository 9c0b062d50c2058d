import { AccessibilityInfo } from "react-native";

import type { Action } from "../../components/common/FloatingToolbar";
import { movePage } from "../../store/conversionDraft";
import type { Stores } from "../../store/stores";

/** Returns the alternatives to dragging the page at `index`, for its menu and for screen readers. */
export function listMoveActions(stores: Stores, index: number, isLast: boolean): Action[] {
  function moveToIndex(toIndex: number) {
    movePage(stores, index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to page ${toIndex + 1}`);
  }
  const moveToEnd = () => moveToIndex(stores.conversionDraft.getState().inputs.length - 1);

  const backwardActions: Action[] = [
    { label: "Move to start", icon: "play-skip-back-outline", onPress: () => moveToIndex(0) },
    { label: "Move earlier", icon: "arrow-back", onPress: () => moveToIndex(index - 1) },
  ];
  const forwardActions: Action[] = [
    { label: "Move later", icon: "arrow-forward", onPress: () => moveToIndex(index + 1) },
    { label: "Move to end", icon: "play-skip-forward-outline", onPress: moveToEnd },
  ];
  return [...(index === 0 ? [] : backwardActions), ...(isLast ? [] : forwardActions)];
}
