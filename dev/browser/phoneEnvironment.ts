import { loadAsync } from "expo-font";
import { Linking, TextInput } from "react-native";

import { colors, fonts } from "../../src/styles/theme";

const MIN_NOTCHED_PHONE_HEIGHT = 700;

/** Draws the system bars and reports their sizes as safe-area insets. */
function addSystemBars(): void {
  const hasNotch = window.innerHeight >= MIN_NOTCHED_PHONE_HEIGHT;
  const [topInset, bottomInset] = hasNotch ? [47, 34] : [20, 0];

  const style = document.createElement("style");
  style.textContent = `
    body { background: ${colors.background}; color-scheme: dark; }
    * { scrollbar-width: none; }
    input, textarea { outline: none; }
    textarea { field-sizing: content; }
    /* A browser scrolls an overflow:hidden element to reveal a focused child. A phone does not. */
    [aria-modal], [aria-modal] > *, [aria-modal] > * > *, [aria-modal] > * > * > * { overflow: clip !important; }
    /* A page cannot set env(safe-area-inset-*), so the element that measures them is overridden. */
    body > [style*="safe-area-inset"] { padding: ${topInset}px 0 ${bottomInset}px !important; }
    body::before, body::after { position: fixed; z-index: 1; pointer-events: none; }
    body::before {
      content: "9:41"; top: ${hasNotch ? 18 : 1}px; left: ${hasNotch ? 38 : 16}px;
      color: ${colors.text}; font: ${hasNotch ? 16 : 13}px/19px ${fonts.semibold};
    }
    body::after {
      content: ""; display: ${hasNotch ? "block" : "none"}; bottom: 8px; left: calc(50% - 67px);
      width: 134px; height: 5px; border-radius: 3px; background: ${colors.text};
    }
  `;
  document.head.append(style);
}

/** Supplies what a phone has and react-native-web lacks. */
export async function installPhoneEnvironment(): Promise<void> {
  addSystemBars();
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // The bottom sheet identifies its focused input by a node handle, which the web does not have.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef() {
        return this;
      },
    });
  }
  Linking.openSettings = async () => alert("On a phone, this opens the system settings.");

  await loadAsync({
    [fonts.regular]: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
    [fonts.medium]: require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
    [fonts.semibold]: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
    [fonts.bold]: require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
  });
}
