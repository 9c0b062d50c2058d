import { derivePdfFileName, pdfFileNameSchema } from "../fileName";

test.each([
  ["Physics notes", "Physics notes.pdf"],
  ["  Physics notes.PDF ", "Physics notes.pdf"],
  ["物理ノート", "物理ノート.pdf"],
  ["ملاحظات", "ملاحظات.pdf"],
  ["50% off [draft] #2", "50% off [draft] #2.pdf"],
])("parses %j as %j", (text, expectedName) => {
  expect(pdfFileNameSchema.parse(text)).toBe(expectedName);
});

test.each([
  ["   ", "Enter a file name"],
  [".pdf", "Enter a file name"],
  ["../notes", "A file name can't contain / \\ : * ? \" < > or |"],
  [".notes", "A file name can't start with a dot"],
  ["a".repeat(101), "This file name is too long"],
  ["語".repeat(81), "This file name is too long"],
])("rejects %j with its reason", (text, expectedMessage) => {
  expect(pdfFileNameSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  ["Transcript.PDF", "Transcript (compressed).pdf"],
  ["../a:b.pdf", "_a_b (compressed).pdf"],
  [".pdf", "Document (compressed).pdf"],
  [`${"a".repeat(200)}.pdf`, `${"a".repeat(87)} (compressed).pdf`],
])("derives a valid name from %j", (sourceName, expectedName) => {
  expect(derivePdfFileName(sourceName, " (compressed)")).toBe(expectedName);
});
