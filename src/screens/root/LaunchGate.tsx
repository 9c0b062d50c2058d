import { useQuery } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";

import { useApp } from "../../hooks/useApp";
import { getErrorMessage } from "../../lib/errors";
import { launchApp } from "../../store/launch";
import { FailureScreen } from "./FailureScreen";

/** Holds the splash screen until the database is open. */
export function LaunchGate({ children }: PropsWithChildren) {
  const app = useApp();
  // The result is cached for the life of the process. Android can recreate the activity while a
  // job runs, and a second recovery would treat that job as interrupted.
  const launch = useQuery({
    queryKey: ["launch"],
    queryFn: () => launchApp(app).then(() => true),
    staleTime: "static",
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!launch.isPending) SplashScreen.hide();
  }, [launch.isPending]);

  if (launch.isSuccess) return children;
  if (launch.isPending) return null;
  return (
    <FailureScreen
      title="Your Library couldn't be opened"
      message={`Nothing was deleted. ${getErrorMessage(launch.error)}.`}
      action={{ label: "Try again", icon: "refresh", onPress: () => void launch.refetch() }}
    />
  );
}
