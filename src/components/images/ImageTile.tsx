import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { GeneratedImage } from "../../lib/library/imageRepository";
import { colors, radii } from "../../styles/theme";
import { Touchable } from "../common/Touchable";
import { AppImage } from "./AppImage";
import { SelectionRing } from "./SelectionRing";

interface ImageTileProps {
  image: GeneratedImage;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail of a Library image. */
export function ImageTile({ image, isSelected, style, ...handlers }: ImageTileProps) {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      label={image.prompt}
      aria-checked={isSelected}
      style={style}
      {...handlers}
    >
      <AppImage source={image.thumbnailUri} style={styles.image} />
      {isSelected && <View style={styles.outline} />}
      {isSelected !== undefined && <SelectionRing isSelected={isSelected} style={styles.ring} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: radii.thumbnail, backgroundColor: colors.surface },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.thumbnail,
  },
  ring: { position: "absolute", top: 7, left: 7 },
});
