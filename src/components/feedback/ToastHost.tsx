import { StyleSheet } from "react-native";
import { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { colors, durationsMs, radii, shadows, spacing, typography } from "../../styles/theme";
import { Icon } from "../common/Icon";

const DURATION_MS = 2500;
const ANIMATION = {
  enter: FadeInDown.duration(durationsMs.normal),
  exit: FadeOut.duration(durationsMs.fast),
};
/** Clears the tab bar and the bottom bar. */
const BOTTOM_OFFSET = 76;

export function ToastHost() {
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      duration={DURATION_MS}
      offset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
      visibleToasts={1}
      animation={ANIMATION}
      icons={{
        success: <Icon name="checkmark-circle" color="primary" />,
        error: <Icon name="alert-circle" color="danger" />,
      }}
      toastOptions={{
        toastContainerStyle: styles.container,
        style: styles.toast,
        toastContentStyle: styles.content,
        textContainerStyle: styles.text,
        titleStyle: styles.title,
        actionButtonStyle: styles.action,
        actionButtonTextStyle: styles.actionText,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  toast: {
    maxWidth: "90%",
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.controlSelected,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.medium },
  text: { flexGrow: 0, flexShrink: 1, flexBasis: "auto", flex: -1 },
  title: { ...typography.bodyStrong, fontWeight: "normal", color: colors.text },
  action: {
    minHeight: 36,
    justifyContent: "center",
    borderWidth: 0,
    backgroundColor: colors.primary,
  },
  actionText: { ...typography.control, fontWeight: "normal", color: colors.onPrimary },
});
