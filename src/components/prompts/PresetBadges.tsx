import { StyleSheet, View } from "react-native";

import type { PromptPreset } from "../../lib/library/presetRepository";
import { CONTROL_NAMES } from "../../lib/prompt/promptFields";
import { capitalizeText } from "../../lib/text";
import { Badge } from "../common/Badge";
import { FIELD_COLORS } from "./fieldColors";

/** One badge for each picker that the preset sets. */
export function PresetBadges({ preset }: { preset: PromptPreset }) {
  return (
    <View style={styles.row}>
      {CONTROL_NAMES.map((name) => {
        const value = preset[name];
        if (!value) return null;
        return <Badge key={name} label={capitalizeText(value)} color={FIELD_COLORS[name]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
