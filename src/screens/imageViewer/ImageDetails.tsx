import dayjs from "dayjs";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/common/AppText";
import { FieldError } from "../../components/forms/FieldError";
import { ImageToolbar } from "../../components/images/ImageToolbar";
import { useIsFileMissing } from "../../hooks/useIsFileMissing";
import { useOpenGenerator } from "../../hooks/useOpenTool";
import { ERROR_MESSAGES } from "../../lib/errors";
import { formatDay } from "../../lib/format";
import type { GeneratedImage } from "../../lib/library/imageRepository";
import { spacing } from "../../styles/theme";

/** The height is fixed, so that the image does not move when the next prompt is longer. */
export function ImageDetails({ image }: { image: GeneratedImage | undefined }) {
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.large);
  return (
    <View style={[styles.details, { marginBottom }]}>
      {image && <LoadedDetails image={image} />}
    </View>
  );
}

function LoadedDetails({ image }: { image: GeneratedImage }) {
  const isFileMissing = useIsFileMissing(image.fileUri);
  const openGenerator = useOpenGenerator();
  const dateText = `${formatDay(image.createdAt)}, ${dayjs(image.createdAt).format("H:mm")}`;

  return (
    <>
      <View style={styles.text}>
        <ScrollView key={image.id} style={styles.prompt}>
          <AppText color="textBody" selectable>
            {image.prompt}
          </AppText>
        </ScrollView>
        {isFileMissing ? (
          <FieldError message={ERROR_MESSAGES.missing_file} />
        ) : (
          <AppText variant="caption" color="textCaption">
            {image.aspectRatio} · {image.width} × {image.height} · {dateText}
          </AppText>
        )}
      </View>
      <ImageToolbar image={image} isFileMissing={isFileMissing} onReusePrompt={openGenerator} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.large, height: 166, paddingTop: 14 },
  text: { flex: 1, gap: 5, paddingHorizontal: 20 },
  prompt: { flexGrow: 0 },
});
