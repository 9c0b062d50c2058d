import { saveDocuments } from "@react-native-documents/picker";
import { viewDocument } from "@react-native-documents/viewer";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import Share from "react-native-share";

import { fileExporter } from "../fileExporter";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error) => "code" in error,
  saveDocuments: jest.fn(),
}));
jest.mock("@react-native-documents/viewer", () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: "UNABLE_TO_OPEN_FILE_TYPE" },
  viewDocument: jest.fn(),
}));

const FILE = { uri: "file:///cache/a.pdf", name: "a.pdf", mimeType: "application/pdf" };

test("shares one file through expo-sharing", async () => {
  await fileExporter.shareFiles([FILE]);

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/a.pdf", {
    mimeType: "application/pdf",
    dialogTitle: "a.pdf",
  });
});

test("shares several files in one dialog", async () => {
  await fileExporter.shareFiles([FILE, { ...FILE, uri: "file:///cache/b.pdf" }]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ["file:///cache/a.pdf", "file:///cache/b.pdf"],
    type: "application/pdf",
    failOnCancel: false,
  });
});

test("saves a copy under the file's name", async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  await fileExporter.saveToFiles(FILE);

  expect(saveDocuments).toHaveBeenLastCalledWith(
    expect.objectContaining({ fileName: "a.pdf", copy: true }),
  );
});

test("reports a dismissed save dialog as cancelled", async () => {
  saveDocuments.mockRejectedValue({ code: "OPERATION_CANCELED" });

  expect(await fileExporter.saveToFiles(FILE)).toBe("cancelled");
});

test("rejects when the save result holds an error", async () => {
  saveDocuments.mockResolvedValue([{ error: "ENOSPC" }]);

  await expect(fileExporter.saveToFiles(FILE)).rejects.toThrow("saveDocuments failed: ENOSPC");
});

test("reports a phone with no PDF viewer", async () => {
  viewDocument.mockRejectedValue({ code: "UNABLE_TO_OPEN_FILE_TYPE" });

  expect(await fileExporter.openFile(FILE)).toBe("no_viewer");
});

test.each([
  ["ios", "18.0", "denied"],
  ["android", 29, "denied"],
  ["android", 30, "saved"],
])("without photo permission on %s %s, an image is %s", async (OS, Version, expectedOutcome) => {
  Object.assign(Platform, { OS, Version });

  expect(await fileExporter.saveToPhotos(FILE)).toBe(expectedOutcome);
});
