import { StyleSheet, View } from "react-native";

import { applyOpacity, type ColorName, radii } from "../../styles/theme";
import { AppText } from "./AppText";

export function Badge({ label, color = "textBody" }: { label: string; color?: ColorName }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: 180, paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
