import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { ASPECT_RATIO_VALUES, ASPECT_RATIOS } from "../../../contract/aspectRatio";
import { Chip } from "../../components/forms/Chip";
import { useApp } from "../../hooks/useApp";
import { colors } from "../../styles/theme";

const GLYPH_EDGE = 14;
/** In a narrower row, the labels need all the space. */
const MIN_WIDTH_FOR_GLYPHS = 310;

export function AspectRatioChips() {
  const { generatorDraft } = useApp().stores;
  const selectedRatio = useStore(generatorDraft, (draft) => draft.aspectRatio);
  const { width, fontScale } = useWindowDimensions();
  const hasGlyphs = width / fontScale >= MIN_WIDTH_FOR_GLYPHS;

  return (
    <View role="radiogroup" aria-label="Aspect ratio" style={styles.row}>
      {ASPECT_RATIOS.map((aspectRatio) => {
        const isSelected = aspectRatio === selectedRatio;
        const glyphStyle = {
          width: GLYPH_EDGE * Math.min(1, ASPECT_RATIO_VALUES[aspectRatio]),
          aspectRatio: ASPECT_RATIO_VALUES[aspectRatio],
          borderColor: isSelected ? colors.onPrimary : colors.textBody,
        };
        return (
          <Chip
            key={aspectRatio}
            label={aspectRatio}
            isSelected={isSelected}
            onPress={() => generatorDraft.setState({ aspectRatio })}
            leading={hasGlyphs && <View style={[styles.glyph, glyphStyle]} />}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 5 },
  chip: { flexGrow: 1, gap: 5, paddingHorizontal: 0 },
  glyph: { borderWidth: 1.5, borderRadius: 3 },
});
