import { PortalProvider } from "@gorhom/portal";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "../../components/feedback/ToastHost";
import { colors } from "../../styles/theme";
import { useJobAnnouncements } from "./useJobAnnouncements";
import { useNotificationRouting } from "./useNotificationRouting";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** Keeps the tabs below a screen that a link or a notification opens. */
export const ROUTER_SETTINGS = { anchor: "(tabs)" };

/** A leaf, so that a change of route does not re-render the whole layout. */
function AppListeners() {
  useNotificationRouting();
  useJobAnnouncements();
  return null;
}

export function RootLayout() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <PortalProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </PortalProvider>
          <ToastHost />
          <AppListeners />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
