import { parseCompressionGoal } from "../compressionSettings";

const settings = { mode: "target", target: { text: "2", unit: "MB" }, preset: "high" };

test.each([
  [2_000_001, { targetBytes: 2_000_000 }],
  [2_000_000, null],
])("a 2 MB target for a file of %i bytes gives the goal %j", (sizeBytes, expectedGoal) => {
  expect(parseCompressionGoal(settings, [{ name: "a.pdf", sizeBytes }]).goal).toEqual(expectedGoal);
});

test("names the smallest file and rounds its size down", () => {
  const files = [
    { name: "larger.pdf", sizeBytes: 1_999_000 },
    { name: "smaller.pdf", sizeBytes: 1_990_000 },
  ];

  expect(parseCompressionGoal(settings, files).errorMessage).toBe(
    "Choose a size below 1.9 MB, the size of smaller.pdf",
  );
});

test("a preset ignores the target", () => {
  const files = [{ name: "a.pdf", sizeBytes: 1000 }];

  expect(parseCompressionGoal({ ...settings, mode: "preset" }, files).goal).toEqual({
    preset: "high",
  });
});
