import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { IconTile } from "../../components/common/Icon";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { spacing } from "../../styles/theme";

const TOPICS = [
  {
    icon: "phone-portrait",
    color: "success",
    title: "What stays on this phone",
    text: "Your Library, drafts and settings. Photos and PDFs are processed here, and are never uploaded by Sparkfold.",
  },
  {
    icon: "sparkles",
    color: "primary",
    title: "What is sent",
    text: "When you tap Generate or Enhance with AI, your prompt goes through our server to the AI model, with the ratio and the number of images. Our server keeps neither your prompt nor your images. The model's provider handles them under its own terms, and isn't told who you are.",
  },
  {
    icon: "eye-off",
    color: "violet",
    title: "No account, no tracking",
    text: "Sparkfold sends no analytics and no identifiers, and asks only for ads that aren't personalised. Like any server, ours sees your network address when you generate or load the Gallery and posts. It never stores the address, only a scrambled code that limits overuse and then expires.",
  },
  {
    icon: "cloud",
    color: "sky",
    title: "Backups",
    text:
      Platform.OS === "android"
        ? "Sparkfold opts out of Android's cloud backup, so save or share what you want to keep. Some phones still copy app data when you move straight to a new phone."
        : "If your iPhone backs up to iCloud or a computer, the backup includes your Library, drafts and settings. You can leave Sparkfold out in your iCloud storage settings.",
  },
  {
    icon: "trash",
    color: "rose",
    title: "Deleting",
    text: "Deleting an item removes its files from this phone. Delete all data, in Settings, removes everything. Copies that you saved or shared aren't affected.",
  },
] as const;

export function PrivacyScreen() {
  return (
    <Screen isScrollable header={<ScreenHeader title="Privacy" />} contentStyle={styles.content}>
      <AppText variant="title">Your work is yours</AppText>
      {TOPICS.map(({ icon, color, title, text }) => (
        <View key={title} style={styles.topic}>
          <IconTile name={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="label" role="heading">
              {title}
            </AppText>
            <AppText color="textBody">{text}</AppText>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.section, paddingTop: spacing.small },
  topic: { flexDirection: "row", gap: 14 },
  text: { flex: 1, gap: 4 },
});
