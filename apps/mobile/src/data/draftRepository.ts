import type { Schemas } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { SqliteDatabase } from "../platform/sqlite";

export interface Draft {
  text: string;
  /** Separate from `text`, so that leaving note mode cannot send a note to the customer. */
  noteText: string;
  isNote: boolean;
  replyTo: Schemas["QuotedMessage"] | null;
  /** The `{variable}` tokens that quick replies inserted into `text` without a value. */
  unresolvedTokens: string[];
}

const EMPTY_DRAFT: Draft = {
  text: "",
  noteText: "",
  isNote: false,
  replyTo: null,
  unresolvedTokens: []
};

/** The unsent content of each conversation's composer. */
export class DraftRepository {
  /** Drafts by conversation id. Hooks subscribe to it. */
  readonly store = createStore<Partial<Record<string, Draft>>>(() => ({}));

  constructor(private readonly database: SqliteDatabase) {
    const rows = database.execute<{ conversation_id: string; draft: string }>(
      "SELECT conversation_id, draft FROM drafts"
    );
    this.store.setState(
      Object.fromEntries(
        rows.map(row => [row.conversation_id, JSON.parse(row.draft) as Draft])
      )
    );
  }

  getDraft(conversationId: string): Draft {
    return this.store.getState()[conversationId] ?? EMPTY_DRAFT;
  }

  updateDraft(conversationId: string, fields: Partial<Draft>): void {
    const draft = { ...this.getDraft(conversationId), ...fields };
    if (draft.text === "" && draft.noteText === "") {
      this.database.execute("DELETE FROM drafts WHERE conversation_id = ?", [
        conversationId
      ]);
    } else {
      this.database.execute("REPLACE INTO drafts VALUES (?, ?)", [
        conversationId,
        JSON.stringify(draft)
      ]);
    }
    this.store.setState({ [conversationId]: draft });
  }

  /** Adds `text` on a new line after what the user has typed. */
  appendText(
    conversationId: string,
    text: string,
    unresolvedTokens: string[] = []
  ): void {
    const draft = this.getDraft(conversationId);
    this.updateDraft(conversationId, {
      text: `${draft.text.trimEnd()}\n${text}`.trimStart(),
      unresolvedTokens: [
        ...new Set([...draft.unresolvedTokens, ...unresolvedTokens])
      ]
    });
  }
}
