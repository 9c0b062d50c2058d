import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Screen } from "../../components/common/Screen";
import {
  CompressionIllustration,
  PageStackIllustration,
} from "../../components/documents/PageIllustration";
import { TabHeader } from "../../components/navigation/TabHeader";
import { spacing } from "../../styles/theme";
import { RecentDocuments } from "./RecentDocuments";
import { ToolCard } from "./ToolCard";

export function ToolsScreen() {
  return (
    <Screen isScrollable header={<TabHeader title="Tools" />} contentStyle={styles.content}>
      <ToolCard
        title="Images to PDF"
        description="Turn photos of pages into one tidy document."
        color="sky"
        Illustration={PageStackIllustration}
        onPress={() => router.navigate("/images-to-pdf")}
      />
      <ToolCard
        title="PDF Compressor"
        description="Name a size. Text stays sharp and searchable."
        color="success"
        Illustration={CompressionIllustration}
        onPress={() => router.navigate("/compressor")}
      />
      <View style={styles.note}>
        <Icon name="lock-closed" size={13} color="textCaption" />
        <AppText variant="caption" color="textCaption" style={styles.noteText}>
          Works offline. Files stay on this phone.
        </AppText>
      </View>
      <RecentDocuments />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingTop: 2, paddingBottom: spacing.screen },
  note: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  noteText: { flexShrink: 1 },
});
