import sharp from "sharp";

import { createDirectory, createImage } from "../../../__tests__/support/files";
import { readContentDirectory } from "../contentDirectory";

const ENTRY = { file: "IMG_1.JPG", prompt: "a red square", category: "Abstract" };

async function readItem({ image = createImage().jpeg(), index = JSON.stringify([ENTRY]) }) {
  const directory = createDirectory({
    "gallery/index.json": index,
    "gallery/IMG_1.JPG": await image.toBuffer(),
    "posts/._metadata.md": "\0",
  });
  return (await readContentDirectory(directory)).galleryItems[0];
}

test("reads an index with a byte order mark and CRLF line endings", async () => {
  const index = `\uFEFF${JSON.stringify([ENTRY], null, 2).replaceAll("\n", "\r\n")}`;

  expect(await readItem({ index })).toMatchObject({ id: "img-1", aspectRatio: "4:3" });
});

test("applies a photo's EXIF orientation", async () => {
  const item = await readItem({ image: createImage().jpeg().withMetadata({ orientation: 6 }) });

  expect(item).toMatchObject({ aspectRatio: "3:4", image: { width: 30, height: 40 } });
});

test.each(["full", "thumbnail"])("removes GPS data from the %s variant", async (variant) => {
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" };

  const { image } = await readItem({ image: createImage().jpeg().withExif({ IFD3: gpsTags }) });

  expect((await sharp(image.variants[variant]).metadata()).exif).toBeUndefined();
});

test("turns transparency white", async () => {
  const { image } = await readItem({ image: createImage({ background: "transparent" }).png() });

  const pixels = await sharp(image.variants.full).raw().toBuffer();

  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test("rejects a truncated image", async () => {
  const bytes = await createImage({ width: 2000, height: 1500 }).jpeg().toBuffer();
  const image = { toBuffer: () => bytes.subarray(0, bytes.length / 2) };

  await expect(readItem({ image })).rejects.toThrow("IMG_1.JPG: cannot be decoded");
});

test("downscales a large photo", async () => {
  const { image } = await readItem({ image: createImage({ width: 4000, height: 3000 }).jpeg() });

  expect([image.width, image.height]).toEqual([1600, 1200]);
});

test.each([
  ["[{]", /index\.json: .*JSON/],
  ["[]", "has no entries"],
  [JSON.stringify([ENTRY, ENTRY]), 'id "img-1" is used more than once'],
  [JSON.stringify([{ ...ENTRY, category: " " }]), "0.category: must not be empty"],
  [JSON.stringify([{ ...ENTRY, aspectRatio: "9:16" }]), "the image is closest to 4:3"],
])("rejects the index %s", async (index, expectedMessage) => {
  await expect(readItem({ index })).rejects.toThrow(expectedMessage);
});
