import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useItemContext } from "react-native-sortables";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useApp } from "../../hooks/useApp";
import type { Size } from "../../services/imageCodec";
import { type ConversionPage, removePages, rotatePage } from "../../store/conversionDraft";
import { isLoading } from "../../store/draftInputs";
import { colors, radii, sizes } from "../../styles/theme";
import { listMoveActions } from "./pageMoves";
import { PagePreview } from "./PagePreview";

/** Half of the gap between pages. The remove button overhangs the page by this much. */
export const TILE_PADDING = 6;
const DRAG_TILT_DEGREES = -3;

interface PageTileProps {
  page: ConversionPage;
  index: number;
  bounds: Size;
  onPress: () => void;
}

export function PageTile({ page, index, bounds, onPress }: PageTileProps) {
  const app = useApp();
  const isLast = useStore(app.stores.conversionDraft, (draft) => index === draft.inputs.length - 1);
  const moveActions = listMoveActions(app.stores, index, isLast);
  const pageNumber = index + 1;

  const dragProgress = useItemContext().activationAnimationProgress;
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${dragProgress.get() * DRAG_TILT_DEGREES}deg` }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({ opacity: dragProgress.get() }));
  const footerStyle = useAnimatedStyle(() => ({ opacity: 1 - dragProgress.get() }));

  return (
    <Animated.View style={[styles.tile, tiltStyle]}>
      <Touchable
        label={`Page ${pageNumber}, ${page.name}`}
        aria-busy={isLoading(page)}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        // A long press starts a drag, so it must not also open the menu.
        onLongPress={() => undefined}
        style={[styles.page, { height: bounds.height }]}
      >
        <PagePreview page={page} bounds={bounds} />
        <Animated.View style={[styles.dragOutline, outlineStyle]} />
      </Touchable>
      <Animated.View style={[styles.footer, footerStyle]}>
        <AppText variant="control" color={page.errorCode ? "danger" : "textBody"} isTabular>
          {pageNumber}
        </AppText>
        {page.file && (
          <Touchable
            label={`Rotate page ${pageNumber}`}
            onPress={() => rotatePage(app.stores, page)}
            style={styles.rotateButton}
          >
            <Icon name="refresh" size={18} color="textCaption" />
          </Touchable>
        )}
      </Animated.View>
      <Touchable
        label={`Remove page ${pageNumber}`}
        onPress={() => removePages(app, [page])}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={15} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, paddingTop: TILE_PADDING },
  page: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.page,
    backgroundColor: colors.surface,
  },
  dragOutline: {
    position: "absolute",
    inset: -1,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.page,
  },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: 36,
    paddingLeft: 4,
  },
  rotateButton: {
    alignSelf: "flex-end",
    alignItems: "flex-end",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: 6,
    paddingRight: 2,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    alignItems: "flex-end",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeBadge: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.controlSelected,
  },
});
