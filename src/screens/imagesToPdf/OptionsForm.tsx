import { type ReactNode, useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SectionLabel } from "../../components/common/SectionLabel";
import { Banner } from "../../components/feedback/Banner";
import { FormTextField } from "../../components/forms/FormTextField";
import { SegmentedControl } from "../../components/forms/SegmentedControl";
import { SwitchRow } from "../../components/forms/SwitchRow";
import { TargetSizeField } from "../../components/forms/TargetSizeField";
import type { ConversionSettings, ConversionSettingsInput } from "../../lib/conversionSettings";
import { MAX_FILE_NAME_LENGTH } from "../../lib/library/fileName";
import { DEFAULT_TARGET_SIZE } from "../../lib/targetSize";
import { spacing } from "../../styles/theme";
import { OPTION_LABELS, type OptionName } from "./optionLabels";
import { SizeEstimate } from "./SizeEstimate";

interface OptionsFormProps {
  control: Control<ConversionSettingsInput, unknown, ConversionSettings>;
}

export function OptionsForm({ control }: OptionsFormProps) {
  const isFitToImage = useWatch({ control, name: "pageSize" }) === "Fit";
  const { field: target, fieldState } = useController({ control, name: "target" });

  // The target is the last field, so the keyboard would push it out of the sheet's visible part.
  const [isTargetFocused, setIsTargetFocused] = useState(false);
  const isTypingTarget = useKeyboardState((state) => state.isVisible) && isTargetFocused;

  return (
    <>
      <View style={isTypingTarget ? styles.hidden : styles.fields}>
        <FormTextField
          control={control}
          name="fileName"
          label="File name"
          suffix=".pdf"
          maxLength={MAX_FILE_NAME_LENGTH}
          autoCorrect={false}
          selectTextOnFocus
        />
        <OptionField control={control} name="pageSize" label="Page size" />
        {isFitToImage ? (
          <View style={styles.option}>
            <SectionLabel label="Orientation" />
            <Banner icon="scan-outline" message="Each page follows its image" />
          </View>
        ) : (
          <OptionField control={control} name="orientation" label="Orientation" />
        )}
        <OptionField control={control} name="margin" label="Margin" />
        <OptionField
          control={control}
          name="quality"
          label="Image quality"
          accessory={<SizeEstimate />}
        />
        <SwitchRow
          title="Keep under a size"
          description="For forms with an upload limit"
          value={target.value !== null}
          onChange={(isOn) => target.onChange(isOn ? DEFAULT_TARGET_SIZE : null)}
        />
      </View>
      {target.value && (
        <TargetSizeField
          label="The PDF at most"
          value={target.value}
          onChange={target.onChange}
          onFocusChange={setIsTargetFocused}
          errorMessage={fieldState.error?.message}
        />
      )}
    </>
  );
}

interface OptionFieldProps extends OptionsFormProps {
  name: OptionName;
  label: string;
  accessory?: ReactNode;
}

function OptionField({ control, name, label, accessory }: OptionFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  const options = Object.entries(OPTION_LABELS[name]).map(([value, label]) => ({ value, label }));
  return (
    <View style={styles.option}>
      <SectionLabel label={label} accessory={accessory} />
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.large },
  hidden: { display: "none" },
  option: { gap: 6 },
});
