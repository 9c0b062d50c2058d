import { AppRoot } from "./AppRoot";
import type { AppRuntime } from "./store/appRuntime";

/** Separate from `registerApp`, because Fast Refresh re-evaluates this module when a route changes. */
export function RoutedApp({ app }: { app: AppRuntime }) {
  return <AppRoot app={app} context={require.context("../app")} />;
}
