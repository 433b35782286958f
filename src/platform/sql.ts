export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one or several statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlEngine {
  /** The `FileStore` path of the app's database. */
  appDatabasePath: string;
  /** Opens or creates the SQLite file at a `FileStore` path. The file is complete once closed. */
  openDatabase(path: string): Promise<SqlConnection>;
}
