import { StyleSheet, View } from "react-native";

import { AppText } from "../../src/components/common/AppText";
import type { AdProvider } from "../../src/services/device";
import { colors } from "../../src/styles/theme";

export const fixedBoxAdProvider: AdProvider = {
  loadBanner: async () => (
    <View style={styles.box}>
      <AppText variant="caption" color="textCaption">
        Ad
      </AppText>
    </View>
  ),
};

const styles = StyleSheet.create({
  box: {
    width: 320,
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: colors.surface,
  },
});
