import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { applyOpacity, type ColorName, colors } from "../../styles/theme";

/** The background of a card: the surface color, tinted from the top left corner. */
export function CardGradient({ color }: { color: ColorName }) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.13), applyOpacity(color, 0)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0.9 }}
      style={styles.gradient}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", inset: 0, backgroundColor: colors.surface },
});
