import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Icon } from "../../components/common/Icon";
import { AppImage } from "../../components/images/AppImage";
import { useApp } from "../../hooks/useApp";
import { computePageLayout, rotateSize } from "../../lib/pdf/convert/pageLayout";
import { scaleSize } from "../../lib/pdf/geometry";
import type { Size } from "../../services/imageCodec";
import type { ConversionPage } from "../../store/conversionDraft";
import { applyOpacity, colors, radii } from "../../styles/theme";

interface PagePreviewProps {
  page: ConversionPage;
  /** The page is drawn as large as fits in this size. */
  bounds: Size;
}

/** Draws a page with the layout that the export uses. */
export const PagePreview = memo(function PagePreview({ page, bounds }: PagePreviewProps) {
  const { file, rotation, errorCode } = page;
  const { services, stores } = useApp();
  const options = useStore(
    stores.conversionDraft,
    useShallow(({ settings: { pageSize, orientation, margin, quality } }) => ({
      pageSize,
      orientation,
      margin,
      quality,
    })),
  );

  if (errorCode) {
    return (
      <View style={[styles.page, styles.failedPage, bounds]}>
        <Icon name="alert-circle-outline" size={28} color="danger" />
      </View>
    );
  }
  if (!file) {
    // Not a Skeleton: up to 100 pages load at once, and each would run its own animation.
    return (
      <View style={[styles.page, styles.loadingPage, bounds]}>
        <Icon name="hourglass-outline" color="textCaption" />
      </View>
    );
  }

  const { pageSize, imageBox } = computePageLayout(file.size, rotation, options);
  const scale = Math.min(bounds.width / pageSize.width, bounds.height / pageSize.height);
  const unrotatedImageSize = rotateSize(scaleSize(imageBox, scale), rotation);

  return (
    <View style={[styles.page, scaleSize(pageSize, scale)]}>
      <AppImage
        source={file.thumbnailPath && services.fileSystem.getDocumentUri(file.thumbnailPath)}
        style={[unrotatedImageSize, { transform: [{ rotate: `${rotation}deg` }] }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.page,
    backgroundColor: colors.white,
    overflow: "hidden",
  },
  failedPage: {
    borderWidth: 1,
    borderColor: applyOpacity("danger", 0.4),
    backgroundColor: colors.dangerSurface,
  },
  loadingPage: { backgroundColor: colors.control },
});
