import * as ExpoImagePicker from "expo-image-picker";

import type { ImagePicker, PickedFile } from "../services/device";
import { fileSystem } from "./fileSystem";

/** The cache directory that the picker copies to. */
const OUTPUT_DIRECTORY = "ImagePicker";

function getPickedFiles({ assets }: ExpoImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset, index) => ({
    uri: asset.uri,
    name: asset.fileName ?? `Photo ${index + 1}`,
    sizeBytes: asset.fileSize ?? null,
    isTemporaryCopy: true,
  }));
}

/** Keeps the default quality and representation, which copy originals without transcoding. */
export const imagePicker: ImagePicker = {
  async requestPermission(source) {
    if (source === "camera") return (await ExpoImagePicker.requestCameraPermissionsAsync()).granted;
    const response = await ExpoImagePicker.requestMediaLibraryPermissionsAsync();
    return response.granted || response.accessPrivileges === "limited";
  },

  async pickPhotos(maxCount) {
    const result = await ExpoImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return getPickedFiles(result);
  },

  async takePhoto() {
    return getPickedFiles(await ExpoImagePicker.launchCameraAsync({ mediaTypes: ["images"] }));
  },

  async getPendingPhotos() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getPickedFiles(result) : [];
  },

  deleteTemporaryCopies: () => fileSystem.deleteEntry(fileSystem.getCacheUri(OUTPUT_DIRECTORY)),
};
