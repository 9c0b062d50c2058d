import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes } from "../../styles/theme";
import { AppText } from "./AppText";
import type { Action } from "./FloatingToolbar";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A dashed button that adds inputs to a tool. It shares its row equally with its siblings. */
export function AddTile({
  label,
  icon,
  onPress,
  style,
}: Action & { style?: StyleProp<ViewStyle> }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, style]}>
      <Icon name={icon} size={22} color="textBody" />
      <AppText variant="control" color="textBody">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.button,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
});
