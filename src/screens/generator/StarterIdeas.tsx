import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { AppText } from "../../components/common/AppText";
import { SectionLabel } from "../../components/common/SectionLabel";
import { Touchable } from "../../components/common/Touchable";
import { AppImage } from "../../components/images/AppImage";
import { useApp } from "../../hooks/useApp";
import { artwork } from "../../styles/artwork";
import { colors, radii, spacing } from "../../styles/theme";

const IDEAS = [
  {
    title: "Koi among lily pads",
    image: artwork.koiPond,
    prompt:
      "Three koi circling in a deep teal pond seen from above, lily pads and pink lotus blossoms",
    aspectRatio: "3:4",
  },
  {
    title: "Studio product shot",
    image: artwork.perfumeBottle,
    prompt: "Amber perfume bottle on a marble plinth, emerald backdrop, soft studio light",
    aspectRatio: "3:4",
  },
  {
    title: "Neon street in the rain",
    image: artwork.neonStreet,
    prompt: "A rainy alley at night, pink and cyan neon signs, wet reflections, cinematic haze",
    aspectRatio: "9:16",
  },
  {
    title: "Cosy reading room",
    image: artwork.isometricRoom,
    prompt:
      "Cosy isometric reading room at night, warm lamplight, tall bookshelves, a sleeping cat",
    aspectRatio: "1:1",
  },
] as const;

/** Shown while the prompt is empty, so that an idea never replaces typed text. */
export function StarterIdeas() {
  const { generatorDraft } = useApp().stores;
  const hasPrompt = useStore(generatorDraft, (draft) => draft.prompt.trim() !== "");
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (hasPrompt || isKeyboardVisible) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label="Start from an idea" style={styles.padded} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.section, styles.padded]}
      >
        {IDEAS.map(({ title, image, ...fields }) => (
          <Touchable
            key={title}
            label={title}
            onPress={() => generatorDraft.setState(fields)}
            style={styles.idea}
          >
            <AppImage source={image} style={styles.image} />
            <AppText variant="caption" color="textBody" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  padded: { paddingHorizontal: spacing.screen },
  idea: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    width: 170,
    padding: 6,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  image: { width: 44, height: 44, borderRadius: radii.thumbnail - 2 },
  title: { flex: 1 },
});
