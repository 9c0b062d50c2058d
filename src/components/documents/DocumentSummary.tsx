import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatBytes, formatCount, formatDay } from "../../lib/format";
import type { LibraryDocument } from "../../lib/library/documentRepository";
import { radii, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { AppImage } from "../images/AppImage";

/** Rounds away from the target, so a missed target never reads as met, nor a met one as missed. */
export function formatOutputSize({ outputBytes, state, targetBytes }: LibraryDocument): string {
  if (targetBytes === null) return formatBytes(outputBytes);
  return formatBytes(outputBytes, state === "target_not_met" ? Math.ceil : Math.floor);
}

export function formatDocumentDetails(document: LibraryDocument): string {
  const pageCountText = formatCount(document.pageCount, "page");
  return `${pageCountText} · ${formatOutputSize(document)} · ${formatDay(document.createdAt)}`;
}

interface DocumentSummaryProps {
  fileName: string;
  /** Text, which may contain nested `AppText`. */
  details: ReactNode;
  thumbnailUri: string | null;
  placeholderIcon?: IconName;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A PDF's thumbnail, name and status line. */
export function DocumentSummary({
  fileName,
  details,
  thumbnailUri,
  placeholderIcon = "document-text-outline",
  children,
}: DocumentSummaryProps) {
  return (
    <View style={styles.row}>
      <AppImage source={thumbnailUri} placeholderIcon={placeholderIcon} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {details}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.large },
  thumbnail: { width: 38, height: 52, borderRadius: radii.page },
  text: { flex: 1, gap: 1 },
});
