import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useApp } from "../../hooks/useApp";
import { useOpenTool } from "../../hooks/useOpenTool";
import { JOB_ROUTES } from "../../lib/jobs/batches";
import type { NotificationPress } from "../../services/background";

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationRouting(): void {
  const { services, stores } = useApp();
  const openTool = useOpenTool();

  const handlePress = useEffectEvent(({ id, route }: NotificationPress) => {
    // iOS reports a launching press twice, and Android repeats it at a later launch.
    if (id === stores.settings.getState().lastPressedNotificationId) return;
    stores.settings.setState({ lastPressedNotificationId: id });

    const toolRoute = Object.values(JOB_ROUTES).find((jobRoute) => jobRoute === route);
    if (toolRoute) openTool(toolRoute);
    else router.navigate(route);
  });

  useEffect(
    () => services.notifications.subscribeToPresses((press) => handlePress(press)),
    [services],
  );
}
