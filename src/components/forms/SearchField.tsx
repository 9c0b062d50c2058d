import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import { Icon } from "../common/Icon";
import { RoundButton } from "../common/RoundButton";
import { AppTextInput } from "./AppTextInput";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...input }: SearchFieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textCaption" />
      <AppTextInput
        {...input}
        role="searchbox"
        placeholder={input.label}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {input.value !== "" && (
        <RoundButton
          label="Clear text"
          icon="close-circle"
          variant="plain"
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
