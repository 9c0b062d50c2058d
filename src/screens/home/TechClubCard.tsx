import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon, IconTile } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import { useCachedPosts } from "../../hooks/useFeed";
import { radii, spacing } from "../../styles/theme";
import { CardGradient } from "./CardGradient";

export function TechClubCard() {
  const [latestPost] = useCachedPosts();

  return (
    <Touchable
      label="Tech Club"
      onPress={() => router.navigate("/explore?section=posts")}
      style={styles.card}
    >
      <CardGradient color="rose" />
      <IconTile name="newspaper" color="rose" />
      <View style={styles.text}>
        <AppText variant="label">Tech Club</AppText>
        <AppText variant="caption" color="textCaption" numberOfLines={1}>
          {latestPost ? `Latest: ${latestPost.title}` : "Guides, ideas and updates"}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textCaption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.large,
    padding: 14,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  text: { flex: 1 },
});
