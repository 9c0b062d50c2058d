import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/common/Badge";
import { Button } from "../../components/common/Button";
import { IconTile } from "../../components/common/Icon";
import { PageStackIllustration } from "../../components/documents/PageIllustration";
import { EmptyState } from "../../components/feedback/EmptyState";
import { AppImage } from "../../components/images/AppImage";
import { CardStack } from "../../components/images/CardStack";
import type { RecordKind } from "../../hooks/useLibraryQueries";
import { useOpenTool } from "../../hooks/useOpenTool";
import { artwork } from "../../styles/artwork";
import { radii, spacing } from "../../styles/theme";

const CARD_WIDTH = 96;

export function EmptySegment({ kind }: { kind: RecordKind }) {
  const openTool = useOpenTool();

  switch (kind) {
    case "images":
      return (
        <EmptyState
          image={<ArtworkStack />}
          title="No images yet"
          message="Everything that you generate is kept here, on this phone."
        >
          <Button
            label="Open Image Generator"
            icon="sparkles"
            onPress={() => openTool("/generator")}
          />
        </EmptyState>
      );
    case "presets":
      return (
        <EmptyState
          image={<PresetIllustration />}
          title="No prompts yet"
          message="Build a prompt that you like, and save it here as a preset."
        >
          <Button
            label="Open Prompt Builder"
            icon="color-wand"
            onPress={() => openTool("/prompt-builder")}
          />
        </EmptyState>
      );
    case "documents":
      return (
        <EmptyState
          image={<PageStackIllustration pageWidth={80} />}
          title="No documents yet"
          message="The PDFs that you make or compress are kept here."
        >
          <Button
            label="Open Images to PDF"
            icon="images"
            onPress={() => openTool("/images-to-pdf")}
          />
          <Button
            label="Open PDF Compressor"
            icon="contract"
            variant="secondary"
            onPress={() => openTool("/compressor")}
          />
        </EmptyState>
      );
  }
}

export function NoSearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  return (
    // Limited to the upper part of the screen, which the keyboard leaves visible.
    <View style={styles.searchResults}>
      <EmptyState
        image={<IconTile name="search" size={56} />}
        title="No results"
        message={`Nothing here matches “${query}”.`}
      >
        <Button label="Clear search" variant="secondary" onPress={onClear} />
      </EmptyState>
    </View>
  );
}

function ArtworkStack() {
  return (
    <CardStack
      cardWidth={CARD_WIDTH}
      cornerRadius={radii.row}
      left={<AppImage source={artwork.auroraLake} style={styles.card} />}
      center={<AppImage source={artwork.lighthouse} style={styles.card} />}
      right={<AppImage source={artwork.koiPond} style={styles.card} />}
    />
  );
}

function PresetIllustration() {
  return (
    <View style={styles.preset}>
      <IconTile name="color-wand" color="violet" size={76} />
      <View style={styles.badges}>
        <Badge label="Watercolor" color="violet" />
        <Badge label="Golden hour" color="primary" />
        <Badge label="Close-up" color="sky" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  searchResults: { flex: 1, maxHeight: 320 },
  card: { width: CARD_WIDTH, height: 132, borderRadius: radii.row },
  preset: { alignItems: "center", gap: spacing.screen },
  badges: { flexDirection: "row", gap: 6 },
});
