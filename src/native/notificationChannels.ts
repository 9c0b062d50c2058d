import notifee, { AndroidImportance, type NotificationAndroid } from "react-native-notify-kit";

import { colors } from "../styles/theme";

const CHANNELS = {
  jobs: { name: "Job finished", importance: AndroidImportance.DEFAULT },
  posts: { name: "New posts", importance: AndroidImportance.DEFAULT },
  progress: { name: "Job progress", importance: AndroidImportance.LOW },
};

/** Creates the channel, which does nothing on iOS, and returns the options that all channels share. */
export async function prepareAndroidOptions(
  channelId: keyof typeof CHANNELS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({ id: channelId, ...CHANNELS[channelId] });
  return {
    channelId,
    smallIcon: "ic_notification",
    color: colors.primary,
    pressAction: { id: "default", launchActivity: "default" },
  };
}
