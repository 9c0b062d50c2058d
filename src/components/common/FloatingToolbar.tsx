import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface FloatingToolbarProps {
  actions: Action[];
  style?: StyleProp<ViewStyle>;
}

export function FloatingToolbar({ actions, style }: FloatingToolbarProps) {
  return (
    <View style={[styles.toolbar, style]}>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} color={isDestructive ? "danger" : "text"} />
          <AppText variant="micro" color={isDestructive ? "danger" : "text"} isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignSelf: "center",
    maxWidth: "96%",
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.control,
    boxShadow: shadows.floating,
  },
  action: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.small,
  },
});
