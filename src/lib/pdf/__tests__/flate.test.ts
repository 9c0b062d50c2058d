import zlib from "node:zlib";

import { createMemorySource } from "../bytes/byteSource";
import { deflateChunks, inflateChunks } from "../bytes/flate";
import { unfilterRows } from "../bytes/rows";
import { readPngImageData } from "../images/png";
import { createNoise, createPicture } from "./support/testImages";

const joinChunks = (chunks) => Buffer.concat([...chunks]);

describe.each([0, 1, 32_768, 200_001])("%i bytes", (length) => {
  const bytes = createNoise(length).map((byte) => byte % 16);

  test("inflate as zlib deflated them", () => {
    expect(joinChunks(inflateChunks([zlib.deflateSync(bytes)])).equals(bytes)).toBe(true);
  });

  test("deflate to data that zlib inflates", () => {
    expect(zlib.inflateSync(joinChunks(deflateChunks([bytes]))).equals(bytes)).toBe(true);
  });
});

test("inflates data that lacks its checksum", () => {
  expect(String(joinChunks(inflateChunks([zlib.deflateSync("text").subarray(0, -4)])))).toBe(
    "text",
  );
});

test("throws for truncated data", () => {
  const truncated = zlib.deflateSync(createNoise(1000)).subarray(0, 500);

  expect(() => joinChunks(inflateChunks([truncated]))).toThrow("inflate failed");
});

test.each([
  ["None", 0, [1, 2]],
  ["Sub", 1, [1, 3]],
  ["Up", 2, [11, 52]],
  ["Average", 3, [6, 30]],
  ["Paeth", 4, [11, 52]],
])("reverses the PNG filter %s", (_name, filter, expectedRow) => {
  const [, row] = unfilterRows([Uint8Array.of(0, 10, 50, filter, 1, 2)], 2, 1);

  expect([...row]).toEqual(expectedRow);
});

test("reverses the filters that a PNG encoder chose", async () => {
  const picture = createPicture().blur(3);
  const png = createMemorySource(await picture.png({ adaptiveFiltering: true }).toBuffer());

  const samples = joinChunks(unfilterRows(inflateChunks(readPngImageData(png)), 1200, 3));

  expect(samples.equals(await picture.raw().toBuffer())).toBe(true);
});
