import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Icon } from "../../components/common/Icon";
import { Skeleton } from "../../components/feedback/Skeleton";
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
  /** Positioned relative to the page, and not clipped by it. */
  children?: ReactNode;
}

/** Draws a page with the layout that the export uses. */
export function PagePreview({
  page: { file, rotation, errorCode },
  bounds,
  children,
}: PagePreviewProps) {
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
  if (!file) return <Skeleton style={[styles.loadingPage, bounds]} />;

  const { pageSize, imageBox } = computePageLayout(file.size, rotation, options);
  const scale = Math.min(bounds.width / pageSize.width, bounds.height / pageSize.height);
  const unrotatedImageSize = rotateSize(scaleSize(imageBox, scale), rotation);

  return (
    <View>
      <View style={[styles.page, scaleSize(pageSize, scale)]}>
        <AppImage
          source={file.thumbnailPath && services.fileSystem.getDocumentUri(file.thumbnailPath)}
          style={[unrotatedImageSize, { transform: [{ rotate: `${rotation}deg` }] }]}
        />
      </View>
      {children}
    </View>
  );
}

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
  loadingPage: { borderRadius: radii.page },
});
