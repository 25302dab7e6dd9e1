import type { SqliteDatabase } from "../platform/sqlite";

/** The statements that take a database from one `user_version` to the next. */
export type Migration = string[];

export function runTransaction(
  database: SqliteDatabase,
  writeRows: () => void
): void {
  database.execute("BEGIN");
  try {
    writeRows();
    database.execute("COMMIT");
  } catch (error) {
    database.execute("ROLLBACK");
    throw error;
  }
}

export function migrateDatabase(
  database: SqliteDatabase,
  migrations: Migration[]
): void {
  database.execute("PRAGMA journal_mode = WAL");
  const [row] = database.execute<{ user_version: number }>(
    "PRAGMA user_version"
  );
  migrations.forEach((statements, index) => {
    if (index < (row?.user_version ?? 0)) return;
    runTransaction(database, () => {
      statements.forEach(statement => database.execute(statement));
      database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  });
}
