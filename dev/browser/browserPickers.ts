import type { PickedFile } from "../../src/services/device";
import type { Services } from "../../src/services/types";
import type { BrowserFileSystem } from "./browserFileSystem";
import { isSwitchOn } from "./switches";

const IMAGE_TYPES = "image/*,.heic,.heif";

function showFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export function createBrowserPickers(
  fileSystem: BrowserFileSystem,
): Pick<Services, "imagePicker" | "documentPicker"> {
  async function copyToCache(file: File): Promise<PickedFile> {
    const uri = fileSystem.getCacheUri(`picked/${crypto.randomUUID()}`);
    await fileSystem.writeBlob(uri, file);
    return { uri, name: file.name, sizeBytes: file.size, isTemporaryCopy: true };
  }

  async function pickFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
    return Promise.all((await showFileDialog(accept, multiple)).map(copyToCache));
  }

  return {
    imagePicker: {
      requestPermission: async () => !isSwitchOn("isPermissionDenied"),
      pickPhotos: () => pickFiles(IMAGE_TYPES, true),
      takePhoto: () => pickFiles(IMAGE_TYPES, false),
      getPendingPhotos: async () => [],
      deleteTemporaryCopies: () => fileSystem.deleteEntry(fileSystem.getCacheUri("picked")),
    },
    documentPicker: { pickPdfs: () => pickFiles("application/pdf", true) },
  };
}
