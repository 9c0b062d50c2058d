import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, Linking } from "react-native";
import { useStore } from "zustand";

import { Divider } from "../../components/common/Divider";
import { Banner } from "../../components/feedback/Banner";
import { SwitchRow } from "../../components/forms/SwitchRow";
import { useApp } from "../../hooks/useApp";
import {
  isNotificationPermissionDenied,
  requestNotificationPermission,
} from "../../store/notificationSettings";
import { SettingsSection } from "./SettingsSection";

export function NotificationSection() {
  const app = useApp();
  const { notifyJobs, notifyPosts } = useStore(app.stores.settings);
  const { data: isDenied, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => isNotificationPermissionDenied(app),
  });

  // The user may change the permission in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function changeToggle(name: "notifyJobs" | "notifyPosts", isOn: boolean) {
    app.stores.settings.setState({ [name]: isOn });
    if (!isOn) return;
    await requestNotificationPermission(app);
    await refetch();
  }

  return (
    <SettingsSection label="Notifications">
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          message="Your phone blocks Sparkfold's notifications"
          action={{
            label: "Allow",
            icon: "settings-outline",
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      <SwitchRow
        title="Job finished"
        description="When an image or PDF is ready and you're in another app"
        value={notifyJobs}
        onChange={(isOn) => changeToggle("notifyJobs", isOn)}
      />
      <Divider />
      <SwitchRow
        title="New posts"
        description="From Tech Club and the blog"
        value={notifyPosts}
        onChange={(isOn) => changeToggle("notifyPosts", isOn)}
      />
    </SettingsSection>
  );
}
