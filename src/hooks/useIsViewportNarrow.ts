import { useWindowDimensions } from "react-native";

const MIN_FULL_LAYOUT_WIDTH = 340;

/** True when a small phone or large text leaves a crowded row no room for optional parts. */
export function useIsViewportNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_FULL_LAYOUT_WIDTH * fontScale;
}
