import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes } from "../../styles/theme";
import { AppText } from "./AppText";
import { Divider } from "./Divider";
import type { Action } from "./FloatingToolbar";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Identifies the item that the actions apply to. */
  header: ReactNode;
  actions: Action[];
}

/** Calls `onClose` before the chosen action. */
export function MenuSheet({ isOpen, onClose, header, actions }: MenuSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.header}>{header}</View>
      <Divider />
      <View>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.action}
          >
            <Icon name={icon} size={22} color={isDestructive ? "danger" : "text"} />
            <AppText variant="label" color={isDestructive ? "danger" : "text"}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 10 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: sizes.touchTarget + 4,
    paddingHorizontal: 4,
  },
});
