import type { Migration } from "./database";

/** The schema of the file with what only this phone has. It survives a rebuild of the cache. */
export const UNSENT_MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE outbox (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      entry TEXT NOT NULL
    )`,
    `CREATE TABLE drafts (conversation_id TEXT PRIMARY KEY, draft TEXT NOT NULL)`
  ]
];
