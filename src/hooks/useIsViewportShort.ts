import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** A header, one field, a bottom panel and a bottom bar, at the default text size. */
const MIN_FULL_LAYOUT_HEIGHT = 460;

/** True while the keyboard leaves too little height for a screen's whole bottom panel. */
export function useIsViewportShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return keyboardHeight > 0 && height - keyboardHeight < MIN_FULL_LAYOUT_HEIGHT * fontScale;
}
