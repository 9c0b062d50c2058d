import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "./AppText";

interface SectionLabelProps {
  label: string;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, accessory, style }: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="overline" color="textCaption" role="heading">
        {label}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
