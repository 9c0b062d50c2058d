import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";

import { applyOpacity, type ColorName, colors } from "../../styles/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tinted rounded square whose edge is `size`. */
export function IconTile({ name, size = 40, color = "textBody" }: IconProps) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: applyOpacity(color, 0.15) }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
