import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A caption with an icon, for a remark that is too small for a `Banner`. */
export function Note({ icon, text, color = "textCaption" }: NoteProps) {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
