import { Platform } from "react-native";

import type { AppRuntime } from "./appRuntime";

export async function requestNotificationPermission({
  services,
  stores,
}: AppRuntime): Promise<void> {
  stores.settings.setState({ hasRequestedNotifications: true });
  // A failed request has the effect of a denial: everything works without notifications.
  await services.notifications.requestPermission().catch(() => undefined);
}

export async function isNotificationPermissionDenied({
  services,
  stores,
}: AppRuntime): Promise<boolean> {
  const isDenied = (await services.notifications.getPermission()) === "denied";
  // Android also reports "denied" before the first request.
  return (
    isDenied && (Platform.OS !== "android" || stores.settings.getState().hasRequestedNotifications)
  );
}
