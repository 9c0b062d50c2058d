import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, AppState } from "react-native";

import { playResultHaptic } from "../../components/feedback/haptics";
import { showErrorToast, showSuccessToast } from "../../components/feedback/toasts";
import { useApp } from "../../hooks/useApp";
import { useOpenTool } from "../../hooks/useOpenTool";
import { type BatchResult, JOB_ROUTES, listFinishedBatches } from "../../lib/jobs/batches";

/** Announces each finished batch, with a toast when its own screen is not the visible one. */
export function useJobAnnouncements(): void {
  const { stores } = useApp();
  const pathname = usePathname();
  const openTool = useOpenTool();

  const announceResult = useEffectEvent(({ kind, isSuccess, title, body }: BatchResult) => {
    if (AppState.currentState === "background") return;
    const route = JOB_ROUTES[kind];

    if (pathname === route) {
      playResultHaptic(isSuccess);
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    } else if (isSuccess) {
      showSuccessToast(title);
    } else {
      showErrorToast(title, { label: "See why", onClick: () => openTool(route) });
    }
  });

  useEffect(
    () =>
      stores.jobs.subscribe((statuses, previousStatuses) => {
        for (const result of listFinishedBatches(statuses, previousStatuses))
          announceResult(result);
      }),
    [stores],
  );
}
