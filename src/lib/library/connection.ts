import pLimit from "p-limit";

import type { Database, SqlValue } from "../../services/storage";

export type Transaction = Database;

export type Connection = ReturnType<typeof createConnection>;

/** Serializes access, because an open SQLite transaction captures every concurrent statement. */
export function createConnection(database: Database) {
  const runExclusively = pLimit(1);
  const commitListeners = new Set<() => void>();

  return {
    selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      return runExclusively(() => database.selectRows<Row>(sql, parameters));
    },

    /** For statements that cannot run in a transaction, such as VACUUM. */
    executeScript(sql: string): Promise<void> {
      return runExclusively(() => database.executeScript(sql));
    },

    async runTransaction(write: (transaction: Transaction) => Promise<void>): Promise<void> {
      await runExclusively(async () => {
        await database.executeScript("BEGIN IMMEDIATE");
        try {
          await write(database);
          await database.executeScript("COMMIT");
        } catch (error) {
          // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
          await database.executeScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      });
      commitListeners.forEach((listener) => listener());
    },

    subscribeToCommits(listener: () => void): () => void {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
