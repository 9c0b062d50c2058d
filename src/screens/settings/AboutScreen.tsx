import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Badge } from "../../components/common/Badge";
import { Divider } from "../../components/common/Divider";
import { Screen } from "../../components/common/Screen";
import { Logo } from "../../components/images/Logo";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { spacing } from "../../styles/theme";
import { APP_VERSION } from "./appVersion";
import { LinkRow } from "./SettingsSection";

export function AboutScreen() {
  return (
    <Screen isScrollable header={<ScreenHeader title="About" />} contentStyle={styles.content}>
      <View style={styles.identity}>
        <Logo size={72} />
        <AppText variant="title">Sparkfold</AppText>
        <Badge label={`Version ${APP_VERSION}`} />
        <AppText color="textBody" isCentered style={styles.summary}>
          Make images from words, and PDFs that fit. No account, and no tracking.
        </AppText>
      </View>
      <LinkRow
        title="Privacy"
        description="What stays on this phone, and what leaves it"
        onPress={() => router.navigate("/privacy")}
      />
      <Divider />
      <LinkRow
        title="Open-source licences"
        description="The software that Sparkfold is built on"
        onPress={() => router.navigate("/licenses")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
  identity: {
    alignItems: "center",
    gap: spacing.medium,
    paddingTop: spacing.section,
    paddingBottom: 32,
  },
  summary: { maxWidth: 280, marginTop: 4 },
});
