import type { SqliteDatabase } from "../platform/sqlite";

/** The unsent text of each conversation's composer. */
export class DraftRepository {
  constructor(private readonly database: SqliteDatabase) {}

  loadDraft(conversationId: string): string {
    const [row] = this.database.execute<{ draft: string }>(
      "SELECT draft FROM drafts WHERE conversation_id = ?",
      [conversationId]
    );
    return row?.draft ?? "";
  }

  saveDraft(conversationId: string, draft: string): void {
    this.database.execute("REPLACE INTO drafts VALUES (?, ?)", [
      conversationId,
      draft
    ]);
  }
}
