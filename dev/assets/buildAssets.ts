/** Writes the app icons from `assets/logo.svg` and the bundled artwork from the fixtures. */
import { mkdir, readFile } from "node:fs/promises";
import sharp from "sharp";

import { colors } from "../../src/styles/theme";

const TRANSPARENT = "#00000000";
const TILE_SIZE = { width: 384, height: 384 };
const ARTWORK_SIZES: Record<string, typeof TILE_SIZE> = {
  "balloons-above-clouds.jpg": { width: 1120, height: 740 },
  "aurora-lake.jpg": { width: 540, height: 540 },
};

async function writeIcon(
  name: string,
  logoSvg: string,
  { canvasPixels = 1024, logoPixels = 440, background = TRANSPARENT },
) {
  const logo = await sharp(Buffer.from(logoSvg)).resize(logoPixels).png().toBuffer();
  // The App Store rejects an icon with an alpha channel.
  const channels = background === TRANSPARENT ? 4 : 3;
  const icon = sharp({
    create: { width: canvasPixels, height: canvasPixels, channels, background },
  });
  icon.composite([{ input: logo }]);
  await (channels === 3 ? icon.removeAlpha() : icon).png().toFile(`assets/icons/${name}.png`);
}

/** Returns the logo's outline in white, with the spark as a transparent area. */
function createSilhouetteSvg(logoSvg: string): string {
  const [outline, , spark] = [...logoSvg.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <path fill="white" fill-rule="evenodd" d="${outline} ${spark}"/></svg>`;
}

async function main() {
  await mkdir("assets/icons", { recursive: true });
  const logoSvg = await readFile("assets/logo.svg", "utf8");
  const silhouetteSvg = createSilhouetteSvg(logoSvg);
  await writeIcon("app", logoSvg, { logoPixels: 680, background: colors.background });
  await writeIcon("adaptive", logoSvg, {});
  await writeIcon("monochrome", silhouetteSvg, {});
  await writeIcon("splash", logoSvg, { canvasPixels: 512, logoPixels: 512 });
  await writeIcon("logo", logoSvg, { canvasPixels: 216, logoPixels: 216 });
  await writeIcon("notification", silhouetteSvg, { canvasPixels: 96, logoPixels: 88 });

  await mkdir("assets/artwork", { recursive: true });
  const artworkModule = await readFile("src/styles/artwork.ts", "utf8");
  for (const [fileName] of artworkModule.matchAll(/[\w-]+\.jpg/g)) {
    await sharp(`dev/fixtures/gallery/${fileName}`)
      .resize(ARTWORK_SIZES[fileName] ?? TILE_SIZE)
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(`assets/artwork/${fileName}`);
  }
}

void main();
