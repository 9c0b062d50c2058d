import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { colors, durationsMs, radii } from "../../styles/theme";
import { ListRow } from "../common/ListRow";
import { Touchable } from "../common/Touchable";

const THUMB_TRAVEL = 18;

interface SwitchRowProps {
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow title={title} description={description}>
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlSelected,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.text },
  activeThumb: { backgroundColor: colors.onPrimary },
});
