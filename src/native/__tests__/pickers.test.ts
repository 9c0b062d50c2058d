import { getDocumentAsync } from "expo-document-picker";
import * as ExpoImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { documentPicker } from "../documentPicker";
import { imagePicker } from "../imagePicker";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-file-system", () => ({}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(),
}));

test.each([
  [{ granted: true, accessPrivileges: "all" }, true],
  [{ granted: false, accessPrivileges: "limited" }, true],
  [{ granted: false, accessPrivileges: "none" }, false],
])("maps the photo permission %j to %s", async (response, expectedResult) => {
  ExpoImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);

  expect(await imagePicker.requestPermission("photos")).toBe(expectedResult);
});

test("asks for an ordered selection within the remaining capacity", async () => {
  await imagePicker.pickPhotos(7);

  expect(ExpoImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 7,
  });
});

test("returns no photos when the user cancels", async () => {
  expect(await imagePicker.pickPhotos(7)).toEqual([]);
});

test("returns no photos for a pending error result", async () => {
  ExpoImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR", message: "failure" });

  expect(await imagePicker.getPendingPhotos()).toEqual([]);
});

test.each([
  ["ios", true],
  ["android", false],
])("on %s, a picked PDF has isTemporaryCopy %s", async (platform, isTemporaryCopy) => {
  Platform.OS = platform;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "picked", name: "a.pdf" }] });

  expect(await documentPicker.pickPdfs()).toEqual([
    { uri: "picked", name: "a.pdf", sizeBytes: null, isTemporaryCopy },
  ]);
});
