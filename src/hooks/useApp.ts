import { createContext, use } from "react";
import { useStore } from "zustand";

import type { AppRuntime } from "../store/appRuntime";

export const AppContext = createContext<AppRuntime | null>(null);

export function useApp(): AppRuntime {
  const app = use(AppContext);
  if (!app) throw new Error("useApp was called outside AppContext");
  return app;
}

export function useIsOnline(): boolean {
  return useStore(useApp().stores.session, (session) => session.isOnline);
}
