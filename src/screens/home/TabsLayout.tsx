import { Tabs } from "expo-router/js-tabs";

import { AdSlot } from "./AdSlot";
import { JobRows } from "./JobRows";
import { TabBar } from "./TabBar";

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <JobRows />
          <AdSlot />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
