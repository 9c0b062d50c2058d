import { type ErrorBoundaryProps, router } from "expo-router";

import { FailureScreen } from "./FailureScreen";

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  async function returnToHome() {
    await retry();
    router.dismissTo("/");
  }

  return (
    <FailureScreen
      title="This screen stopped working"
      message="Your Library and your drafts are safe."
      action={{ label: "Back to Create", icon: "sparkles", onPress: returnToHome }}
    />
  );
}
