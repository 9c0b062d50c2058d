import {
  errorCodes as pickerErrorCodes,
  isErrorWithCode,
  saveDocuments,
} from "@react-native-documents/picker";
import { errorCodes as viewerErrorCodes, viewDocument } from "@react-native-documents/viewer";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import Share from "react-native-share";

import type { FileExporter } from "../services/device";

const ANDROID_11_API_LEVEL = 30;

async function requestAddOnlyPermission(): Promise<boolean> {
  if (Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  return (await requestPermissionsAsync(true)).granted;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

export const fileExporter: FileExporter = {
  async shareFiles(files) {
    const [firstFile] = files;
    if (firstFile && files.length === 1) {
      await shareAsync(firstFile.uri, {
        mimeType: firstFile.mimeType,
        dialogTitle: firstFile.name,
      });
    } else {
      const urls = files.map((file) => file.uri);
      await Share.open({ urls, type: firstFile?.mimeType, failOnCancel: false });
    }
  },

  async saveToFiles({ uri, name, mimeType }) {
    try {
      // Without `copy`, iOS moves the source file.
      const [result] = await saveDocuments({
        sourceUris: [uri],
        fileName: name,
        mimeType,
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed: ${result.error}`);
      return "saved";
    } catch (error) {
      if (hasErrorCode(error, pickerErrorCodes.OPERATION_CANCELED)) return "cancelled";
      throw error;
    }
  },

  async saveToPhotos({ uri }) {
    if (!(await requestAddOnlyPermission())) return "denied";
    await Asset.create(uri);
    return "saved";
  },

  async openFile({ uri, name, mimeType }) {
    try {
      await viewDocument({ uri, mimeType, headerTitle: name });
      return "opened";
    } catch (error) {
      if (hasErrorCode(error, viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE)) return "no_viewer";
      throw error;
    }
  },
};
