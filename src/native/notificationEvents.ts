import notifee, { type Event } from "react-native-notify-kit";

export interface NotificationEvents {
  subscribe(listener: (event: Event) => void): void;
}

/** Merges foreground and background events. The library accepts only one background handler. */
export function createNotificationEvents(): NotificationEvents {
  const listeners: ((event: Event) => void)[] = [];
  const dispatchEvent = (event: Event) => listeners.forEach((listener) => listener(event));

  notifee.onForegroundEvent(dispatchEvent);
  notifee.onBackgroundEvent(async (event) => dispatchEvent(event));

  return { subscribe: (listener) => void listeners.push(listener) };
}
