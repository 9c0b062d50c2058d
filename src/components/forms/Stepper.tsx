import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "../../styles/theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";

interface StepperProps {
  /** A singular noun with a regular plural, such as "image". */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ unit, value, min, max, onChange }: StepperProps) {
  function renderStepButton(label: string, icon: IconName, nextValue: number) {
    const isDisabled = nextValue < min || nextValue > max;
    return (
      <Touchable
        label={label}
        disabled={isDisabled}
        onPress={() => onChange(nextValue)}
        style={styles.stepButton}
      >
        <Icon name={icon} color={isDisabled ? "textInactive" : "text"} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(`Fewer ${unit}s`, "remove", value - 1)}
      <View accessible aria-live="polite" style={styles.value}>
        <AppText variant="label" isTabular style={styles.number}>
          {value}
        </AppText>
        <AppText variant="micro" color="textCaption">
          {value === 1 ? unit : `${unit}s`}
        </AppText>
      </View>
      {renderStepButton(`More ${unit}s`, "add", value + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    minHeight: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  stepButton: { width: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  value: { minWidth: 38, marginHorizontal: -3, alignItems: "center", justifyContent: "center" },
  number: { marginBottom: -3 },
});
