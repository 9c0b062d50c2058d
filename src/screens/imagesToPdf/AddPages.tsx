import { StyleSheet, View } from "react-native";

import { AddTile } from "../../components/common/AddTile";
import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { PageStackIllustration } from "../../components/documents/PageIllustration";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useIsViewportNarrow } from "../../hooks/useIsViewportNarrow";
import { MAX_CONVERSION_IMAGE_COUNT } from "../../lib/pdf/options";
import type { ImageSource } from "../../services/device";
import { spacing } from "../../styles/theme";

interface AddPagesProps {
  onPick: (source: ImageSource) => void;
  onOpenLibrary: () => void;
}

export function NoPages({ onPick, onOpenLibrary }: AddPagesProps) {
  const isViewportNarrow = useIsViewportNarrow();
  return (
    <>
      <EmptyState
        image={<PageStackIllustration pageWidth={96} />}
        title="Turn photos into one PDF"
        message={`Add up to ${MAX_CONVERSION_IMAGE_COUNT} JPEG, PNG or HEIC images, then put them in order.`}
      />
      <BottomBar>
        <Button
          label="Camera"
          icon="camera-outline"
          variant="secondary"
          layout="stacked"
          onPress={() => onPick("camera")}
        />
        <Button
          label="Choose photos"
          icon={isViewportNarrow ? undefined : "images"}
          onPress={() => onPick("photos")}
          style={styles.mainButton}
        />
        <Button
          label="Library"
          icon="albums-outline"
          variant="secondary"
          layout="stacked"
          onPress={onOpenLibrary}
        />
      </BottomBar>
    </>
  );
}

export function AddPageTiles({ onPick, onOpenLibrary }: AddPagesProps) {
  return (
    <View style={styles.tiles}>
      <AddTile
        label="Photos"
        icon="images-outline"
        onPress={() => onPick("photos")}
        style={styles.tile}
      />
      <AddTile
        label="Camera"
        icon="camera-outline"
        onPress={() => onPick("camera")}
        style={styles.tile}
      />
      <AddTile label="Library" icon="albums-outline" onPress={onOpenLibrary} style={styles.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1, paddingHorizontal: 4 },
  tiles: { flexDirection: "row", gap: spacing.large },
  tile: { minHeight: 96 },
});
