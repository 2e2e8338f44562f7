export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  /** Keeps the closed database's file, and makes `openConnection` create an empty one. */
  archiveDatabase(): Promise<void>;
  /** Deletes the closed database's file and every archived one. */
  deleteDatabase(): Promise<void>;
}
