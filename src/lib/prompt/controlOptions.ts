import type { ControlName } from "./promptFields";

const STYLES = [
  "watercolor",
  "cinematic",
  "paper cut",
  "synthwave",
  "ink wash",
  "isometric",
  "impressionist",
  "travel poster",
  "minimalist",
  "cyberpunk",
  "3D render",
  "product photo",
] as const;

const PALETTES = [
  "pastel",
  "vivid",
  "earthy",
  "monochrome",
  "sunset",
  "ocean",
  "forest",
  "neon",
  "jewel tone",
  "sepia",
  "teal and orange",
  "black and gold",
] as const;

export type StyleName = (typeof STYLES)[number];
export type PaletteName = (typeof PALETTES)[number];

/** What each option does, for the pickers that have no image to show it. */
export const OPTION_DESCRIPTIONS = {
  medium: {
    "oil paint": "Rich colour and thick, visible brushstrokes",
    gouache: "Flat, matte colour with crisp edges",
    "coloured pencil": "Fine strokes over the grain of the paper",
    charcoal: "Smudged blacks and loose, bold lines",
    "pen and ink": "Sharp outlines, shaded with hatching",
    linocut: "Chunky carved shapes in a few inks",
    risograph: "Grainy, overlapping layers of bright ink",
    "35 mm film": "A photograph with soft grain and warm tones",
    "digital painting": "Smooth blends and polished detail",
    "vector art": "Clean shapes and solid fills",
    clay: "Rounded figures that look shaped by hand",
    embroidery: "Raised stitches on fabric",
  },
  lighting: {
    "golden hour": "Low, warm sun and long shadows",
    "blue hour": "The cool, even glow just after sunset",
    "soft studio": "Clean and flattering, with faint shadows",
    window: "Gentle daylight from one side",
    overcast: "Flat, diffuse light and true colours",
    "midday sun": "Bright light with short, hard shadows",
    rim: "A glowing outline, lit from behind",
    "low-key": "Mostly shadow, with one strong highlight",
    volumetric: "Visible beams through mist or dust",
    neon: "Coloured glow and glossy reflections",
    candle: "A small, warm pool of light in the dark",
    moonlit: "Silver highlights and deep blue shadows",
  },
  mood: {
    calm: "Still, quiet and uncluttered",
    joyful: "Bright, warm and full of life",
    cosy: "Snug spaces and soft textures",
    dreamy: "Hazy, weightless and a little unreal",
    mysterious: "Fog, shadows and things half seen",
    dramatic: "Strong contrast at a tense moment",
    epic: "Vast scale that dwarfs the subject",
    playful: "Bouncy shapes and a sense of humour",
    nostalgic: "Faded and familiar, like an old photo",
    melancholic: "Muted, lonely and reflective",
    energetic: "Motion, diagonals and speed",
    elegant: "Refined, balanced and restrained",
  },
  framing: {
    "close-up": "The subject fills the frame",
    macro: "Tiny details, larger than life",
    portrait: "Head and shoulders, with a soft background",
    "full-body": "The whole figure, from head to toe",
    "wide shot": "The subject in its surroundings",
    panoramic: "A sweeping view along the horizon",
    aerial: "Looking down from high above",
    "flat lay": "Objects on a surface, seen from overhead",
    "low-angle": "Looking up, so the subject towers",
    "over-the-shoulder": "The scene as a character sees it",
    symmetrical: "Centred, with mirrored halves",
    "rule-of-thirds": "Off centre, with room for a headline",
  },
};

export const CONTROL_OPTIONS = {
  style: STYLES,
  medium: Object.keys(OPTION_DESCRIPTIONS.medium),
  lighting: Object.keys(OPTION_DESCRIPTIONS.lighting),
  mood: Object.keys(OPTION_DESCRIPTIONS.mood),
  framing: Object.keys(OPTION_DESCRIPTIONS.framing),
  palette: PALETTES,
};

export function isCustomValue(name: ControlName, value: string | null): value is string {
  return value !== null && !CONTROL_OPTIONS[name].some((option) => option === value);
}
