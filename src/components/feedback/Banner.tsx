import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ERROR_MESSAGES, type ErrorCode } from "../../lib/errors";
import { applyOpacity, colors, radii, sizes, spacing } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import type { Action } from "../common/FloatingToolbar";
import { Icon, type IconName } from "../common/Icon";

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: "neutral" | "error";
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = "neutral", action, style }: BannerProps) {
  const isError = tone === "error";
  return (
    <View style={[styles.banner, isError && styles.error, style]}>
      <Icon name={icon} color={isError ? "danger" : "textBody"} />
      <AppText
        role="alert"
        variant="control"
        color={isError ? "text" : "textBody"}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" layout="compact" />}
    </View>
  );
}

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  safety_blocked: "shield-outline",
  rate_limited: "hourglass-outline",
  timeout: "timer-outline",
  no_connection: "cloud-offline-outline",
};

interface ErrorBannerProps extends Pick<BannerProps, "style"> {
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function ErrorBanner({ errorCode, onRetry, style }: ErrorBannerProps) {
  return (
    <Banner
      tone="error"
      icon={ERROR_ICONS[errorCode] ?? "alert-circle-outline"}
      message={ERROR_MESSAGES[errorCode]}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    minHeight: sizes.touchTarget,
    padding: 9,
    paddingLeft: spacing.large,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.row,
    backgroundColor: colors.control,
  },
  error: { borderColor: applyOpacity("danger", 0.4), backgroundColor: colors.dangerSurface },
  message: { flex: 1 },
});
