import { StyleSheet, View } from "react-native";

import { Button } from "../../components/common/Button";
import type { Action } from "../../components/common/FloatingToolbar";
import { IconTile } from "../../components/common/Icon";
import { EmptyState } from "../../components/feedback/EmptyState";
import { colors } from "../../styles/theme";

interface FailureScreenProps {
  title: string;
  message: string;
  action: Action;
}

/** Needs no provider, so it can replace the whole app. */
export function FailureScreen({ title, message, action }: FailureScreenProps) {
  return (
    <View style={styles.screen}>
      <EmptyState
        image={<IconTile name="alert-circle-outline" color="danger" size={76} />}
        title={title}
        message={message}
      >
        <Button {...action} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
