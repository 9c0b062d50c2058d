import sharp from "sharp";

import { estimatePdfBytes } from "../convert/estimateSize";
import { getStructureBytes } from "../convert/writePages";
import {
  getImageSize,
  lookUpPath,
  readPageValue,
  readStreamBytes,
  readXObjects,
} from "./support/readPdf";
import {
  cancelAtPercent,
  convertFiles,
  createConversionRequest,
  createTestEngine,
  fillDisk,
  listProgress,
} from "./support/testEngine";
import {
  createJpeg,
  createPicture,
  QUADRANT_COLORS,
  readQuadrantColors,
} from "./support/testImages";

const createBlank = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const createPhotos = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => createJpeg({ seed: index + 1 })));

async function convertToImage(file, settings) {
  const [image] = await readXObjects((await convertFiles([file], settings)).bytes);
  return image;
}

describe("pages", () => {
  test("keeps the order of the request when a later image finishes first", async () => {
    const files = await Promise.all([1500, 10, 200].map((width) => createJpeg({ width })));

    const { bytes } = await convertFiles(files);

    expect((await readXObjects(bytes)).map(getImageSize)).toEqual([
      [1500, 300],
      [10, 300],
      [200, 300],
    ]);
  });

  test.each([
    [1, "red green blue white"],
    [2, "green red white blue"],
    [3, "white blue green red"],
    [4, "blue white red green"],
    [5, "red blue green white"],
    [6, "blue red white green"],
    [7, "white green blue red"],
    [8, "green white red blue"],
  ])("applies EXIF orientation %i", async (orientation, expectedColors) => {
    const image = await convertToImage(
      await createPicture().withMetadata({ orientation }).jpeg().toBuffer(),
    );

    expect((await readQuadrantColors(image.contents)).join(" ")).toBe(expectedColors);
  });

  test.each([
    [0, "400 0 0 300 0 0 cm"],
    [90, "0 -400 300 0 0 400 cm"],
    [180, "-400 0 0 -300 400 300 cm"],
    [270, "0 400 -300 0 300 0 cm"],
  ])("fills the page with an image rotated by %i degrees", async (rotation, expectedOperator) => {
    const { bytes } = await convertFiles([await createJpeg()], { pageSize: "Fit", rotation });

    expect(String(readStreamBytes(await readPageValue(bytes, "Contents")))).toContain(
      expectedOperator,
    );
  });

  test.each([
    ["300 dpi on paper", "Letter", [2550, 2550]],
    ["16 MP on a Fit page", "Fit", [4000, 4000]],
  ])("removes pixels beyond %s", async (_limit, pageSize, expectedSize) => {
    const image = await convertToImage(await createBlank(4200, 4200, "red").jpeg().toBuffer(), {
      pageSize,
    });

    expect(getImageSize(image)).toEqual(expectedSize);
  });

  test("makes a smaller file at a lower quality", async () => {
    const files = await createPhotos(1);

    const high = await convertFiles(files, { quality: "high" });
    const low = await convertFiles(files, { quality: "low" });

    expect(low.outputBytes).toBeLessThan(high.outputBytes / 2);
  });
});

describe("color and metadata", () => {
  test.each([
    ["transparent black", "#00000000", "png", [255, 255, 255]],
    ["half-transparent red", "#ff000080", "png", [255, 127, 127]],
    ["transparent WebP", "#00000000", "webp", [255, 255, 255]],
    ["opaque blue", "#0000ffff", "png", [0, 0, 255]],
  ])("draws %s over white", async (_name, background, format, expectedSamples) => {
    const image = await convertToImage(
      await createBlank(33, 20, background).toFormat(format).toBuffer(),
    );

    const { channels } = await sharp(image.contents).stats();
    expect(Array.from(channels, ({ mean }) => mean)).toEqual(
      expectedSamples.map((sample) => expect.closeTo(sample, -1)),
    );
  });

  test("keeps a transparent image upright", async () => {
    const image = await convertToImage(await createPicture().ensureAlpha(0.9).png().toBuffer());

    expect(await readQuadrantColors(image.contents)).toEqual(QUADRANT_COLORS);
  });

  test("does not invert a CMYK photo", async () => {
    const image = await convertToImage(
      await createPicture().toColorspace("cmyk").jpeg().toBuffer(),
    );

    expect(await readQuadrantColors(image.contents)).toEqual(QUADRANT_COLORS);
  });

  test("removes EXIF data that the codec writes", async () => {
    const engine = createTestEngine();
    engine.transformCodecOutput = (bytes) =>
      sharp(bytes)
        .withExif({ IFD3: { GPSLatitudeRef: "N" } })
        .toBuffer();

    const { bytes } = await convertFiles(await createPhotos(1), { engine });

    expect(bytes.includes("Exif")).toBe(false);
  });

  test.each([
    ["gray", (image) => image.toColorspace("b-w"), "ColorSpace", "/DeviceGray"],
    ["sRGB", (image) => image.withIccProfile("srgb"), "ColorSpace", "/DeviceRGB"],
    ["Display P3", (image) => image.withIccProfile("p3"), "ColorSpace/0", "/ICCBased"],
    ["CMYK", (image) => image.toColorspace("cmyk"), "Decode", "[ 1 0 1 0 1 0 1 0 ]"],
  ])("describes %s output of the codec", async (_name, convertColors, path, expectedValue) => {
    const engine = createTestEngine();
    engine.transformCodecOutput = (bytes) => convertColors(sharp(bytes)).toBuffer();

    const image = await convertToImage(await createJpeg(), { engine });

    expect(String(lookUpPath(image, path))).toBe(expectedValue);
  });
});

