import { showErrorToast } from "../components/feedback/toasts";
import { formatCount } from "../lib/format";
import { hasOutput, isActiveState } from "../lib/jobs/jobStates";
import type { InputSource } from "../lib/jobs/loadInputFile";
import type { LibraryDocument } from "../lib/library/documentRepository";
import type { GeneratedImage } from "../lib/library/imageRepository";
import { MAX_COMPRESSION_FILE_COUNT, MAX_CONVERSION_IMAGE_COUNT } from "../lib/pdf/options";
import type { AppRuntime } from "../store/appRuntime";
import { addRows } from "../store/compressionActions";
import { listRowsAtStages, listSettledRows, removeRows } from "../store/compressionDraft";
import { addPages } from "../store/conversionActions";
import { clearPages, getConversionState } from "../store/conversionDraft";
import { useApp } from "./useApp";
import { useOpenTool } from "./useOpenTool";

export const PAGE_LIMIT_MESSAGE = `A PDF holds up to ${MAX_CONVERSION_IMAGE_COUNT} images`;
export const ROW_LIMIT_MESSAGE = `You can compress up to ${MAX_COMPRESSION_FILE_COUNT} PDFs at a time`;

/** Adds pages to Images to PDF, and tells the user how many did not fit. */
export function addPagesWithinLimit(app: AppRuntime, sources: InputSource[]): void {
  if (sources.length === 0) return;
  const { excessCount } = addPages(app, sources);
  if (excessCount === 0) return;
  showErrorToast(`${PAGE_LIMIT_MESSAGE}. ${formatCount(excessCount, "image")} left out`);
}

/** Adds rows to the compressor in place of its earlier results, and tells how many did not fit. */
export function addRowsWithinLimit(app: AppRuntime, sources: InputSource[]): void {
  if (sources.length === 0) return;
  void removeRows(app, listSettledRows(app.stores));
  const { excessCount } = addRows(app, sources);
  if (excessCount === 0) return;
  showErrorToast(`${ROW_LIMIT_MESSAGE}. ${formatCount(excessCount, "file")} left out`);
}

/** Returns a function that adds Library images to Images to PDF and opens it. */
export function useMakePdf() {
  const app = useApp();
  const openTool = useOpenTool();

  return (images: GeneratedImage[]) => {
    const state = getConversionState(app.stores);
    if (isActiveState(state)) return showErrorToast("Wait for the current export to finish");
    if (hasOutput(state)) void clearPages(app);
    addPagesWithinLimit(app, images.map(getImageSource));
    openTool("/images-to-pdf");
  };
}

/** Returns a function that adds Library documents to the compressor and opens it. */
export function useCompressDocuments() {
  const app = useApp();
  const openTool = useOpenTool();

  return (documents: LibraryDocument[]) => {
    const isRunning = listRowsAtStages(app.stores, ["active"]).length > 0;
    if (isRunning) return showErrorToast("Wait for the current compression to finish");
    addRowsWithinLimit(app, documents.map(getDocumentSource));
    openTool("/compressor");
  };
}

/** The name omits the prompt, which would otherwise outlive the image in the PDF's record. */
export function getImageSource(image: GeneratedImage): InputSource {
  return { name: "Library image", recordId: image.id, path: image.filePath };
}

export function getDocumentSource(document: LibraryDocument): InputSource {
  return { name: document.fileName, recordId: document.id, path: document.outputPath };
}
