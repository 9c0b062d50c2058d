export type SqlValue = string | number | null;

/** One SQLite connection. It opens on first use. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  removeAllItems(): void;
}
