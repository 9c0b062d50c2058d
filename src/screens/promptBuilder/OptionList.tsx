import type { PropsWithChildren } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { AppText } from "../../components/common/AppText";
import { ListRow } from "../../components/common/ListRow";
import { Touchable } from "../../components/common/Touchable";
import { AppImage } from "../../components/images/AppImage";
import { SelectionRing } from "../../components/images/SelectionRing";
import { CONTROL_OPTIONS, OPTION_DESCRIPTIONS } from "../../lib/prompt/controlOptions";
import type { ControlName } from "../../lib/prompt/promptFields";
import { capitalizeText } from "../../lib/text";
import { styleArtwork } from "../../styles/artwork";
import { paletteSwatches } from "../../styles/swatches";
import { applyOpacity, colors, radii, spacing } from "../../styles/theme";

interface OptionListProps {
  name: ControlName;
  selectedValue: string | null;
  onSelect: (value: string) => void;
}

export function OptionList({ name, selectedValue, onSelect }: OptionListProps) {
  function getOptionProps(value: string): OptionProps {
    return {
      label: capitalizeText(value),
      isSelected: value === selectedValue,
      onPress: () => onSelect(value),
    };
  }

  function renderOptions() {
    if (name === "style") {
      return CONTROL_OPTIONS.style.map((value) => (
        <OptionTile key={value} width="33.33%" {...getOptionProps(value)}>
          <AppImage source={styleArtwork[value]} style={styles.artwork} />
        </OptionTile>
      ));
    }
    if (name === "palette") {
      return CONTROL_OPTIONS.palette.map((value) => (
        <OptionTile key={value} width="50%" {...getOptionProps(value)}>
          {paletteSwatches[value].map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
        </OptionTile>
      ));
    }
    return Object.entries(OPTION_DESCRIPTIONS[name]).map(([value, description]) => (
      <OptionRow key={value} description={description} {...getOptionProps(value)} />
    ));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View role="radiogroup" style={styles.options}>
        {renderOptions()}
      </View>
    </ScrollView>
  );
}

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

type OptionTileProps = PropsWithChildren<OptionProps & { width: DimensionValue }>;

function OptionTile({ label, isSelected, onPress, width, children }: OptionTileProps) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View style={styles.sample}>
        {children}
        <View style={[styles.outline, isSelected && styles.selectedOutline]} />
        {isSelected && <SelectionRing isSelected style={styles.ring} />}
      </View>
      <AppText variant="caption" color={isSelected ? "primary" : "textBody"} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

function OptionRow({
  label,
  isSelected,
  onPress,
  description,
}: OptionProps & { description: string }) {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ListRow title={label} description={description} titleColor={isSelected ? "primary" : "text"}>
        {isSelected && <SelectionRing isSelected />}
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: 11 },
  tile: { gap: 5, paddingHorizontal: 5, paddingBottom: spacing.large },
  sample: { flexDirection: "row", borderRadius: radii.row, overflow: "hidden" },
  artwork: { flex: 1, aspectRatio: 1.04 },
  swatch: { flex: 1, height: 60 },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.primary },
  ring: { position: "absolute", top: 7, left: 7 },
  row: {
    width: "100%",
    paddingHorizontal: spacing.medium,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: applyOpacity("primary", 0.1) },
});
