import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, sizes } from "../../styles/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, onPress, icon, color, isDisabled, style }: TextButtonProps) {
  const contentColor = isDisabled ? "textInactive" : (color ?? "primary");
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant={icon ? "control" : "bodyStrong"} color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
