import type { StyleName } from "../lib/prompt/controlOptions";

/** Downscaled illustrations that ship in the app. `npm run assets` writes the files. */
export const artwork = {
  auroraLake: require("../../assets/artwork/aurora-lake.jpg"),
  balloons: require("../../assets/artwork/balloons-above-clouds.jpg"),
  botanicalGold: require("../../assets/artwork/botanical-gold.jpg"),
  cliffsideVillage: require("../../assets/artwork/cliffside-village.jpg"),
  inkMountains: require("../../assets/artwork/ink-mountains.jpg"),
  isometricRoom: require("../../assets/artwork/isometric-reading-room.jpg"),
  koiPond: require("../../assets/artwork/koi-pond.jpg"),
  lighthouse: require("../../assets/artwork/lighthouse-dusk.jpg"),
  liquidChrome: require("../../assets/artwork/liquid-chrome.jpg"),
  neonStreet: require("../../assets/artwork/neon-street-rain.jpg"),
  paperCutWhale: require("../../assets/artwork/paper-cut-whale.jpg"),
  pastelArches: require("../../assets/artwork/pastel-arches.jpg"),
  perfumeBottle: require("../../assets/artwork/perfume-bottle.jpg"),
  poppyField: require("../../assets/artwork/impasto-poppy-field.jpg"),
  synthwaveSkyline: require("../../assets/artwork/synthwave-skyline.jpg"),
  watercolorCat: require("../../assets/artwork/watercolor-cat.jpg"),
};

export const styleArtwork: Record<StyleName, number> = {
  watercolor: artwork.watercolorCat,
  cinematic: artwork.lighthouse,
  "paper cut": artwork.paperCutWhale,
  synthwave: artwork.synthwaveSkyline,
  "ink wash": artwork.inkMountains,
  isometric: artwork.isometricRoom,
  impressionist: artwork.poppyField,
  "travel poster": artwork.cliffsideVillage,
  minimalist: artwork.pastelArches,
  cyberpunk: artwork.neonStreet,
  "3D render": artwork.liquidChrome,
  "product photo": artwork.perfumeBottle,
};
