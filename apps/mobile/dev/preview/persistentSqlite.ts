import type { InitSqlJsStatic } from "sql.js";
import { SqlJsDriver } from "../standIns/sqlJsDriver";

const SAVE_INTERVAL_MS = 500;

// index.html loads it with a script tag.
declare const initSqlJs: InitSqlJsStatic;

/** Returns a driver whose files are saved in the browser's Cache Storage, so they survive a reload. */
export async function createPersistentSqlite(): Promise<SqlJsDriver> {
  const storage = await caches.open("sqlite");
  const driver = new SqlJsDriver(
    await initSqlJs({ locateFile: name => `/node_modules/sql.js/dist/${name}` })
  );
  for (const request of await storage.keys()) {
    const response = await storage.match(request);
    if (response)
      driver.files.set(getFileName(request), await response.bytes());
  }
  setInterval(() => void saveFiles(driver, storage), SAVE_INTERVAL_MS);
  return driver;
}

async function saveFiles(driver: SqlJsDriver, storage: Cache): Promise<void> {
  driver.flushFiles();
  for (const [fileName, content] of driver.files) {
    await storage.put(`/${fileName}`, new Response(new Uint8Array(content)));
  }
  for (const request of await storage.keys()) {
    if (!driver.files.has(getFileName(request))) await storage.delete(request);
  }
}

function getFileName(request: Request): string {
  return new URL(request.url).pathname.slice(1);
}
