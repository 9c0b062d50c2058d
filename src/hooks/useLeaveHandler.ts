import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/**
 * Calls `onLeave` when navigation removes this screen. Unlike an unmount, that excludes Android
 * destroying the activity while the app is in the background.
 */
export function useLeaveHandler(onLeave: () => void): void {
  const navigation = useNavigation();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => navigation.addListener("beforeRemove", () => handleLeave()), [navigation]);
}
