import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";

import { AppContext } from "./hooks/useApp";
import { LaunchGate } from "./screens/root/LaunchGate";
import type { AppRuntime } from "./store/appRuntime";

type AppRootProps = { app: AppRuntime } & ComponentProps<typeof ExpoRoot>;

export function AppRoot({ app, ...routerProps }: AppRootProps) {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.queryClient}>
        <LaunchGate>
          <ExpoRoot {...routerProps} />
        </LaunchGate>
      </QueryClientProvider>
    </AppContext>
  );
}
