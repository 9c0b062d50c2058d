import type { ApiClient } from "./api";
import type { BackgroundRunner, Notifications } from "./background";
import type { AdProvider, DocumentPicker, FileExporter, ImagePicker, Network } from "./device";
import type { FileSystem } from "./fileSystem";
import type { ImageCodec } from "./imageCodec";
import type { Database, KeyValueStore } from "./storage";

/** Every device and network dependency. An entry point builds it and calls `registerApp`. */
export interface Services {
  api: ApiClient;
  database: Database;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  imageCodec: ImageCodec;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
  notifications: Notifications;
  backgroundRunner: BackgroundRunner;
  network: Network;
  adProvider: AdProvider;
  createUuid: () => string;
  /** Resolves after pending touch and native events have run. Works while timers are paused. */
  yieldToEventLoop: () => Promise<void>;
}
