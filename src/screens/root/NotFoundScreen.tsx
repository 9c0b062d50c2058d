import { router } from "expo-router";

import { FailureScreen } from "./FailureScreen";

export function NotFoundScreen() {
  return (
    <FailureScreen
      title="This link leads nowhere"
      message="It may be mistyped, or made for another version of Sparkfold."
      action={{ label: "Go to Create", icon: "sparkles", onPress: () => router.dismissTo("/") }}
    />
  );
}
