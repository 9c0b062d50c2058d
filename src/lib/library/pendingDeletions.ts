import type { Services } from "../../services/types";
import type { Connection, Transaction } from "./connection";
import { CACHE_DIRECTORIES, getExportDirectoryPath } from "./paths";
import { IN_JSON_ARRAY } from "./recordQueries";

export type DeletionServices = Pick<Services, "fileSystem" | "yieldToEventLoop">;

/** Each deletion is a synchronous native call. */
const DELETIONS_PER_YIELD = 25;

/**
 * Queues document paths for deletion in the transaction that removes their record. If the process
 * is killed before the files are gone, the next launch deletes them.
 */
export function scheduleDeletions(transaction: Transaction, paths: string[]): Promise<void> {
  return transaction.runStatement(
    "INSERT OR IGNORE INTO pending_deletions (path) SELECT value FROM json_each(?)",
    [JSON.stringify(paths)],
  );
}

export async function runPendingDeletions(
  connection: Connection,
  { fileSystem, yieldToEventLoop }: DeletionServices,
): Promise<void> {
  const rows = await connection.selectRows<{ path: string }>("SELECT path FROM pending_deletions");
  const paths = rows.map((row) => row.path);
  if (paths.length === 0) return;

  for (const [index, path] of paths.entries()) {
    if (index % DELETIONS_PER_YIELD === 0) await yieldToEventLoop();
    fileSystem.deleteEntry(fileSystem.getDocumentUri(path));
  }
  await connection.runTransaction((transaction) =>
    transaction.runStatement(`DELETE FROM pending_deletions WHERE path ${IN_JSON_ARRAY}`, [
      JSON.stringify(paths),
    ]),
  );
}

/** Deletes the export copies of the deleted records in `recordIds`, and every scheduled path. */
export async function deleteRecordFiles(
  connection: Connection,
  services: DeletionServices,
  recordIds: string[],
): Promise<void> {
  const { fileSystem } = services;
  const exportedIds = fileSystem.listDirectory(fileSystem.getCacheUri(CACHE_DIRECTORIES.exports));
  for (const id of exportedIds.filter((exportedId) => recordIds.includes(exportedId))) {
    fileSystem.deleteEntry(fileSystem.getCacheUri(getExportDirectoryPath(id)));
  }
  await runPendingDeletions(connection, services);
}
