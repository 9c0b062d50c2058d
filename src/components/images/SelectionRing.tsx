import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { applyOpacity, colors, radii } from "../../styles/theme";
import { Icon } from "../common/Icon";

interface SelectionRingProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectionRing({ isSelected, style }: SelectionRingProps) {
  return (
    <View style={[styles.ring, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 23,
    height: 23,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textBody,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity("black", 0.3),
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
