import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Screen } from "../../components/common/Screen";
import { Logo } from "../../components/images/Logo";
import { TabHeader } from "../../components/navigation/TabHeader";
import { artwork } from "../../styles/artwork";
import { spacing } from "../../styles/theme";
import { GeneratorCard } from "./GeneratorCard";
import { TechClubCard } from "./TechClubCard";
import { ToolTile } from "./ToolTile";

export function CreateScreen() {
  return (
    <Screen
      isScrollable
      header={<TabHeader title="Sparkfold" leading={<Logo size={30} />} />}
      contentStyle={styles.content}
    >
      <GeneratorCard />
      <View style={styles.row}>
        <ToolTile
          title="Prompt Builder"
          description="Style, light and mood"
          visual={{ icon: "color-wand", color: "violet" }}
          onPress={() => router.navigate("/prompt-builder")}
        />
        <ToolTile
          title="Gallery"
          description="Prompts to try"
          visual={{ image: artwork.auroraLake }}
          onPress={() => router.navigate("/explore?section=gallery")}
        />
      </View>
      <View style={styles.row}>
        <ToolTile
          title="Images to PDF"
          description="Up to 100 photos"
          visual={{ icon: "images", color: "sky" }}
          onPress={() => router.navigate("/images-to-pdf")}
        />
        <ToolTile
          title="PDF Compressor"
          description="Fit an upload limit"
          visual={{ icon: "contract", color: "success" }}
          onPress={() => router.navigate("/compressor")}
        />
      </View>
      <TechClubCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingTop: 2, paddingBottom: spacing.screen },
  row: { flexDirection: "row", gap: spacing.medium },
});
