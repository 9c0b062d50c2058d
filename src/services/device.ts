import type { ReactElement } from "react";

export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
  /** True when `uri` is the app's own copy, which may be moved. Otherwise it must be copied. */
  isTemporaryCopy: boolean;
}

export type ImageSource = "photos" | "camera";

/** The picker methods resolve with [] when the user cancels. */
export interface ImagePicker {
  /** Resolves with true for full or limited access, and where the OS has nothing to refuse. */
  requestPermission(source: ImageSource): Promise<boolean>;
  /** `maxCount` must be at least 1. The result is in selection order. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  /** Returns, once, a selection that completed after Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedFile[]>;
  /** Deletes the copies that were never moved because the process was killed after a pick. */
  deleteTemporaryCopies(): void;
}

export interface DocumentPicker {
  /** Has no count or size limit. Resolves with [] when the user cancels. */
  pickPdfs(): Promise<PickedFile[]>;
}

/** A copy in the cache directory whose name on disk is `name`. */
export interface ExportFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileExporter {
  shareFiles(files: ExportFile[]): Promise<void>;
  saveToFiles(file: ExportFile): Promise<"saved" | "cancelled">;
  saveToPhotos(file: ExportFile): Promise<"saved" | "denied">;
  openFile(file: ExportFile): Promise<"opened" | "no_viewer">;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AdProvider {
  /** Resolves with null when there is no ad. */
  loadBanner(request: { isPersonalized: false }): Promise<ReactElement | null>;
}
