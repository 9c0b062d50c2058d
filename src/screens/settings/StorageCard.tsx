import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Skeleton } from "../../components/feedback/Skeleton";
import { formatBytes } from "../../lib/format";
import type { StorageUsage } from "../../store/storage";
import { colors, radii, spacing } from "../../styles/theme";

export function StorageCard({ usage }: { usage: StorageUsage | undefined }) {
  if (!usage) return <Skeleton style={styles.card} />;

  const categories = [
    { label: "Images", sizeBytes: usage.imageBytes, backgroundColor: colors.violet },
    { label: "PDFs", sizeBytes: usage.pdfBytes, backgroundColor: colors.sky },
    { label: "Cache", sizeBytes: usage.cacheBytes, backgroundColor: colors.textCaption },
  ];
  const totalBytes = categories.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  return (
    <View accessible style={styles.card}>
      <View style={styles.total}>
        <AppText variant="display">{formatBytes(totalBytes)}</AppText>
        <AppText color="textCaption">on this phone</AppText>
      </View>
      <View style={[styles.bar, totalBytes === 0 && styles.emptyBar]}>
        {categories
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, backgroundColor }) => (
            <View
              key={label}
              style={[styles.swatch, { flexGrow: sizeBytes / totalBytes, backgroundColor }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ label, sizeBytes, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="caption" color="textBody">
              {label} {formatBytes(sizeBytes)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    minHeight: 118,
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.small,
  },
  bar: { flexDirection: "row", gap: 3, height: 8, borderRadius: radii.pill },
  emptyBar: { backgroundColor: colors.controlSelected },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
});
