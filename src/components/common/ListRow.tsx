import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "../../styles/theme";
import { AppText } from "./AppText";

interface ListRowProps {
  title: string;
  description: string;
  titleColor?: ColorName;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A flat row with a title and a description. Wrap it in `Touchable` to make it a control. */
export function ListRow({ title, description, titleColor, children }: ListRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.large, paddingVertical: 4 },
  text: { flex: 1, gap: 1 },
});
