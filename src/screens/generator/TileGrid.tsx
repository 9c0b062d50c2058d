import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "../../hooks/useLayoutSize";
import type { Size } from "../../services/imageCodec";
import { spacing } from "../../styles/theme";
import { computeGridLayout, TILE_GAP } from "./gridLayout";

interface TileGridProps {
  tileCount: number;
  aspectRatio: number;
  renderTiles: (tileSize: Size) => ReactNode;
}

/** Centers the tiles in the space that is left, at the largest size that needs no scrolling. */
export function TileGrid({ tileCount, aspectRatio, renderTiles }: TileGridProps) {
  const [bounds, handleLayout] = useLayoutSize();
  const { columnCount, tileSize } = computeGridLayout(bounds, tileCount, aspectRatio);

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      <View style={[styles.grid, { width: columnCount * (tileSize.width + TILE_GAP) }]}>
        {renderTiles(tileSize)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.screen,
  },
  grid: {
    position: "absolute",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: TILE_GAP,
  },
});
