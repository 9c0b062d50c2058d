import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { RoundButton } from "../../components/common/RoundButton";
import { Touchable } from "../../components/common/Touchable";
import { SelectionRing } from "../../components/images/SelectionRing";
import { PresetBadges } from "../../components/prompts/PresetBadges";
import { useOpenGenerator } from "../../hooks/useOpenTool";
import type { PromptPreset } from "../../lib/library/presetRepository";
import { colors, radii, sizes, spacing } from "../../styles/theme";

const CARD_PADDING = 14;

interface PresetCardProps {
  preset: PromptPreset;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onEdit: () => void;
  onToggle: () => void;
  onOpenMenu: () => void;
}

/** The buttons are siblings of the card, because screen readers cannot reach nested controls. */
export function PresetCard({ preset, isSelected, onEdit, onToggle, onOpenMenu }: PresetCardProps) {
  const openGenerator = useOpenGenerator();
  const isSelecting = isSelected !== undefined;

  return (
    <View style={styles.item}>
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        label={preset.name}
        accessibilityHint={preset.assembled}
        aria-checked={isSelected}
        onPress={isSelecting ? onToggle : onEdit}
        onLongPress={onToggle}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {preset.name}
        </AppText>
        <AppText color="textCaption" numberOfLines={2}>
          {preset.assembled}
        </AppText>
        <View style={styles.badges}>
          <PresetBadges preset={preset} />
        </View>
        {isSelecting && <SelectionRing isSelected={isSelected} style={styles.ring} />}
      </Touchable>
      {!isSelecting && (
        <>
          <View style={styles.menuButton}>
            <RoundButton
              label={`More actions for ${preset.name}`}
              icon="ellipsis-horizontal"
              variant="plain"
              onPress={onOpenMenu}
            />
          </View>
          <Button
            label="Use"
            accessibilityLabel={`Use ${preset.name}`}
            icon="sparkles"
            variant="secondary"
            layout="compact"
            onPress={() => openGenerator({ prompt: preset.assembled })}
            style={styles.useButton}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: spacing.small },
  card: {
    gap: 6,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  name: { marginRight: sizes.chip },
  badges: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.chip,
    marginTop: 2,
    marginRight: 88,
  },
  ring: { position: "absolute", top: CARD_PADDING, right: CARD_PADDING },
  menuButton: { position: "absolute", top: 6, right: 6 },
  useButton: { position: "absolute", right: CARD_PADDING, bottom: CARD_PADDING },
});
