import type { Migration } from "./database";

/** The schema of the cache file. The server can supply all of its content again. */
export const CACHE_MIGRATIONS: Migration[] = [
  [
    // server_payload is null for a removed record. local_payload is set while the outbox changes
    // the record, and is the JSON null for a queued deletion. Screens read payload.
    `CREATE TABLE records (
      record_type TEXT NOT NULL,
      id TEXT NOT NULL,
      sequence INTEGER NOT NULL DEFAULT 0,
      server_payload TEXT,
      local_payload TEXT,
      payload TEXT AS (NULLIF(COALESCE(local_payload, server_payload), 'null')),
      PRIMARY KEY (record_type, id)
    )`,
    `CREATE INDEX records_changed_locally ON records (id) WHERE local_payload IS NOT NULL`,
    `CREATE INDEX conversations_by_time ON records (
      record_type, julianday(payload ->> 'last_message_at'), id
    ) WHERE record_type = 'conversation'`,
    `CREATE INDEX messages_by_thread ON records (
      record_type,
      payload ->> 'conversation_id',
      server_payload IS NULL,
      julianday(payload ->> 'created_at'),
      payload ->> 'sequence'
    ) WHERE record_type = 'message'`,
    `CREATE INDEX cards_by_stage ON records (
      record_type, payload ->> 'stage_id', julianday(payload ->> 'stage_entered_at'), id
    ) WHERE record_type = 'card'`,
    `CREATE INDEX records_by_subject ON records (record_type, payload ->> 'subject_id', id)
     WHERE payload ->> 'subject_id' IS NOT NULL`,
    // record_types is a JSON array of the types that the response was computed from.
    `CREATE TABLE aggregates (
      request_key TEXT PRIMARY KEY,
      record_types TEXT NOT NULL,
      response TEXT NOT NULL
    )`,
    // A record's server_payload before its first local change that the response does not include.
    `CREATE TABLE aggregate_baselines (
      request_key TEXT NOT NULL,
      record_type TEXT NOT NULL,
      id TEXT NOT NULL,
      baseline_payload TEXT,
      PRIMARY KEY (request_key, record_type, id)
    )`,
    `CREATE TABLE event_cursor (id INTEGER PRIMARY KEY CHECK (id = 1), sequence INTEGER NOT NULL)`
  ]
];
