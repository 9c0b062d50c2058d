import zlib from "node:zlib";
import sharp from "sharp";

import {
  buildPdf,
  formatFlateImage,
  formatImage,
  formatJpegImage,
  formatStream,
} from "./support/buildPdf";
import { getImageSize, lookUpPath, readStreamBytes, readXObjects } from "./support/readPdf";
import { compressBytes, createTestEngine } from "./support/testEngine";
import {
  createJpeg,
  createNoise,
  createPicture,
  createSamples,
  QUADRANT_COLORS,
  readQuadrantColors,
} from "./support/testImages";

/** Drawn at 2 by 1.5 inches, so the High preset reduces it to 160 by 120. */
const SIZE = { width: 402, height: 302 };
const RGB = "/ColorSpace /DeviceRGB";
const GRAY = "/ColorSpace /DeviceGray";
const JPEG = "/Filter /DCTDecode";
const rgbSamples = createSamples(SIZE);
const graySamples = createSamples(SIZE, [[20], [235], [235], [235]]);
const GRAY_COLORS = ["black", "white", "white", "white"];

async function compressImages(objects, options) {
  const content = "144 0 0 108 0 0 cm /A Do /B Do";
  return readXObjects((await compressBytes(buildPdf({ objects, content }), options)).bytes);
}

async function describeImage(image) {
  return { size: getImageSize(image), colors: await readQuadrantColors(readStreamBytes(image)) };
}

/** Applies the PNG filter Up to rows of `rowBytes`. */
function filterRows(samples, rowBytes) {
  const differences = samples.map((sample, offset) => sample - (samples[offset - rowBytes] ?? 0));
  const offsets = Array.from({ length: samples.length / rowBytes }, (_, y) => y * rowBytes);
  return Buffer.concat(
    offsets.flatMap((offset) => [Buffer.of(2), differences.subarray(offset, offset + rowBytes)]),
  );
}

function formatPredictedImage(columnCount) {
  const parameters = `/DecodeParms <</Predictor 15 /Colors 3 /Columns ${columnCount}>>`;
  return formatFlateImage(SIZE, `${RGB} ${parameters}`, filterRows(rgbSamples, columnCount * 3));
}

function formatIndexedImage() {
  const palette = ["dc1e1e ", "1edc1e ", "1e1edc ", "ebebeb "]
    .map((color) => color.repeat(64))
    .join("");
  const indexes = createSamples(SIZE, [[32], [96], [160], [224]]);
  return formatFlateImage(SIZE, `/ColorSpace [/Indexed /DeviceRGB 255 <${palette}>]`, indexes);
}

describe("re-encodes upright, in the same colors,", () => {
  test.each([
    ["a JPEG", () => formatJpegImage(SIZE)],
    [
      "a JPEG with EXIF orientation",
      async () =>
        formatImage(
          SIZE,
          `${RGB} ${JPEG}`,
          await createPicture(SIZE).withMetadata({ orientation: 3 }).jpeg().toBuffer(),
        ),
    ],
    [
      "a deflated JPEG",
      async () =>
        formatImage(
          SIZE,
          `${RGB} /Filter [/FlateDecode /DCTDecode]`,
          zlib.deflateSync(await createJpeg(SIZE)),
        ),
    ],
    [
      "a hexadecimal JPEG",
      async () =>
        formatImage(
          SIZE,
          `${RGB} /Filter [/ASCIIHexDecode /DCTDecode]`,
          `${(await createJpeg(SIZE)).toString("hex")}>`,
        ),
    ],
    ["uncompressed samples", () => formatImage(SIZE, RGB, rgbSamples)],
    ["Flate samples", () => formatFlateImage(SIZE, RGB, rgbSamples)],
    [
      "16-bit samples",
      () =>
        formatFlateImage(
          { ...SIZE, bitDepth: 16 },
          RGB,
          Buffer.from([...rgbSamples].flatMap((sample) => [sample, 7])),
        ),
    ],
    ["a predictor over whole rows", () => formatPredictedImage(402)],
    ["a predictor over half rows", () => formatPredictedImage(201)],
    ["indexed color", formatIndexedImage],
  ])("%s", async (_kind, formatOriginal) => {
    const [image] = await compressImages({ 10: await formatOriginal() });

    expect(await describeImage(image)).toEqual({ size: [160, 120], colors: QUADRANT_COLORS });
  });

  test.each([
    [8, graySamples],
    [4, graySamples.filter((_, index) => index % 2).map((sample) => (sample >> 4) * 17)],
  ])("%i-bit gray", async (bitDepth, samples) => {
    const [image] = await compressImages({
      10: formatFlateImage({ ...SIZE, bitDepth }, GRAY, samples),
    });

    expect(await describeImage(image)).toEqual({ size: [160, 120], colors: GRAY_COLORS });
  });
});

