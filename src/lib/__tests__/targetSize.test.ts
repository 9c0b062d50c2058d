import { formatTargetSize, targetSizeSchema } from "../targetSize";

test.each([
  ["1.5", "MB", 1_500_000],
  ["1,5", "MB", 1_500_000],
  [" 1 ,5\u00a0", "MB", 1_500_000],
  [".5", "MB", 500_000],
  ["2.", "MB", 2_000_000],
  ["0.125", "MB", 125_000],
  ["4.1", "MB", 4_100_000],
  ["1 000", "KB", 1_000_000],
  ["２００", "KB", 200_000],
  ["١٫٥", "MB", 1_500_000],
  ["۲۵۰", "KB", 250_000],
])("parses %j %s as %i bytes", (text, unit, expectedBytes) => {
  expect(targetSizeSchema.parse({ text, unit })).toBe(expectedBytes);
});

test.each([
  [" ", "Enter a size"],
  ["1,000", "“1,000” could mean 1 or 1000"],
  ["1.500", "“1.500” could mean 1.5 or 1500"],
  ["-1", "Enter a number"],
  ["1e3", "Enter a number"],
  ["1.2.3", "Enter a number"],
  [".", "Enter a number"],
  ["0", "Choose at least 1 KB"],
])("rejects %j with the reason %j", (text, expectedMessage) => {
  const { error } = targetSizeSchema.safeParse({ text, unit: "KB" });

  expect(error.issues[0].message).toContain(expectedMessage);
});

test.each([
  [1_250_000, "1.25 MB"],
  [999_500, "999.5 KB"],
])("formats a target of %i bytes as %s, without rounding", (targetBytes, expected) => {
  expect(formatTargetSize(targetBytes)).toBe(expected);
});
