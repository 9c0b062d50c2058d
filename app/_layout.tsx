export {
  RootLayout as default,
  ROUTER_SETTINGS as unstable_settings,
} from "../src/screens/root/RootLayout";
export { RootErrorBoundary as ErrorBoundary } from "../src/screens/root/RootErrorBoundary";
