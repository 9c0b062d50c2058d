import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Touchable } from "../../components/common/Touchable";
import type { CompressionPreset } from "../../lib/pdf/options";
import { applyOpacity, colors, radii, spacing } from "../../styles/theme";

const PRESET_OPTIONS = [
  {
    preset: "low",
    level: "Low",
    icon: "print-outline",
    description: "Pictures stay sharp enough to print",
  },
  {
    preset: "medium",
    level: "Medium",
    icon: "mail-outline",
    description: "Clear on a screen, and easy to send",
  },
  {
    preset: "high",
    level: "High",
    icon: "cloud-upload-outline",
    description: "The smallest file, with softer pictures",
  },
] as const;

interface PresetPickerProps {
  value: CompressionPreset;
  onChange: (preset: CompressionPreset) => void;
}

export function PresetPicker({ value, onChange }: PresetPickerProps) {
  return (
    <>
      <View role="radiogroup" style={styles.cards}>
        {PRESET_OPTIONS.map(({ preset, level, icon, description }) => {
          const isSelected = preset === value;
          return (
            <Touchable
              key={preset}
              role="radio"
              label={`${level} compression`}
              accessibilityHint={description}
              aria-checked={isSelected}
              onPress={() => onChange(preset)}
              style={[styles.card, isSelected && styles.selectedCard]}
            >
              <Icon name={icon} size={22} color={isSelected ? "primary" : "textCaption"} />
              <AppText variant="label" color={isSelected ? "primary" : "text"} style={styles.level}>
                {level}
              </AppText>
              <AppText variant="micro" color="textCaption">
                compression
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="textCaption" isCentered>
        {PRESET_OPTIONS.find(({ preset }) => preset === value)?.description}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: spacing.small },
  card: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    // The panel then has the same height as with the target field.
    minHeight: 98,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.row,
    backgroundColor: colors.inputBackground,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: applyOpacity("primary", 0.08) },
  level: { marginTop: 4 },
});
