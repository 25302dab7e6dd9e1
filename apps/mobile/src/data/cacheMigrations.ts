import type { Migration } from "./database";

/** The schema of the cache file. Deleting the file loses nothing that the user wrote. */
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
    // The columns after id let SQLite apply the inbox's filters without reading the records.
    `CREATE INDEX conversations_by_time ON records (
      record_type,
      julianday(payload ->> 'last_message_at'),
      id,
      payload ->> 'status',
      payload ->> 'assignee_id',
      payload ->> 'channel_id'
    ) WHERE record_type = 'conversation'`,
    `CREATE INDEX unread_conversations ON records (
      record_type, julianday(payload ->> 'last_message_at'), id
    ) WHERE record_type = 'conversation' AND payload ->> 'unread_count' > 0`,
    `CREATE INDEX unanswered_conversations ON records (
      record_type, julianday(payload ->> 'unanswered_since'), id
    ) WHERE record_type = 'conversation' AND payload ->> 'unanswered_since' IS NOT NULL`,
    `CREATE INDEX conversations_by_contact ON records (
      record_type, payload ->> 'contact_id', julianday(payload ->> 'last_message_at'), id
    ) WHERE record_type = 'conversation'`,
    `CREATE INDEX conversations_by_company ON records (
      record_type, payload ->> '$.contact.company_id', id
    ) WHERE record_type = 'conversation'`,
    `CREATE INDEX messages_by_thread ON records (
      record_type,
      payload ->> 'conversation_id',
      server_payload IS NULL,
      julianday(payload ->> 'created_at'),
      payload ->> 'sequence'
    ) WHERE record_type = 'message'`,
    `CREATE INDEX template_messages_by_thread ON records (
      record_type, payload ->> 'conversation_id', julianday(payload ->> 'created_at')
    ) WHERE record_type = 'message' AND payload ->> 'kind' = 'template'`,
    // Offline search matches the bodies in this index, newest first, and reads only the matches.
    `CREATE INDEX message_bodies_by_time ON records (
      record_type, julianday(payload ->> 'created_at'), payload ->> 'sequence', payload ->> 'body'
    ) WHERE record_type = 'message'`,
    `CREATE INDEX open_follow_ups ON records (record_type, julianday(payload ->> 'due_at'), id)
     WHERE record_type = 'follow_up' AND payload ->> 'done_at' IS NULL`,
    `CREATE INDEX pending_notifications ON records (record_type, sequence)
     WHERE record_type = 'notification' AND payload IS NOT NULL`,
    `CREATE INDEX cards_by_stage ON records (
      record_type, payload ->> 'stage_id', julianday(payload ->> 'stage_entered_at'), id
    ) WHERE record_type = 'card'`,
    `CREATE INDEX records_by_subject ON records (record_type, payload ->> 'subject_id', id)
     WHERE payload ->> 'subject_id' IS NOT NULL`,
    `CREATE INDEX leads_by_contact ON records (record_type, payload ->> 'contact_id')
     WHERE record_type = 'lead'`,
    `CREATE INDEX records_by_company ON records (record_type, payload ->> 'company_id', id)
     WHERE payload ->> 'company_id' IS NOT NULL`,
    `CREATE INDEX records_by_media ON records (payload ->> 'media_id')
     WHERE payload ->> 'media_id' IS NOT NULL`,
    `CREATE TABLE media_files (
      media_id TEXT NOT NULL,
      variant TEXT NOT NULL,
      path TEXT NOT NULL,
      size INTEGER NOT NULL,
      PRIMARY KEY (media_id, variant)
    )`,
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
  ],
  [
    `CREATE TABLE recent_records (
      position INTEGER PRIMARY KEY,
      record_type TEXT NOT NULL,
      id TEXT NOT NULL,
      UNIQUE (record_type, id)
    )`
  ]
];
