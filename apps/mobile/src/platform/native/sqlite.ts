import { open } from "react-native-nitro-sqlite";
import type { SqliteDriver, SqlValue } from "../sqlite";

export const nativeSqlite: SqliteDriver = {
  openDatabase(fileName) {
    const connection = open({ name: fileName });
    return {
      execute: <Row extends Record<string, SqlValue>>(
        sql: string,
        params?: SqlValue[]
      ) => connection.execute<Row>(sql, params).rows._array,
      close: () => connection.close(),
      deleteFile: () => connection.delete()
    };
  }
};
