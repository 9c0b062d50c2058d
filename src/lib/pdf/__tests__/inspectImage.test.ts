import sharp from "sharp";

import { createMemorySource } from "../bytes/byteSource";
import { readImageHeader } from "../convert/imageHeader";
import { inspectImage } from "../convert/inspectImage";
import { toBytes } from "./support/buildPdf";
import { createTestEngine, readUri, writeInput } from "./support/testEngine";
import { createJpeg, createPicture, readQuadrantColors } from "./support/testImages";

function inspectBytes(bytes) {
  const { services, context } = createTestEngine();
  return inspectImage(services, context, writeInput(bytes, "jpeg"));
}

test.each(["jpeg", "png", "webp"])("gives the upright size of a rotated %s", async (format) => {
  const picture = createPicture({ width: 900, height: 600 }).withMetadata({ orientation: 6 });

  const { size } = await inspectBytes(await picture.toFormat(format).toBuffer());

  expect(size).toEqual({ width: 600, height: 900 });
});

test("makes a 480-pixel JPEG thumbnail", async () => {
  const { thumbnailUri } = await inspectBytes(await createJpeg({ width: 960, height: 600 }));

  expect(await sharp(readUri(thumbnailUri)).metadata()).toMatchObject({
    format: "jpeg",
    width: 480,
    height: 300,
  });
});

test("shows transparency as white in the thumbnail", async () => {
  const { thumbnailUri } = await inspectBytes(
    await createPicture().ensureAlpha(0).png({ palette: true }).toBuffer(),
  );

  expect(await readQuadrantColors(readUri(thumbnailUri))).toEqual(Array(4).fill("white"));
});

test("rejects an empty file", async () => {
  await expect(inspectBytes("")).rejects.toMatchObject({ code: "unreadable_image" });
});

test("reads the size of a rotated, tiled HEIC from its header", () => {
  const formatBox = (type, body) => `\0\0\0${String.fromCharCode(8 + body.length)}${type}${body}`;
  const tileSize = formatBox("ispe", "\0\0\0\0\0\0\x02\0\0\0\x02\0");
  const imageSize = formatBox("ispe", "\0\0\0\0\0\0\x0f\xc0\0\0\x0b\xd0");
  const heic =
    formatBox("ftyp", "heic") + formatBox("meta", tileSize + imageSize + formatBox("irot", "\x03"));

  expect(readImageHeader(createMemorySource(toBytes(heic))).size).toEqual({
    width: 3024,
    height: 4032,
  });
});
