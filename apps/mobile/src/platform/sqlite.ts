export type SqlValue = string | number | null;

/** A synchronous connection, so that a screen has its rows on its first render. */
export interface SqliteDatabase {
  execute<Row extends Record<string, SqlValue>>(
    sql: string,
    params?: SqlValue[]
  ): Row[];
  close(): void;
  /** Closes the connection and deletes the file. */
  deleteFile(): void;
}

export interface SqliteDriver {
  openDatabase(fileName: string): SqliteDatabase;
}
