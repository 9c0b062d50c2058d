import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/common/AppText";
import { Divider } from "../../components/common/Divider";
import { Screen } from "../../components/common/Screen";
import { Sheet } from "../../components/common/Sheet";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { spacing } from "../../styles/theme";
import licenses from "./licenses.json";
import { LinkRow } from "./SettingsSection";

export function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState({ title: "", text: "", isOpen: false });

  return (
    <Screen header={<ScreenHeader title="Open-source licences" />}>
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: insets.bottom }}
        renderItem={({ item: { name, license, text } }) => (
          <View style={styles.row}>
            <LinkRow
              title={name}
              description={license}
              onPress={() => setSheet({ title: name, text, isOpen: true })}
            />
          </View>
        )}
      />
      <Sheet
        title={sheet.title}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      >
        <AppText variant="caption" color="textBody" selectable>
          {sheet.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.small },
});
