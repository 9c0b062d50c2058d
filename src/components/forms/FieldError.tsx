import { StyleSheet, View } from "react-native";

import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, paddingHorizontal: 2 },
  message: { flex: 1 },
});
