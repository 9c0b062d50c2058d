import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/common/AppText";
import { IconTile } from "../../components/common/Icon";
import { Sheet } from "../../components/common/Sheet";
import { Touchable } from "../../components/common/Touchable";
import { FIELD_COLORS } from "../../components/prompts/fieldColors";
import { CONTROL_NOUNS, type ControlName, type PromptFields } from "../../lib/prompt/promptFields";
import { capitalizeText } from "../../lib/text";
import { colors, radii, spacing } from "../../styles/theme";
import { CustomValueField } from "./CustomValueField";
import { OptionList } from "./OptionList";

const MAX_ICON_SIZE = 38;
const CONTROL_ICONS = {
  style: "brush",
  medium: "layers",
  lighting: "sunny",
  mood: "happy",
  framing: "camera",
  palette: "color-palette",
} as const;

interface ControlPickerProps {
  control: Control<PromptFields>;
  name: ControlName;
}

/** A tile that shows one picker's value and opens its options in a sheet. */
export function ControlPicker({ control, name }: ControlPickerProps) {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);
  const iconSize = Math.min(useWindowDimensions().width / 10, MAX_ICON_SIZE);
  const title = capitalizeText(CONTROL_NOUNS[name]);
  const valueText = capitalizeText(value ?? "any");

  function selectValue(selectedValue: string | null) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        label={`${title}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={styles.tile}
      >
        <IconTile
          name={value ? CONTROL_ICONS[name] : `${CONTROL_ICONS[name]}-outline`}
          color={value ? FIELD_COLORS[name] : "textCaption"}
          size={iconSize}
        />
        <View style={styles.text}>
          <AppText variant="badge" color="textCaption" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="bodyStrong" color={value ? "text" : "textCaption"} numberOfLines={1}>
            {valueText}
          </AppText>
        </View>
      </Touchable>
      <Sheet
        hasList
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <CustomValueField name={name} value={value} onChange={onChange} onSubmit={selectValue} />
        }
      >
        <OptionList name={name} selectedValue={value} onSelect={selectValue} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    padding: spacing.medium,
    paddingRight: 2,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
