import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ImageVariant } from "../../../contract/imagePaths";
import { AppImage } from "../../components/images/AppImage";
import { useFeedImage } from "../../hooks/useFeedImage";
import { colors } from "../../styles/theme";

interface FeedImageProps {
  url: string;
  /** "full" draws over the thumbnail, which shows until the download ends and when it fails. */
  variant: ImageVariant;
  isZoomable?: boolean;
  style: StyleProp<ViewStyle>;
}

export function FeedImage({ url, variant, isZoomable, style }: FeedImageProps) {
  const thumbnail = useFeedImage(url, "thumbnail");
  const fullImage = useFeedImage(variant === "full" ? url : null, "full");

  return (
    <View style={[styles.frame, style]}>
      {!thumbnail.isPending && (
        <AppImage source={thumbnail.fileUri} style={StyleSheet.absoluteFill} />
      )}
      {fullImage.fileUri !== null && (
        <AppImage
          source={fullImage.fileUri}
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.control },
});
