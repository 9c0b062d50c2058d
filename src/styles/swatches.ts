import type { PaletteName } from "../lib/prompt/controlOptions";

export const paletteSwatches: Record<PaletteName, string[]> = {
  pastel: ["#FBCFE8", "#FDE8B8", "#C7F0DB", "#BFDDFB", "#DDD0FB"],
  vivid: ["#F5333F", "#FF9500", "#FFDD00", "#12B859", "#1769FF"],
  earthy: ["#5C4033", "#A65E3B", "#C9A26B", "#7C8450", "#E6D8BC"],
  monochrome: ["#0A0A0A", "#454545", "#808080", "#BDBDBD", "#F5F5F5"],
  sunset: ["#43236B", "#A12F7A", "#EE5A5A", "#FB9647", "#FFD37A"],
  ocean: ["#082F55", "#0B5E8E", "#1598B8", "#66D1D1", "#DDF6F0"],
  forest: ["#12301F", "#24573A", "#4C8447", "#9BB865", "#DCE5B4"],
  neon: ["#FF1F9C", "#A726FF", "#2B5BFF", "#00E8FF", "#B6FF1A"],
  "jewel tone": ["#9B1140", "#5B2191", "#12429E", "#06775B", "#D69A1C"],
  sepia: ["#33210F", "#684626", "#9C7448", "#CBAA7D", "#F0E0C2"],
  "teal and orange": ["#073B44", "#0F7C85", "#7CC4BF", "#FBA55A", "#E5621B"],
  "black and gold": ["#070707", "#38301F", "#84661F", "#D4A733", "#F6E2A0"],
};
