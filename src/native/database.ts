import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import type { Database } from "../services/storage";

const DATABASE_NAME = "library.db";

export function createDatabase(): Database {
  let database: SQLiteDatabase | undefined;
  // Opening on first use turns a failure into a rejection, which the launch screen can retry.
  const getDatabase = () => (database ??= openDatabaseSync(DATABASE_NAME));

  return {
    executeScript: async (sql) => getDatabase().execAsync(sql),
    async runStatement(sql, parameters) {
      await getDatabase().runAsync(sql, parameters);
    },
    selectRows: async (sql, parameters) => getDatabase().getAllAsync(sql, parameters),
  };
}
