import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "../../components/common/SectionLabel";
import { Banner } from "../../components/feedback/Banner";
import { FormTextField } from "../../components/forms/FormTextField";
import { SegmentedControl } from "../../components/forms/SegmentedControl";
import type { ConversionSettings, ConversionSettingsInput } from "../../lib/conversionSettings";
import { MAX_FILE_NAME_LENGTH } from "../../lib/library/fileName";
import { OPTION_LABELS, type OptionName } from "./optionLabels";
import { SizeEstimate } from "./SizeEstimate";

export interface FormControlProps {
  control: Control<ConversionSettingsInput, unknown, ConversionSettings>;
}

interface OptionsFormProps extends FormControlProps {
  onNameFocusChange: (isFocused: boolean) => void;
}

export function OptionsForm({ control, onNameFocusChange }: OptionsFormProps) {
  const isFitToImage = useWatch({ control, name: "pageSize" }) === "Fit";

  return (
    <>
      <View onFocus={() => onNameFocusChange(true)} onBlur={() => onNameFocusChange(false)}>
        <FormTextField
          control={control}
          name="fileName"
          label="File name"
          suffix=".pdf"
          maxLength={MAX_FILE_NAME_LENGTH}
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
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
    </>
  );
}

interface OptionFieldProps extends FormControlProps {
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
  option: { gap: 6 },
});
