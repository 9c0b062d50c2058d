import type { SqlValue } from "../../services/storage";
import type { Connection, Transaction } from "./connection";
import { buildSearchCondition } from "./search";

export interface PageRequest {
  query: string;
  offset: number;
  limit: number;
}

/** SQL fragments, all constants, that describe one kind of Library record. */
interface RecordSource<Row, LibraryRecord> {
  table: string;
  columns: string;
  condition?: string;
  order: string;
  mapRow: (row: Row) => LibraryRecord;
}

/** Matches any value of one JSON array parameter, which avoids SQLite's limit on parameters. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

export interface RecordQueries<LibraryRecord> {
  listPage(request: PageRequest): Promise<LibraryRecord[]>;
  /** Returns the records in list order, omitting ids that do not exist. */
  listByIds(ids: string[]): Promise<LibraryRecord[]>;
  listIds(query: string): Promise<string[]>;
  countRecords(query: string): Promise<number>;
}

/** Builds the reads that images, presets and documents have in common. */
export function createRecordQueries<Row, LibraryRecord>(
  connection: Connection,
  { table, columns, condition = "TRUE", order, mapRow }: RecordSource<Row, LibraryRecord>,
): RecordQueries<LibraryRecord> {
  const fromClause = `FROM ${table} WHERE ${condition}`;

  return {
    async listPage({ query, offset, limit }) {
      const search = buildSearchCondition(query);
      const rows = await connection.selectRows<Row>(
        `SELECT ${columns} ${fromClause} AND ${search.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
        [...search.parameters, limit, offset],
      );
      return rows.map(mapRow);
    },

    async listByIds(ids) {
      const rows = await connection.selectRows<Row>(
        `SELECT ${columns} ${fromClause} AND id ${IN_JSON_ARRAY} ORDER BY ${order}`,
        [JSON.stringify(ids)],
      );
      return rows.map(mapRow);
    },

    async listIds(query) {
      const search = buildSearchCondition(query);
      const rows = await connection.selectRows<{ id: string }>(
        `SELECT id ${fromClause} AND ${search.sql} ORDER BY ${order}`,
        search.parameters,
      );
      return rows.map((row) => row.id);
    },

    async countRecords(query) {
      const search = buildSearchCondition(query);
      const [row] = await connection.selectRows<{ count: number }>(
        `SELECT count(*) AS count ${fromClause} AND ${search.sql}`,
        search.parameters,
      );
      return row?.count ?? 0;
    },
  };
}

/** Inserts `row`, replacing a row with the same id. `table` and the keys must be constants. */
export function writeRow(transaction: Transaction, table: string, row: Record<string, SqlValue>) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => "?");
  return transaction.runStatement(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}
