import { parseCompressionGoal } from "../compressionSettings";

const settings = { mode: "target", target: { text: "2", unit: "MB" }, preset: "high" };

test.each([
  [2_000_001, { targetBytes: 2_000_000 }],
  [2_000_000, null],
])("a 2 MB target for a file of %i bytes gives the goal %j", (sizeBytes, expectedGoal) => {
  expect(parseCompressionGoal(settings, [{ name: "a.pdf", sizeBytes }]).goal).toEqual(expectedGoal);
});

test("names the smallest file", () => {
  const files = [
    { name: "larger.pdf", sizeBytes: 1_800_000 },
    { name: "smaller.pdf", sizeBytes: 1_490_000 },
  ];

  expect(parseCompressionGoal(settings, files).errorMessage).toBe(
    "Choose a size below 1.5 MB, the size of smaller.pdf",
  );
});

test("rounds the file's size down when it would otherwise read as the target", () => {
  const files = [{ name: "a.pdf", sizeBytes: 1_990_000 }];

  expect(parseCompressionGoal(settings, files).errorMessage).toContain("below 1.9 MB");
});

test("a preset ignores the target", () => {
  const files = [{ name: "a.pdf", sizeBytes: 1000 }];

  expect(parseCompressionGoal({ ...settings, mode: "preset" }, files).goal).toEqual({
    preset: "high",
  });
});
