import { StyleSheet, View } from "react-native";

import { Screen } from "../../components/common/Screen";
import { Skeleton } from "../../components/feedback/Skeleton";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { radii, spacing } from "../../styles/theme";
import { FeedPlaceholder, type FeedPlaceholderProps } from "./FeedPlaceholder";

const SKELETON_LINE_WIDTHS = ["35%", "100%", "94%", "62%"] as const;

/** Shown for a link to an item that the cached feed does not contain. */
export function MissingItemScreen(props: Omit<FeedPlaceholderProps, "skeleton">) {
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton style={styles.image} />
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );

  return (
    <Screen header={<ScreenHeader />}>
      <FeedPlaceholder {...props} skeleton={skeleton} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.large, paddingHorizontal: spacing.screen },
  image: { aspectRatio: 3 / 2, marginBottom: spacing.small, borderRadius: radii.hero },
  line: { height: 18 },
});
