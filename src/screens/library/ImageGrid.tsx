import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SectionLabel } from "../../components/common/SectionLabel";
import { ImageTile } from "../../components/images/ImageTile";
import { useRecordPages } from "../../hooks/useLibraryQueries";
import { spacing } from "../../styles/theme";
import { COLUMN_COUNT, groupImagesIntoRows } from "./imageGridRows";
import { RecordList, type SegmentListProps } from "./RecordList";

const TILE_GAP = 5;

export function ImageGrid({ query, selection }: SegmentListProps) {
  const pages = useRecordPages("images", query);
  const rows = useMemo(() => groupImagesIntoRows(pages.data ?? []), [pages.data]);
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const tileEdge = (rowWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
  const tileSize = { width: tileEdge, height: tileEdge };
  const { selectedIds, toggleId } = selection;

  function handlePress(id: string) {
    if (selectedIds) toggleId(id);
    else router.navigate({ pathname: "/images/[id]", params: { id, query } });
  }

  return (
    <RecordList
      pages={pages}
      data={rows}
      skeletonStyle={tileSize}
      getItemType={(row) => (row.dayLabel ? "labelled" : "plain")}
      renderItem={({ item: row }) => (
        <>
          {row.dayLabel && <SectionLabel label={row.dayLabel} style={styles.dayLabel} />}
          <View style={styles.row}>
            {row.images.map((image, columnIndex) => (
              <ImageTile
                // Keyed by column, so that the list can recycle the tiles of a row.
                key={columnIndex}
                image={image}
                isSelected={selectedIds?.has(image.id)}
                onPress={() => handlePress(image.id)}
                onLongPress={() => toggleId(image.id)}
                style={tileSize}
              />
            ))}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingVertical: spacing.medium },
  row: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
});
