import { Tabs } from "expo-router/js-tabs";

import { AdSlot } from "./AdSlot";
import { TabBar } from "./TabBar";

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <AdSlot />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
