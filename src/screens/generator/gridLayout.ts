import type { Size } from "../../services/imageCodec";

export const TILE_GAP = 8;

/** Returns the largest tiles of `aspectRatio` for which `tileCount` fit in `bounds`. */
export function computeGridLayout(bounds: Size, tileCount: number, aspectRatio: number) {
  let bestLayout = { columnCount: 1, tileWidth: 0 };
  for (let columnCount = 1; columnCount <= tileCount; columnCount++) {
    const rowCount = Math.ceil(tileCount / columnCount);
    const maxWidth = (bounds.width - TILE_GAP * (columnCount - 1)) / columnCount;
    const maxHeight = (bounds.height - TILE_GAP * (rowCount - 1)) / rowCount;
    const tileWidth = Math.floor(Math.min(maxWidth, maxHeight * aspectRatio));
    if (tileWidth > bestLayout.tileWidth) bestLayout = { columnCount, tileWidth };
  }

  const { columnCount, tileWidth } = bestLayout;
  return {
    columnCount,
    tileSize: { width: tileWidth, height: Math.floor(tileWidth / aspectRatio) },
  };
}
