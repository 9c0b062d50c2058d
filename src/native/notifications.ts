import { Platform } from "react-native";
import notifee, {
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationSettings,
} from "react-native-notify-kit";

import type {
  NotificationPermission,
  NotificationPress,
  Notifications,
} from "../services/background";
import { prepareAndroidOptions } from "./notificationChannels";
import type { NotificationEvents } from "./notificationEvents";

function getPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

export function createNotifications(events: NotificationEvents): Notifications {
  let pressListener: ((press: NotificationPress) => void) | null = null;
  /** A press that arrived before the router mounted. */
  let pendingNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    pendingNotification = pressListener ? undefined : notification;
    const route = notification?.data?.route;
    if (notification?.id && typeof route === "string")
      pressListener?.({ id: notification.id, route });
  }

  events.subscribe(({ type, detail }) => {
    if (type === EventType.PRESS) reportPress(detail.notification);
  });

  return {
    getPermission: async () => getPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermission(await notifee.requestPermission()),
    dismissAllNotifications: () => notifee.cancelAllNotifications(),

    async showNotification({ id, channel, title, body, route }) {
      const android = await prepareAndroidOptions(channel);
      await notifee.displayNotification({
        id,
        title,
        body: escapeBody(body),
        data: { route },
        android,
      });
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      reportPress(pendingNotification);
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
      return () => (pressListener = null);
    },
  };
}

/** Android renders a notification's body as HTML, and a post title is plain text. */
function escapeBody(text: string): string {
  return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}
