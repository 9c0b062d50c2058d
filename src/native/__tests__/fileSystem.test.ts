import { File, Paths } from "expo-file-system";

import { fileSystem } from "../fileSystem";

jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: "r", WriteOnly: "w" },
  Paths: { join: jest.fn(), info: jest.fn() },
}));

test("encodes the characters that Paths.join leaves raw", () => {
  Paths.join.mockReturnValue("file:///cache/Notes%20[1]^2.pdf");

  expect(fileSystem.getCacheUri("Notes [1]^2.pdf")).toBe("file:///cache/Notes%20%5B1%5D%5E2.pdf");
});

test.each([
  [{ exists: false, size: 0 }, null],
  [{ exists: true, size: 0 }, 0],
])("reports the size of %j as %j", (file, expectedSize) => {
  File.mockImplementation(() => file);

  expect(fileSystem.getFileSize("file:///a")).toBe(expectedSize);
});

test("does not delete a missing entry", () => {
  const file = { delete: jest.fn() };
  File.mockImplementation(() => file);
  Paths.info.mockReturnValue({ exists: false, isDirectory: null });

  fileSystem.deleteEntry("file:///a");

  expect(file.delete).not.toHaveBeenCalled();
});

test("creates the directory and the file before it opens a writer", () => {
  const calls = [];
  File.mockImplementation(() => ({
    parentDirectory: { create: () => calls.push("create directory") },
    create: () => calls.push("create file"),
    open: (mode) => calls.push(`open ${mode}`),
  }));

  fileSystem.openWriter("file:///a/b");

  expect(calls).toEqual(["create directory", "create file", "open w"]);
});

test("seeks before each read", () => {
  const handle = {
    offset: 0,
    readBytes: (length) => [10, 11, 12, 13].slice(handle.offset, handle.offset + length),
  };
  File.mockImplementation(() => ({ open: () => handle }));

  expect(fileSystem.openReader("file:///a").readBytes(1, 2)).toEqual([11, 12]);
});
