import { Linking } from "react-native";

import { showErrorToast, showSuccessToast } from "../components/feedback/toasts";
import { getErrorMessage } from "../lib/errors";
import { formatCount } from "../lib/format";
import type { LibraryDocument } from "../lib/library/documentRepository";
import { exportDocument, exportImage } from "../lib/library/exportFiles";
import type { GeneratedImage } from "../lib/library/imageRepository";
import type { ExportFile } from "../services/device";
import type { FileSystem } from "../services/fileSystem";
import { useApp } from "./useApp";

/** Each shared file is copied first, and Android limits the size of the intent that lists them. */
const MAX_SHARED_FILE_COUNT = 100;

/** Actions that hand Library files to the OS. Each reports its own result and never rejects. */
export function useExportActions() {
  const { services, stores } = useApp();
  const { fileSystem, fileExporter } = services;

  /** Hides the ad while `showDialog` runs, and ignores a second tap. */
  async function runExport(showDialog: () => Promise<void>): Promise<void> {
    if (stores.session.getState().isExportDialogOpen) return;
    stores.session.setState({ isExportDialogOpen: true });
    try {
      await showDialog();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      stores.session.setState({ isExportDialogOpen: false });
    }
  }

  function shareRecords<LibraryRecord>(
    records: LibraryRecord[],
    exportRecord: (fileSystem: FileSystem, record: LibraryRecord) => Promise<ExportFile>,
  ): Promise<void> {
    return runExport(async () => {
      if (records.length > MAX_SHARED_FILE_COUNT) {
        return showErrorToast(`You can share up to ${MAX_SHARED_FILE_COUNT} files at a time`);
      }
      const files = await Promise.all(records.map((record) => exportRecord(fileSystem, record)));
      await fileExporter.shareFiles(files);
    });
  }

  return {
    shareImages: (images: GeneratedImage[]) => shareRecords(images, exportImage),

    saveImages: (images: GeneratedImage[]) =>
      runExport(async () => {
        for (const image of images) {
          const outcome = await fileExporter.saveToPhotos(await exportImage(fileSystem, image));
          if (outcome === "denied") {
            const action = { label: "Settings", onClick: () => void Linking.openSettings() };
            return showErrorToast("Allow Sparkfold to add photos", action);
          }
        }
        showSuccessToast(`${formatCount(images.length, "image")} saved to your photos`);
      }),

    shareDocuments: (documents: LibraryDocument[]) => shareRecords(documents, exportDocument),

    /** Shows one save dialog for each document, and stops at the first that is cancelled. */
    saveDocuments: (documents: LibraryDocument[]) =>
      runExport(async () => {
        for (const document of documents) {
          const outcome = await fileExporter.saveToFiles(
            await exportDocument(fileSystem, document),
          );
          if (outcome === "cancelled") return;
        }
        showSuccessToast("Saved to your files");
      }),

    openDocument: (document: LibraryDocument) =>
      runExport(async () => {
        const file = await exportDocument(fileSystem, document);
        if ((await fileExporter.openFile(file)) === "opened") return;
        showErrorToast("No app on this phone opens PDFs", {
          label: "Share",
          onClick: () => void runExport(() => fileExporter.shareFiles([file])),
        });
      }),
  };
}
