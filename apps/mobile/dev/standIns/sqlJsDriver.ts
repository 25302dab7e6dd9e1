import type { Database, SqlJsStatic } from "sql.js";
import type {
  SqliteDatabase,
  SqliteDriver,
  SqlValue
} from "../../src/platform/sqlite";

/** Real SQLite, compiled to WebAssembly. `files` holds the content of each database. */
export class SqlJsDriver implements SqliteDriver {
  private readonly openDatabases = new Map<string, Database>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    readonly files = new Map<string, Uint8Array>()
  ) {}

  openDatabase(fileName: string): SqliteDatabase {
    const database = new this.sqlJs.Database(this.files.get(fileName));
    this.openDatabases.set(fileName, database);
    const releaseDatabase = (): void => {
      this.openDatabases.delete(fileName);
      database.close();
    };
    return {
      execute: (sql, params) => executeStatement(database, sql, params),
      close: () => {
        this.files.set(fileName, database.export());
        releaseDatabase();
      },
      deleteFile: () => {
        releaseDatabase();
        this.files.delete(fileName);
      }
    };
  }

  /** Copies every open database to `files`. */
  flushFiles(): void {
    this.openDatabases.forEach((database, fileName) =>
      this.files.set(fileName, database.export())
    );
  }
}

function executeStatement<Row>(
  database: Database,
  sql: string,
  params?: SqlValue[]
): Row[] {
  const statement = database.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
