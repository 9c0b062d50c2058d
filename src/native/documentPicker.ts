import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { DocumentPicker } from "../services/device";

export const documentPicker: DocumentPicker = {
  async pickPdfs() {
    // The library's own copy runs on the main thread, before any size limit can be checked.
    const { assets } = await getDocumentAsync({
      type: "application/pdf",
      multiple: true,
      copyToCacheDirectory: false,
    });

    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      sizeBytes: asset.size ?? null,
      // iOS supplies a copy. Android supplies a content URI for the user's original.
      isTemporaryCopy: Platform.OS === "ios",
    }));
  },
};
