import type { AppRuntime } from "./appRuntime";
import { removeRows } from "./compressionDraft";
import { removePages } from "./conversionDraft";

/** Removes the pages and rows that use, or produced, a deleted image or document. */
export async function removeDeletedRecordsFromDrafts(
  app: AppRuntime,
  recordIds: string[],
): Promise<void> {
  const deletedIds = new Set<string | null>(recordIds);

  const { inputs: pages, jobId } = app.stores.conversionDraft.getState();
  const obsoletePages = pages.filter(
    (page) => deletedIds.has(page.recordId) || deletedIds.has(jobId),
  );

  const rows = app.stores.compressionDraft.getState().inputs;
  const obsoleteRows = rows.filter(
    (row) => deletedIds.has(row.recordId) || deletedIds.has(row.jobId),
  );

  await Promise.all([
    obsoletePages.length > 0 && removePages(app, obsoletePages),
    obsoleteRows.length > 0 && removeRows(app, obsoleteRows),
  ]);
}
