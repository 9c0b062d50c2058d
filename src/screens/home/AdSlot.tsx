import { useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useApp } from "../../hooks/useApp";

/** Takes its own space above the tab bar, and none when there is no ad or the request fails. */
export function AdSlot() {
  const { services, stores } = useApp();
  const isExportDialogOpen = useStore(stores.session, (session) => session.isExportDialogOpen);
  const { data: banner } = useQuery({
    queryKey: ["adBanner"],
    queryFn: () => services.adProvider.loadBanner({ isPersonalized: false }),
    structuralSharing: false,
  });

  if (!banner || isExportDialogOpen) return null;
  return <View style={styles.slot}>{banner}</View>;
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", paddingVertical: 6 },
});
