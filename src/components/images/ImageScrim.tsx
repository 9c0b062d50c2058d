import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { applyOpacity } from "../../styles/theme";

/** Darkens the lower part of an image so that text over it keeps its contrast. */
export function ImageScrim({ endOpacity = 0.92 }: { endOpacity?: number }) {
  return (
    <LinearGradient
      colors={[
        applyOpacity("background", 0),
        applyOpacity("background", endOpacity * 0.65),
        applyOpacity("background", endOpacity),
      ]}
      locations={[0.3, 0.66, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
