import { cleanup, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { AppRoot } from "../../src/AppRoot";
import { createAppRuntime } from "../../src/store/appRuntime";
import { routeContext } from "./routeContext";
import { createTestServices } from "./testServices";

let currentApp = null;

/** Unmounts the app and ends its jobs and queries. */
async function closeApp() {
  cleanup();
  await currentApp?.jobRunner.cancelAllJobs();
  currentApp?.queryClient.clear();
  currentApp = null;
}

afterEach(closeApp);

/** Launches the real routes. Pass the `services` of an earlier call to restart the same phone. */
export async function renderApp({
  route = "/",
  services = createTestServices(),
  isOnline,
  apiMode,
} = {}) {
  await closeApp();
  if (isOnline !== undefined) services.network.setOnline(isOnline);
  if (apiMode) services.api.setMode(apiMode);

  const app = createAppRuntime(services);
  // A finite gcTime starts timers that would keep the Jest worker alive.
  const { queries, mutations } = app.queryClient.getDefaultOptions();
  app.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  currentApp = app;

  render(<AppRoot app={app} context={routeContext} location={route} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return { app, services, user: userEvent.setup() };
}
