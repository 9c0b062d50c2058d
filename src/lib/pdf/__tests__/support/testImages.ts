import sharp from "sharp";

const COLORS = {
  red: [220, 30, 30],
  green: [30, 220, 30],
  blue: [30, 30, 220],
  white: [235, 235, 235],
  black: [20, 20, 20],
};
const NOISE_RANGE = 40;

/** Top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ["red", "green", "blue", "white"];

/** Returns reproducible bytes that no lossless method compresses. */
export function createNoise(length, seed = 1) {
  let state = seed;
  return Buffer.alloc(length).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return state >> 8;
  });
}

/** Returns noisy samples whose quadrants average `quadrantSamples`, one array per quadrant. */
export function createSamples(
  { width, height, seed = 1 },
  quadrantSamples = QUADRANT_COLORS.map((name) => COLORS[name]),
) {
  const channelCount = quadrantSamples[0].length;
  return createNoise(width * height * channelCount, seed).map((noise, offset) => {
    const pixelIndex = offset / channelCount;
    const quadrant =
      (pixelIndex < (width * height) / 2 ? 0 : 2) + (pixelIndex % width < width / 2 ? 0 : 1);
    return (
      quadrantSamples[quadrant][offset % channelCount] + (noise % NOISE_RANGE) - NOISE_RANGE / 2
    );
  });
}

export function createPicture({ width = 400, height = 300, seed = 1 } = {}) {
  return sharp(createSamples({ width, height, seed }), { raw: { width, height, channels: 3 } });
}

export const createJpeg = (options) => createPicture(options).jpeg({ quality: 98 }).toBuffer();

/** Returns the name of the color nearest to the mean of each quadrant. */
export async function readQuadrantColors(imageBytes) {
  const pixels = await sharp(imageBytes, { ignoreIcc: true })
    .resize(2, 2, { fit: "fill" })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3, 6, 9].map((offset) => {
    const getDistance = (name) =>
      Math.hypot(...COLORS[name].map((sample, channel) => sample - pixels[offset + channel]));
    return Object.keys(COLORS).sort((a, b) => getDistance(a) - getDistance(b))[0];
  });
}
