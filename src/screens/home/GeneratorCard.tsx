import { router } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { AppImage } from "../../components/images/AppImage";
import { ImageScrim } from "../../components/images/ImageScrim";
import { artwork } from "../../styles/artwork";
import { applyOpacity, colors, radii, spacing } from "../../styles/theme";

const MIN_WIDTH_FOR_LONG_TEXT = 340;

export function GeneratorCard() {
  const { width, fontScale } = useWindowDimensions();

  return (
    <Touchable
      label="Image Generator"
      onPress={() => router.navigate("/generator")}
      style={styles.card}
    >
      <AppImage source={artwork.balloons} style={StyleSheet.absoluteFill} />
      <ImageScrim />
      <AppText variant="heading">Image Generator</AppText>
      <View style={styles.prompt}>
        <AppText color="textBody" numberOfLines={1} style={styles.placeholder}>
          {width / fontScale < MIN_WIDTH_FOR_LONG_TEXT
            ? "Describe your idea"
            : "Describe what you want to see"}
        </AppText>
        <View style={styles.action}>
          <Icon name="sparkles" color="onPrimary" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.medium,
    minHeight: 230,
    maxHeight: 380,
    padding: spacing.screen,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    padding: 4,
    paddingLeft: 14,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity("surface", 0.8),
  },
  placeholder: { flex: 1 },
  action: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
