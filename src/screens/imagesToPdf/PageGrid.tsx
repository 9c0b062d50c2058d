import { type PropsWithChildren, useCallback, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { useStore } from "zustand";

import { ListHeading } from "../../components/common/ListHeading";
import { playTapHaptic } from "../../components/feedback/haptics";
import { useApp } from "../../hooks/useApp";
import { formatCount } from "../../lib/format";
import { type ConversionPage, movePage } from "../../store/conversionDraft";
import { isLoading } from "../../store/draftInputs";
import { durationsMs, spacing } from "../../styles/theme";
import { PageMenu } from "./PageMenu";
import { PageTile, TILE_PADDING } from "./PageTile";

const COLUMN_COUNT = 3;

const getPageId = (page: ConversionPage) => page.id;

/** The reorderable pages. `children` follow them in the same scroll view. */
export function PageGrid({ isLocked, children }: PropsWithChildren<{ isLocked: boolean }>) {
  const { stores } = useApp();
  const pages = useStore(stores.conversionDraft, (draft) => draft.inputs);
  const isAllLandscape = useStore(
    stores.conversionDraft,
    ({ settings }) => settings.orientation === "landscape" && settings.pageSize !== "Fit",
  );
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [menu, setMenu] = useState<{ pageId: string; isOpen: boolean } | null>(null);

  const gridWidth = useWindowDimensions().width - 2 * (spacing.screen - TILE_PADDING);
  const width = gridWidth / COLUMN_COUNT - 2 * TILE_PADDING;
  const height = isAllLandscape ? width / Math.SQRT2 : width * Math.SQRT2;
  const bounds = useMemo(() => ({ width, height }), [width, height]);

  // The grid renders only the changed pages again, for as long as this function stays the same.
  const renderPage = useCallback<SortableGridRenderItem<ConversionPage>>(
    ({ item, index }) => (
      <PageTile
        page={item}
        index={index}
        bounds={bounds}
        onPress={() => setMenu({ pageId: item.id, isOpen: true })}
      />
    ),
    [bounds],
  );

  function getCaption() {
    const loadingCount = pages.filter(isLoading).length;
    if (loadingCount > 0) return `Adding ${formatCount(loadingCount, "image")}…`;
    return isLocked || pages.length === 1 ? "" : "Hold and drag to reorder";
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <ListHeading title={formatCount(pages.length, "page")} caption={getCaption()} />
      <View aria-hidden={isLocked} style={[styles.grid, isLocked && styles.lockedGrid]}>
        <Sortable.Grid
          data={pages}
          columns={COLUMN_COUNT}
          keyExtractor={getPageId}
          renderItem={renderPage}
          scrollableRef={scrollRef}
          sortEnabled={!isLocked}
          activationAnimationDuration={durationsMs.fast}
          dropAnimationDuration={durationsMs.normal}
          inactiveItemOpacity={0.7}
          onDragStart={playTapHaptic}
          onDragEnd={({ fromIndex, toIndex }) => movePage(stores, fromIndex, toIndex)}
        />
      </View>
      {children}
      {menu && <PageMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.section,
  },
  grid: { zIndex: 1, marginHorizontal: -TILE_PADDING },
  lockedGrid: { opacity: 0.5, pointerEvents: "none" },
});
