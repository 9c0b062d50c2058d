import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { type IconName, IconTile } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { AppImage } from "../../components/images/AppImage";
import { ImageScrim } from "../../components/images/ImageScrim";
import { type ColorName, radii, spacing } from "../../styles/theme";
import { CardGradient } from "./CardGradient";

interface ToolTileProps {
  title: string;
  description: string;
  visual: { icon: IconName; color: ColorName } | { image: number };
  onPress: () => void;
}

export function ToolTile({ title, description, visual, onPress }: ToolTileProps) {
  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress} style={styles.tile}>
      {"image" in visual ? (
        <>
          <AppImage source={visual.image} style={StyleSheet.absoluteFill} />
          <ImageScrim />
        </>
      ) : (
        <>
          <CardGradient color={visual.color} />
          <IconTile name={visual.icon} color={visual.color} />
        </>
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={"image" in visual ? "text" : "textCaption"}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.large,
    minHeight: 122,
    padding: 14,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  text: { marginTop: "auto" },
});
