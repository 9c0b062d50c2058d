import { useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { BottomBar } from "../../components/common/BottomBar";
import { Button } from "../../components/common/Button";
import { IconTile } from "../../components/common/Icon";
import { Screen } from "../../components/common/Screen";
import { formatOutputSize } from "../../components/documents/DocumentSummary";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Skeleton } from "../../components/feedback/Skeleton";
import { navigateBack, ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useApp } from "../../hooks/useApp";
import { useExportActions } from "../../hooks/useExportActions";
import { useRecordsByIds } from "../../hooks/useLibraryQueries";
import { formatBytes } from "../../lib/format";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { abbreviateName } from "../../lib/text";
import { radii, spacing } from "../../styles/theme";
import { ComparisonSlider } from "./ComparisonSlider";

export function CompareScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: documents, isPending } = useRecordsByIds("documents", [id]);

  return (
    <Screen header={<ScreenHeader title="Compare" />}>
      {isPending ? <Skeleton style={styles.skeleton} /> : <Comparison document={documents?.[0]} />}
    </Screen>
  );
}

function Comparison({ document }: { document: LibraryDocument | undefined }) {
  const { fileSystem } = useApp().services;
  const { shareDocuments, saveDocuments, openDocument } = useExportActions();

  if (!document?.beforeImagePath || !document.afterImagePath) {
    return (
      <EmptyState
        image={<IconTile name="git-compare-outline" size={76} />}
        title="Nothing to compare"
        message={
          document
            ? "No picture in this PDF was changed."
            : "This PDF is no longer in your Library."
        }
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.content}>
        <View style={styles.sizes}>
          <View accessible>
            <AppText variant="caption" color="textCaption">
              Original
            </AppText>
            <AppText variant="heading">{formatBytes(document.originalBytes ?? 0)}</AppText>
          </View>
          <View accessible style={styles.outputSize}>
            <AppText variant="caption" color="textCaption">
              Compressed
            </AppText>
            <AppText variant="heading" color={document.state === "done" ? "success" : "primary"}>
              {formatOutputSize(document)}
            </AppText>
          </View>
        </View>
        <ComparisonSlider
          beforeUri={fileSystem.getDocumentUri(document.beforeImagePath)}
          afterUri={fileSystem.getDocumentUri(document.afterImagePath)}
        />
        <AppText variant="caption" color="textCaption" isCentered>
          {`The largest changed picture in ${abbreviateName(document.sourceName)}.\nDrag to compare, pinch to zoom.`}
        </AppText>
      </View>
      <BottomBar>
        <Button
          label="Open"
          icon="open-outline"
          variant="secondary"
          layout="iconOnly"
          onPress={() => openDocument(document)}
        />
        <Button
          label="Share"
          icon="share-outline"
          onPress={() => shareDocuments([document])}
          style={styles.mainButton}
        />
        <Button
          label="Save to files"
          icon="folder-outline"
          variant="secondary"
          layout="iconOnly"
          onPress={() => saveDocuments([document])}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    margin: spacing.screen,
    marginTop: 54,
    marginBottom: 150,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.medium,
    padding: spacing.screen,
    paddingTop: 0,
  },
  sizes: { flexDirection: "row", justifyContent: "space-between" },
  outputSize: { alignItems: "flex-end" },
  mainButton: { flex: 1 },
});
