import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { APP_VERSION } from "./appVersion";
import { NotificationSection } from "./NotificationSection";
import { LinkRow, SettingsSection } from "./SettingsSection";
import { StorageSection } from "./StorageSection";

export function SettingsScreen() {
  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" />} contentStyle={styles.content}>
      <NotificationSection />
      <StorageSection />
      <SettingsSection label="Sparkfold">
        <LinkRow
          title="About"
          description={`Privacy, licences, version ${APP_VERSION}`}
          onPress={() => router.navigate("/about")}
        />
      </SettingsSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 30, paddingTop: 4 },
});