describe("size", () => {
  test("keeps the chosen quality when it meets the target", async () => {
    const files = await createPhotos(2);
    const unlimited = await convertFiles(files, { quality: "low" });

    const limited = await convertFiles(files, { quality: "low", targetBytes: 1_000_000 });

    expect(limited.outputBytes).toBe(unlimited.outputBytes);
  });

  test("lowers the quality to meet the target", async () => {
    const result = await convertFiles(await createPhotos(6), { targetBytes: 80_000 });

    expect(result.state).toBe("succeeded");
    expect(result.bytes.length).toBeLessThanOrEqual(80_000);
  });

  test("reports a target that no step meets", async () => {
    const result = await convertFiles(await createPhotos(2), { targetBytes: 2000 });

    expect(result).toMatchObject({
      state: "target_not_met",
      missReason: "lowest_quality",
      pageCount: 2,
    });
  });

  test("reserves enough bytes for the structure of 100 pages", async () => {
    const files = Array(100).fill(await createJpeg({ width: 7, height: 9 }));

    const { bytes } = await convertFiles(files, { margin: "small", rotation: 180 });

    const structure = bytes
      .toString("latin1")
      .replace(/\d+ 0 obj\n<<\n\/Type \/XObject.*?endobj\n/gs, "");
    expect(structure.length).toBeLessThanOrEqual(getStructureBytes(100));
  });

  test("estimates the size of 12 pages within 5%", async () => {
    const files = await createPhotos(12);
    const { services, context } = createTestEngine();

    const estimatedBytes = await estimatePdfBytes(
      services,
      context,
      createConversionRequest(files),
    );

    expect(estimatedBytes / (await convertFiles(files)).outputBytes).toBeCloseTo(1, 1);
  });
});

describe("job", () => {
  test("reports each page, and ends at 100 percent", async () => {
    const engine = createTestEngine();

    await convertFiles(await createPhotos(1), { engine });

    expect(listProgress(engine)).toEqual([
      { percent: 0, page: { number: 1, count: 1 } },
      { percent: 95, page: { number: 1, count: 1 } },
      { percent: 100 },
    ]);
  });

  test.each([
    ["empty", () => ""],
    ["not an image", () => "plain text"],
    ["truncated", (jpeg) => jpeg.subarray(0, 900)],
  ])("identifies an image that is %s", async (_fault, damageFile) => {
    const jpeg = await createJpeg();

    await expect(convertFiles([jpeg, damageFile(jpeg), jpeg])).rejects.toMatchObject({
      code: "unreadable_image",
      imageIndex: 1,
    });
  });

  test("reports a full disk", async () => {
    const engine = createTestEngine();
    fillDisk(engine);

    await expect(convertFiles(await createPhotos(1), { engine })).rejects.toMatchObject({
      code: "storage_full",
    });
  });

  test("reports a full disk when Android's encoder silently truncates its output", async () => {
    const engine = createTestEngine();
    engine.transformCodecOutput = (bytes) => bytes.subarray(0, 4096);
    engine.services.fileSystem.getAvailableBytes = () => 0;

    await expect(convertFiles(await createPhotos(1), { engine })).rejects.toMatchObject({
      code: "storage_full",
    });
  });

  test("leaves only the output", async () => {
    const engine = createTestEngine();

    const { outputUri } = await convertFiles(await createPhotos(6), {
      engine,
      targetBytes: 80_000,
    });

    expect([...engine.listFileUris(), ...engine.openResources]).toEqual([outputUri]);
  });

  test.each([0, 40, 96])("leaves nothing when cancelled at %i percent", async (percent) => {
    const engine = createTestEngine();
    cancelAtPercent(engine, percent);

    await expect(convertFiles(await createPhotos(6), { engine })).rejects.toMatchObject({
      code: "cancelled",
    });

    expect([...engine.listFileUris(), ...engine.openResources]).toEqual([]);
  });
});
