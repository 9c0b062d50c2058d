import { groupImagesIntoRows } from "../imageGridRows";

test("starts a labelled row for each local day and wraps after three images", () => {
  const images = [
    ...Array(4).fill({ createdAt: "2027-01-09T00:10:00" }),
    { createdAt: "2027-01-08T23:50:00" },
  ];

  const rows = groupImagesIntoRows(images, new Date("2027-01-09T12:00:00"));

  expect(rows.map((row) => [row.dayLabel, row.images.length])).toEqual([
    ["Today", 3],
    [null, 1],
    ["Yesterday", 1],
  ]);
});
