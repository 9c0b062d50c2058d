import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { RoundButton } from "../../components/common/RoundButton";
import { Screen } from "../../components/common/Screen";
import { navigateBack, ScreenHeader } from "../../components/navigation/ScreenHeader";
import { useImageIds, useRecordsByIds } from "../../hooks/useLibraryQueries";
import { colors } from "../../styles/theme";
import { ImageDetails } from "./ImageDetails";
import { ImageMenu } from "./ImageMenu";
import { ImagePager } from "./ImagePager";

/** Pages through one job's images when `jobId` is set, and otherwise those that match `query`. */
export function ImageViewerScreen() {
  const { id, jobId, query } = useLocalSearchParams<{
    id: string;
    jobId?: string;
    query?: string;
  }>();
  const { data: ids } = useImageIds({ jobId, query });
  const [swipedIndex, setSwipedIndex] = useState<number>();
  // After a deletion, the same index shows the next image, or the last one.
  const index = ids ? Math.max(0, Math.min(swipedIndex ?? ids.indexOf(id), ids.length - 1)) : 0;
  const image = useRecordsByIds("images", ids?.slice(index, index + 1) ?? []).data?.[0];
  if (ids && swipedIndex === undefined) setSwipedIndex(index);

  const shouldClose = useIsFocused() && ids?.length === 0;
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  return (
    <Screen
      style={styles.screen}
      header={
        <ScreenHeader
          title={ids?.length ? `${index + 1} of ${ids.length}` : undefined}
          leading={<RoundButton label="Close viewer" icon="close" onPress={navigateBack} />}
          trailing={<ImageMenu image={image} />}
        />
      }
    >
      <ImagePager ids={ids ?? []} index={index} onIndexChange={setSwipedIndex} />
      <ImageDetails image={image} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.viewerBackground },
});