describe("keeps the bytes of", () => {
  const createCmykJpeg = () => createPicture(SIZE).toColorspace("cmyk").jpeg().toBuffer();

  test.each([
    [
      "a CMYK JPEG",
      async () => formatImage(SIZE, `/ColorSpace /DeviceCMYK ${JPEG}`, await createCmykJpeg()),
    ],
    [
      "a CMYK JPEG with a Decode array",
      async () =>
        formatImage(
          SIZE,
          `/ColorSpace /DeviceCMYK /Decode [0 1 0 1 0 1 0 1] ${JPEG}`,
          await createCmykJpeg(),
        ),
    ],
    ["an inverted image", () => formatFlateImage(SIZE, `${GRAY} /Decode [1 0]`, graySamples)],
    [
      "an image with a color-key mask",
      () => formatFlateImage(SIZE, `${GRAY} /Mask [0 9]`, graySamples),
    ],
    [
      "a spot-color image",
      () => formatFlateImage(SIZE, "/ColorSpace [/Separation /Gold /DeviceRGB null]", graySamples),
    ],
    [
      "a 1-bit image",
      () => formatFlateImage({ ...SIZE, bitDepth: 1 }, GRAY, createNoise(51 * 302)),
    ],
    ["a JPEG 2000 image", () => formatImage(SIZE, `${RGB} /Filter /JPXDecode`, createNoise(9000))],
    [
      "a JPEG without a color transform",
      () => formatJpegImage(SIZE, `${RGB} /DecodeParms <</ColorTransform 0>>`),
    ],
    ["a JPEG that contradicts its dictionary", () => formatJpegImage(SIZE, GRAY)],
    ["a corrupt JPEG", () => formatImage(SIZE, `${RGB} ${JPEG}`, createNoise(9000))],
    ["an image with missing rows", () => formatFlateImage(SIZE, RGB, graySamples)],
    [
      "an image of an absurd size",
      () => formatFlateImage({ width: 1e6, height: 1e6 }, RGB, rgbSamples),
    ],
    [
      "a JPEG that is smaller than its re-encoding",
      async () =>
        formatImage(
          { width: 160, height: 120 },
          `${RGB} ${JPEG}`,
          await sharp(createNoise(57_600), { raw: { width: 160, height: 120, channels: 3 } })
            .jpeg({ quality: 30 })
            .toBuffer(),
        ),
    ],
  ])("%s", async (_kind, formatOriginal) => {
    const objects = { 10: await formatOriginal() };
    const [original] = await readXObjects(buildPdf({ objects }));

    const [image] = await compressImages(objects);

    expect(Buffer.compare(image.contents, original.contents)).toBe(0);
  });
});

describe("color space", () => {
  async function createIccObjects(profileName) {
    const { icc } = await sharp(
      await createPicture().withIccProfile(profileName).jpeg().toBuffer(),
    ).metadata();
    return {
      10: await formatJpegImage(SIZE, "/ColorSpace [/ICCBased 12 0 R]"),
      12: formatStream("/N 3", icc),
    };
  }

  test("stays ICC-based", async () => {
    const [image] = await compressImages(await createIccObjects("p3"));

    expect([getImageSize(image), String(lookUpPath(image, "ColorSpace/1/N"))]).toEqual([
      [160, 120],
      "3",
    ]);
  });

  test("becomes RGB when the codec writes gray as three components", async () => {
    const [image] = await compressImages({ 10: formatFlateImage(SIZE, GRAY, graySamples) });

    expect(String(lookUpPath(image, "ColorSpace"))).toBe("/DeviceRGB");
  });

  test.each([
    ["srgb", [160, 120]],
    ["p3", [402, 302]],
  ])("%s gives the size %j when the codec converts colors", async (profileName, expectedSize) => {
    const engine = createTestEngine();
    engine.transformCodecOutput = (bytes) => sharp(bytes).withIccProfile("p3").toBuffer();

    const [image] = await compressImages(await createIccObjects(profileName), { engine });

    expect(getImageSize(image)).toEqual(expectedSize);
  });
});

describe("soft mask", () => {
  const formatMaskedImage = (seed) => formatJpegImage({ ...SIZE, seed }, `${RGB} /SMask 12 0 R`);

  test("is reduced with its image and keeps its shape", async () => {
    const [image] = await compressImages({
      10: await formatMaskedImage(1),
      12: formatFlateImage(SIZE, GRAY, graySamples),
    });

    const raw = { width: 160, height: 120, channels: 1 };
    const mask = await sharp(readStreamBytes(lookUpPath(image, "SMask")), { raw })
      .png()
      .toBuffer();
    expect(await readQuadrantColors(mask)).toEqual(GRAY_COLORS);
  });

  test("with a Matte gets the dimensions of each image that shares it", async () => {
    const images = await compressImages({
      10: await formatMaskedImage(1),
      11: await formatMaskedImage(2),
      12: formatFlateImage(SIZE, `${GRAY} /Matte [0 0 0]`, Buffer.alloc(402 * 302, 200)),
    });

    expect(images.map((image) => getImageSize(lookUpPath(image, "SMask")))).toEqual([
      [160, 120],
      [160, 120],
    ]);
  });
});

test("deflates a mostly blank JPEG", async () => {
  const size = { width: 900, height: 900 };
  const objects = { 10: formatImage(size, GRAY, Buffer.alloc(810_000, 255)) };

  const { outputBytes } = await compressBytes(
    buildPdf({ objects, content: "810 0 0 810 0 0 cm /A Do" }),
  );

  expect(outputBytes).toBeLessThan(2000);
});
