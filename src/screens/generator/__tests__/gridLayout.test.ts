import { computeGridLayout } from "../gridLayout";

const BOUNDS = { width: 358, height: 428 };

test.each([
  ["two landscape tiles", 2, 4 / 3, { columnCount: 1, tileSize: { width: 280, height: 210 } }],
  ["two tall tiles", 2, 9 / 16, { columnCount: 2, tileSize: { width: 175, height: 311 } }],
  ["four square tiles", 4, 1, { columnCount: 2, tileSize: { width: 175, height: 175 } }],
])("chooses the largest layout for %s", (_description, tileCount, aspectRatio, expectedLayout) => {
  expect(computeGridLayout(BOUNDS, tileCount, aspectRatio)).toEqual(expectedLayout);
});

test("returns empty tiles for empty bounds", () => {
  expect(computeGridLayout({ width: 0, height: 0 }, 4, 1).tileSize).toEqual({
    width: 0,
    height: 0,
  });
});
