import type { AppRuntime } from "./appRuntime";
import { removeDeletedRecordsFromDrafts } from "./draftCleanup";

/** Deletes Library records with their files, and everything elsewhere that refers to them. */
export async function deleteRecords(
  app: AppRuntime,
  kind: "images" | "presets" | "documents",
  ids: string[],
) {
  await app.library[kind].deleteRecords(ids);
  if (kind === "presets") return;
  await removeDeletedRecordsFromDrafts(app, ids);
  await app.services.imageCodec.clearCache();
}
