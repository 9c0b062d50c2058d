import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useApp } from "../../hooks/useApp";
import { colors, durationsMs } from "../../styles/theme";
import { Icon, type IconName } from "../common/Icon";

interface AppImageProps extends Pick<ImageProps, "contentFit" | "allowDownscaling" | "onLoad"> {
  /** A file URI, a bundled asset, or null for the placeholder. */
  source: string | number | null;
  /** Omit it for a decorative image or one inside a labelled control. */
  label?: string;
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Fades an image in, and shows a placeholder tile when its file is missing or unreadable. */
export function AppImage({ source, label, placeholderIcon, style, ...imageProps }: AppImageProps) {
  const { fileSystem } = useApp().services;
  const isMotionReduced = useReducedMotion();
  const [failedSource, setFailedSource] = useState<AppImageProps["source"]>(null);

  if (source === null || source === failedSource) {
    return (
      <View style={[styles.frame, styles.placeholder, style]}>
        <Icon name={placeholderIcon ?? "image-outline"} color="textCaption" />
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={typeof source === "string" ? fileSystem.getDisplayUri(source) : source}
        accessible={label !== undefined}
        accessibilityLabel={label}
        recyclingKey={String(source)}
        // The file is already local, and a disk cache would keep a copy after it is deleted.
        cachePolicy="memory"
        transition={isMotionReduced ? 0 : durationsMs.fast}
        onError={() => setFailedSource(source)}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  placeholder: { alignItems: "center", justifyContent: "center", backgroundColor: colors.control },
});
