export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  deleteDatabase(): Promise<void>;
}
