import { PortalProvider } from "@gorhom/portal";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { ToastHost } from "../../components/feedback/ToastHost";
import { useApp } from "../../hooks/useApp";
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

/** Hidden from screen readers behind a sheet, because Android ignores `aria-modal`. */
function ScreenStack() {
  const hasOpenSheet = useStore(useApp().stores.session, (session) => session.openSheetCount > 0);
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.root}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

export function RootLayout() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <PortalProvider>
            <ScreenStack />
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
