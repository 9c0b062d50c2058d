import { formatBytes, formatDay } from "../format";

test.each([
  [0, "0 KB"],
  [302, "302 bytes"],
  [912_400, "912 KB"],
  [999_600, "1 MB"],
  [5_240_000, "5.2 MB"],
  [112_300_000, "112 MB"],
  [2_460_000_000, "2.5 GB"],
])("formats %d bytes as %s", (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});

test("rounds one byte over a megabyte up when asked to", () => {
  expect(formatBytes(1_000_001, Math.ceil)).toBe("1.1 MB");
});

test.each([
  ["2027-01-09T00:05:00", "Today"],
  ["2027-01-08T23:55:00", "Yesterday"],
  ["2027-01-02T12:00:00", "2 Jan"],
  ["2026-12-28T12:00:00", "28 Dec 2026"],
])("formats the local day of %s as %s", (timestamp, expectedText) => {
  expect(formatDay(timestamp, new Date("2027-01-09T09:00:00"))).toBe(expectedText);
});
