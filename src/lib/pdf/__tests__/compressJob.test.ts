import sharp from "sharp";

import {
  buildPdf,
  buildScanPdf,
  formatFlateImage,
  formatImage,
  formatJpegImage,
  formatStream,
} from "./support/buildPdf";
import { getImageSize, readXObjects } from "./support/readPdf";
import {
  cancelAtPercent,
  compressBytes,
  createTestEngine,
  fillDisk,
  listProgress,
  readUri,
} from "./support/testEngine";
import {
  createNoise,
  createSamples,
  QUADRANT_COLORS,
  readQuadrantColors,
} from "./support/testImages";

const SIZE = { width: 400, height: 300 };
let scan;

beforeAll(async () => {
  scan = await buildScanPdf(6);
});

describe("goal", () => {
  test.each([
    ["low", [600, 450]],
    ["medium", [440, 330]],
    ["high", [320, 240]],
  ])("the %s preset gives %j pixels", async (preset, expectedSize) => {
    const { bytes } = await compressBytes(scan, { preset });

    expect((await readXObjects(bytes)).map(getImageSize)).toEqual(Array(6).fill(expectedSize));
  });

  test.each([200_000, 100_000, 40_000])(
    "meets a target of %i bytes without halving it",
    async (targetBytes) => {
      const { bytes } = await compressBytes(scan, { targetBytes });

      expect(bytes.length).toBeLessThanOrEqual(targetBytes);
      expect(bytes.length).toBeGreaterThan(targetBytes / 2);
    },
  );

  test("meets a target one byte below the size of a step", async () => {
    const { outputBytes } = await compressBytes(scan, { preset: "low" });

    const result = await compressBytes(scan, { targetBytes: outputBytes - 1 });

    expect(result.state).toBe("succeeded");
  });

  test("touches no image when lossless work meets the target", async () => {
    const objects = {
      10: await formatJpegImage(SIZE),
      11: formatImage(SIZE, "/ColorSpace /DeviceRGB", Buffer.alloc(360_000)),
    };

    const result = await compressBytes(buildPdf({ objects }), { targetBytes: 200_000 });

    expect(result).toMatchObject({ state: "succeeded", comparison: null });
  });

  test("keeps the last step when the target is unreachable", async () => {
    const { bytes } = await compressBytes(scan, { targetBytes: 5000 });

    expect(getImageSize((await readXObjects(bytes))[0])).toEqual([320, 240]);
  });

  test.each([
    ["text_and_fonts", () => formatStream("", createNoise(9000))],
    ["attachments", () => formatStream("/Type /EmbeddedFile", createNoise(9000))],
    ["kept_images", () => formatImage(SIZE, "/Filter /JPXDecode", createNoise(9000))],
    ["lowest_quality", () => formatJpegImage(SIZE)],
  ])("explains a missed target with %s", async (missReason, formatLargestStream) => {
    const input = buildPdf({ objects: { 10: await formatLargestStream() } });

    const result = await compressBytes(input, { targetBytes: 100 });

    expect(result).toMatchObject({
      state: "target_not_met",
      missReason,
      outputBytes: result.bytes.length,
    });
  });
});

describe("comparison", () => {
  test("holds both versions of the largest image", async () => {
    const objects = {
      10: await formatJpegImage(SIZE),
      11: await formatJpegImage({ width: 800, height: 600 }),
    };
    const content = "72 0 0 54 0 0 cm /A Do 2 0 0 2 0 0 cm /B Do";

    const { comparison } = await compressBytes(buildPdf({ objects, content }));

    expect(await sharp(readUri(comparison.beforeUri)).metadata()).toMatchObject({ width: 800 });
    expect(await sharp(readUri(comparison.afterUri)).metadata()).toMatchObject({ width: 160 });
  });

  test("holds a lossless original as an upright PNG", async () => {
    const objects = { 10: formatFlateImage(SIZE, "/ColorSpace /DeviceRGB", createSamples(SIZE)) };

    const { comparison } = await compressBytes(buildPdf({ objects }));

    expect(comparison.beforeExtension).toBe("png");
    expect(await readQuadrantColors(readUri(comparison.beforeUri))).toEqual(QUADRANT_COLORS);
  });
});

describe("job", () => {
  test("does not modify the input", async () => {
    const { inputUri } = await compressBytes(scan);

    expect(readUri(inputUri).equals(scan)).toBe(true);
  });

  test("reports progress that rises to 100 percent", async () => {
    const engine = createTestEngine();

    await compressBytes(scan, { engine, targetBytes: 40_000 });

    const percents = listProgress(engine).map(({ percent }) => percent);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
    expect(percents.at(-1)).toBe(100);
  });

  test("ends the first pass at 79 percent, on the last page", async () => {
    const engine = createTestEngine();

    await compressBytes(scan, { engine });

    expect(listProgress(engine)).toContainEqual({ percent: 79, page: { number: 6, count: 6 } });
  });

  test("leaves only the files of its result", async () => {
    const engine = createTestEngine();

    const { outputUri, comparison } = await compressBytes(scan, { engine, targetBytes: 40_000 });

    const expectedUris = [outputUri, comparison.beforeUri, comparison.afterUri].sort();
    expect([...engine.listFileUris(), ...engine.openResources]).toEqual(expectedUris);
  });

  test("never reduces by more than 2x in one resize, even if decoding ignores its bound", async () => {
    const engine = createTestEngine();
    const { decodeImage } = engine.services.imageCodec;
    engine.services.imageCodec.decodeImage = (uri) => decodeImage(uri);

    await compressBytes(scan, { engine });

    expect(Math.max(...engine.resizeRatios)).toBe(2);
  });

  test.each([1, 11, 30, 96])("leaves nothing when cancelled at %i percent", async (percent) => {
    const engine = createTestEngine();
    cancelAtPercent(engine, percent);

    await expect(compressBytes(scan, { engine, targetBytes: 40_000 })).rejects.toMatchObject({
      code: "cancelled",
    });

    expect([...engine.listFileUris(), ...engine.openResources]).toEqual([]);
  });

  test.each([
    ["extracting an image", () => scan],
    ["writing the output", () => buildPdf()],
  ])("reports a disk that is full while %s", async (_stage, getInput) => {
    const engine = createTestEngine();
    fillDisk(engine);

    await expect(compressBytes(getInput(), { engine })).rejects.toMatchObject({
      code: "storage_full",
    });
  });
});
