import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { AppText } from "./AppText";

/** The line above a tool's inputs: their count, and a remark at the end of the row. */
export function ListHeading({ title, caption }: { title: string; caption: string }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textCaption" isTabular style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.large },
  caption: { flex: 1, textAlign: "right" },
});
