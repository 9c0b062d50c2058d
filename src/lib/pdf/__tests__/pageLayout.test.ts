import { computePageLayout } from "../convert/pageLayout";

const OPTIONS = { pageSize: "Letter", orientation: "portrait", margin: "none", quality: "high" };
const LANDSCAPE_PHOTO = { width: 4000, height: 3000 };

test.each([
  ["A4", "portrait", 595.28, 841.89],
  ["A4", "landscape", 841.89, 595.28],
  ["Letter", "auto", 792, 612],
  ["Legal", "portrait", 612, 1008],
])("sizes a %s %s page for a landscape photo", (pageSize, orientation, width, height) => {
  const layout = computePageLayout(LANDSCAPE_PHOTO, 0, { ...OPTIONS, pageSize, orientation });

  expect(layout.pageSize).toEqual({ width, height });
});

test("follows the rotated image in Auto orientation", () => {
  const layout = computePageLayout(LANDSCAPE_PHOTO, 90, { ...OPTIONS, orientation: "auto" });

  expect(layout.pageSize).toEqual({ width: 612, height: 792 });
});

test("scales a small image up to the page and centers it", () => {
  const layout = computePageLayout({ width: 4, height: 2 }, 0, OPTIONS);

  expect(layout.imageBox).toEqual({ x: 0, y: 243, width: 612, height: 306 });
});

test.each([
  ["small", 24.48],
  ["large", 55.08],
])("derives a %s margin from the page's short edge", (margin, expectedPoints) => {
  const layout = computePageLayout(LANDSCAPE_PHOTO, 0, { ...OPTIONS, margin });

  expect(layout.imageBox.x).toBeCloseTo(expectedPoints);
});

test.each([
  ["one point per pixel", { width: 300, height: 200 }, { width: 300, height: 200 }],
  ["A4's short edge", { width: 2380, height: 1190 }, { width: 1190, height: 595 }],
  ["the largest PDF page", { width: 100, height: 28_800 }, { width: 50, height: 14_400 }],
])("limits a Fit page to %s", (_limit, imageSize, expectedSize) => {
  const layout = computePageLayout(imageSize, 0, { ...OPTIONS, pageSize: "Fit" });

  expect(layout.pageSize).toEqual(expectedSize);
});
