export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  runStatement(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Closes the database's connection, and deletes its files. */
  deleteDatabase(name: string): Promise<void>;
}
