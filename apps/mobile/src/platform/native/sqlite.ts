import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection
} from "react-native-nitro-sqlite";
import type { SqliteDriver, SqlValue } from "../sqlite";

const NATIVE_ALREADY_OPEN_PATTERN =
  /\[DatabaseCannotBeOpened\].* is already open/;

export const nativeSqlite: SqliteDriver = {
  openDatabase(fileName) {
    const connection = openConnection(fileName);
    // On Android, SQLite may find no writable directory for its temporary files.
    connection.execute("PRAGMA temp_store = MEMORY");
    return {
      execute: <Row extends Record<string, SqlValue>>(
        sql: string,
        params?: SqlValue[]
      ) => connection.execute<Row>(sql, params).rows._array,
      close: () => connection.close(),
      // The library closes the connection first, which deletes the -wal and -shm files.
      deleteFile: () => connection.delete()
    };
  }
};

function openConnection(fileName: string): NitroSQLiteConnection {
  try {
    return open({ name: fileName });
  } catch (error) {
    if (!NATIVE_ALREADY_OPEN_PATTERN.test(String(error))) throw error;
    // The native connection outlived a reload of the JavaScript bundle.
    NitroSQLite.native.close(fileName);
    return open({ name: fileName });
  }
}
