import { buildPdf, formatJpegImage, formatStream } from "./support/buildPdf";
import { getImageSize, readXObjects } from "./support/readPdf";
import { compressBytes } from "./support/testEngine";

const DRAW_ONE_INCH = "q 72 0 0 72 0 0 cm /A Do Q";
const formatForm = (entries, content) =>
  formatStream(`/Subtype /Form /BBox [0 0 72 72] ${entries}`, content);

/** Compresses a square image at 80 dpi, and returns its new width. */
async function getOutputWidth({ objects, ...parts }, edgePixels = 400) {
  const image = await formatJpegImage({ width: edgePixels, height: edgePixels });
  const { bytes } = await compressBytes(buildPdf({ ...parts, objects: { 10: image, ...objects } }));
  return getImageSize((await readXObjects(bytes))[0])[0];
}

test.each([
  ["uses the drawn size, not the page size", DRAW_ONE_INCH, 80],
  [
    "uses the largest of several drawings",
    `${DRAW_ONE_INCH} 144 0 0 144 0 0 cm /A Do .1 0 0 .1 0 0 cm /A Do`,
    160,
  ],
  ["multiplies nested matrices", `2 0 0 2 0 0 cm ${DRAW_ONE_INCH}`, 160],
  ["restores the matrix at Q", `q .1 0 0 .1 0 0 cm Q ${DRAW_ONE_INCH}`, 80],
  ["measures a rotated image along its edges", "0 72 -72 0 0 0 cm/A Do", 80],
  ["follows the more stretched axis", "36 0 0 144 0 0 cm /A Do", 160],
  ["ignores operators in a string", `(a (b) \\) .1 0 0 .1 0 0 cm ) Tj ${DRAW_ONE_INCH}`, 80],
  ["ignores operators in a comment", `% ( .1 0 0 .1 0 0 cm \n${DRAW_ONE_INCH}`, 80],
  ["ignores a name that ends like an operator", "q 72 0 0 72 0 0 cm /FQ gs /A Do", 80],
  ["skips inline image data", `BI /W 2 /H 1 ID ((\nEI ${DRAW_ONE_INCH}`, 80],
  ["reads an operator across a chunk boundary", `${" ".repeat(32_750)}${DRAW_ONE_INCH}`, 80],
  ["keeps the resolution of an image that is never drawn", "", 400],
])("%s", async (_behavior, content, expectedWidth) => {
  expect(await getOutputWidth({ content })).toBe(expectedWidth);
});

test("applies the matrices of nested forms", async () => {
  const objects = {
    11: formatForm("/Matrix [2 0 0 2 0 0] /Resources <</XObject <</Inner 12 0 R>>>>", "/Inner Do"),
    12: formatForm("/Resources <</XObject <</A 10 0 R>>>>", DRAW_ONE_INCH),
  };

  expect(await getOutputWidth({ objects, content: "1.5 0 0 1.5 0 0 cm /B Do" })).toBe(240);
});

test("scales an annotation's appearance to its rectangle", async () => {
  const page = "/Annots [<</Rect [0 0 144 144] /AP <</N 12 0 R>>>>]";

  expect(
    await getOutputWidth({ objects: { 12: formatForm("", DRAW_ONE_INCH) }, page, content: "" }),
  ).toBe(160);
});

test("finds an image in a tiling pattern", async () => {
  const page = "/Resources <</XObject <</A 10 0 R>> /Pattern <</P 12 0 R>>>>";
  const objects = { 12: formatStream("/PatternType 1 /Matrix [3 0 0 3 0 0]", DRAW_ONE_INCH) };

  expect(await getOutputWidth({ objects, page, content: "" })).toBe(240);
});

test("measures a page that was sized from pixels as A4", async () => {
  const parts = { page: "/MediaBox [0 0 1200 1200]", content: "1200 0 0 1200 0 0 cm /A Do" };

  expect(await getOutputWidth(parts, 1200)).toBe(661);
});

test("assumes the page size when a form draws itself", async () => {
  const objects = { 11: formatForm("", "/B Do /B Do /A Do") };

  expect(await getOutputWidth({ objects, page: "/MediaBox [0 0 216 216]", content: "/B Do" })).toBe(
    240,
  );
});
