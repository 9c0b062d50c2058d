import type { FileSystem } from "../../services/fileSystem";
import type { Connection, Transaction } from "./connection";
import { getExportDirectoryPath } from "./paths";
import { IN_JSON_ARRAY } from "./recordQueries";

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

export async function runPendingDeletions(connection: Connection, fileSystem: FileSystem) {
  const rows = await connection.selectRows<{ path: string }>("SELECT path FROM pending_deletions");
  const paths = rows.map((row) => row.path);
  if (paths.length === 0) return;

  for (const path of paths) fileSystem.deleteEntry(fileSystem.getDocumentUri(path));
  await connection.runTransaction((transaction) =>
    transaction.runStatement(`DELETE FROM pending_deletions WHERE path ${IN_JSON_ARRAY}`, [
      JSON.stringify(paths),
    ]),
  );
}

export function deleteExportCopies(fileSystem: FileSystem, recordIds: string[]): void {
  for (const id of recordIds) {
    fileSystem.deleteEntry(fileSystem.getCacheUri(getExportDirectoryPath(id)));
  }
}
