import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../../components/common/AppText";
import { Divider } from "../../../components/common/Divider";
import type { PostBlock } from "../../../lib/feeds/postBody";
import { type ColorName, colors, radii, spacing } from "../../../styles/theme";
import { FeedImage } from "../FeedImage";
import { CODE_FONT, PostText } from "./PostText";

interface PostBlocksProps {
  blocks: PostBlock[];
  color?: ColorName;
}

export function PostBlocks({ blocks, color = "textBody" }: PostBlocksProps) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} color={color} />
      ))}
    </View>
  );
}

function Block({ block, color }: { block: PostBlock; color: ColorName }) {
  switch (block.type) {
    case "paragraph":
      return <PostText spans={block.spans} variant="article" color={color} />;
    case "heading":
    case "subheading": {
      const variant = block.type === "heading" ? "heading" : "navigation";
      return (
        <PostText spans={block.spans} variant={variant} role="heading" style={styles.heading} />
      );
    }
    case "quote":
      return (
        <View style={styles.quote}>
          <PostBlocks blocks={block.blocks} color="text" />
        </View>
      );
    case "list":
      return (
        <View role="list" style={styles.list}>
          {block.items.map((blocks, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <AppText variant="article" color="textCaption" isTabular style={styles.marker}>
                {block.startNumber === null ? "•" : `${block.startNumber + index}.`}
              </AppText>
              <View style={styles.listItemContent}>
                <PostBlocks blocks={blocks} color={color} />
              </View>
            </View>
          ))}
        </View>
      );
    case "code":
      return (
        <ScrollView horizontal style={styles.codeBlock} contentContainerStyle={styles.codeContent}>
          <AppText selectable style={CODE_FONT}>
            {block.text}
          </AppText>
        </ScrollView>
      );
    case "image":
      return (
        <View style={styles.figure}>
          <FeedImage
            url={block.url}
            variant="full"
            style={[styles.image, { aspectRatio: block.aspectRatio }]}
          />
          {block.caption !== "" && (
            <AppText variant="caption" color="textCaption" isCentered>
              {block.caption}
            </AppText>
          )}
        </View>
      );
    case "rule":
      return <Divider />;
  }
}

const styles = StyleSheet.create({
  blocks: { gap: 14 },
  heading: { marginTop: spacing.medium, marginBottom: -4 },
  quote: { paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.primary },
  list: { gap: spacing.small },
  listItem: { flexDirection: "row", gap: 6 },
  marker: { minWidth: 18, textAlign: "center" },
  listItemContent: { flex: 1 },
  codeBlock: { borderRadius: radii.control, backgroundColor: colors.surface },
  codeContent: { padding: 14 },
  figure: { gap: spacing.small, marginVertical: 4 },
  image: { borderRadius: radii.row },
});
