import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/common/Icon";
import { ListRow } from "../../components/common/ListRow";
import { SectionLabel } from "../../components/common/SectionLabel";
import { Touchable } from "../../components/common/Touchable";
import { spacing } from "../../styles/theme";

export function SettingsSection({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

interface LinkRowProps {
  title: string;
  description: string;
  onPress: () => void;
}

export function LinkRow({ title, description, onPress }: LinkRowProps) {
  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress}>
      <ListRow title={title} description={description}>
        <Icon name="chevron-forward" color="textCaption" />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium },
});
