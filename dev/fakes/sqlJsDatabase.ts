import type { Database as SqlJsDatabase } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { Database, SqlValue } from "../../src/services/storage";

interface Persistence {
  initialBytes: Uint8Array | undefined;
  saveBytes: (bytes: Uint8Array) => Promise<void>;
}

/** Real SQLite in memory. With `persistence`, the database file is saved after each commit. */
export function createSqlJsDatabase(persistence?: Persistence): Database {
  const databasePromise: Promise<SqlJsDatabase> = initSqlJs().then(
    (sqlJs) => new sqlJs.Database(persistence?.initialBytes),
  );

  return {
    async executeScript(sql) {
      const database = await databasePromise;
      database.exec(sql);
      if (sql === "COMMIT") await persistence?.saveBytes(database.export());
    },

    async runStatement(sql, parameters) {
      (await databasePromise).run(sql, parameters);
    },

    async selectRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement = (await databasePromise).prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
