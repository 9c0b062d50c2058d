import type { TextStyle } from "react-native";

export const colors = {
  background: "#121116",
  inputBackground: "#0E0D11",
  panel: "#19181E",
  surface: "#1C1B22",
  control: "#24232B",
  controlSelected: "#2F2E38",
  primary: "#FFC93C",
  primaryProgress: "#D99E14",
  onPrimary: "#17130A",
  text: "#F5F5F5",
  textBody: "#D4D4D8",
  textCaption: "#9A9AA2",
  /** Below 4.5:1 contrast, so only for disabled controls. */
  textInactive: "#6E6E74",
  danger: "#F0A0A0",
  dangerSurface: "#2B1C21",
  success: "#86E0B0",
  violet: "#C4B5FD",
  sky: "#7DD3FC",
  rose: "#FDA4AF",
  peach: "#FDBA74",
  orchid: "#F0ABFC",
  divider: "#FFFFFF14",
  outline: "#FFFFFF26",
  white: "#FFFFFF",
  black: "#000000",
  viewerBackground: "#08070A",
};

export type ColorName = keyof typeof colors;

export const illustrationColors = {
  paper: "#ECE8DD",
  heading: "#35332F",
  text: "#8D897F",
  line: "#C0504D",
  bar: "#5B84B1",
  highlight: "#DD8A2E",
};

/** Returns the theme color with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[colorName].slice(0, 7) + alpha.padStart(2, "0");
}

/** Each name is both the PostScript name (iOS) and the file name (Android) of one weight. */
export const fonts = {
  regular: "PretendardStd-Regular",
  medium: "PretendardStd-Medium",
  semibold: "PretendardStd-SemiBold",
  bold: "PretendardStd-Bold",
};

export const monospaceFonts = { ios: "Menlo", default: "monospace" };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  article: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27 },
  navigation: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  // No line height: iOS misaligns a single-line TextInput that has one.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { screen: 16, small: 8, medium: 10, large: 12, section: 24 };

export const radii = {
  page: 6,
  thumbnail: 12,
  control: 14,
  row: 16,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = { touchTarget: 44, button: 50, chip: 36, headerButton: 40, header: 60 };

export const shadows = {
  floating: `0 8px 24px ${applyOpacity("black", 0.45)}`,
  panel: `0 -12px 28px ${applyOpacity("black", 0.3)}`,
};

export const durationsMs = { fast: 150, normal: 250 };
