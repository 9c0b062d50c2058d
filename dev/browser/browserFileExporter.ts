import type { ExportFile, FileExporter } from "../../src/services/device";
import type { BrowserFileSystem } from "./browserFileSystem";
import { isSwitchOn } from "./switches";

/** Sharing and saving download the file. Opening shows it in a new tab. */
export function createBrowserFileExporter(fileSystem: BrowserFileSystem): FileExporter {
  const createUrl = (file: ExportFile) =>
    URL.createObjectURL(fileSystem.readBlob(file.uri, file.mimeType));

  function downloadFile(file: ExportFile): void {
    Object.assign(document.createElement("a"), {
      href: createUrl(file),
      download: file.name,
    }).click();
  }

  return {
    shareFiles: async (files) => files.forEach(downloadFile),
    async saveToFiles(file) {
      downloadFile(file);
      return "saved";
    },
    async saveToPhotos(file) {
      if (isSwitchOn("isPermissionDenied")) return "denied";
      downloadFile(file);
      return "saved";
    },
    async openFile(file) {
      window.open(createUrl(file));
      return "opened";
    },
  };
}
