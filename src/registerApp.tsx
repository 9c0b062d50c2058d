import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { RoutedApp } from "./RoutedApp";
import type { Services } from "./services/types";
import { createAppRuntime } from "./store/appRuntime";

export function registerApp(services: Services): void {
  const app = createAppRuntime(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <RoutedApp app={app} />);
}
