import type { Records } from "@trato/shared/api";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";

type AssistantMessage = Records["assistant_message"];

/** Appends a message to the signed-in user's history. Its default role is "assistant". */
export function saveAssistantMessage(
  { records, userId }: FakeServer,
  fields: Partial<AssistantMessage>
): AssistantMessage {
  return records.saveRecord("assistant_message", {
    id: crypto.randomUUID(),
    user_id: userId,
    sequence: records.listRecords("assistant_message").length + 1,
    role: "assistant",
    text: "Negócios parados há mais de 14 dias: 0",
    cited_ids: [],
    citations: [],
    query_names: [],
    suggested_questions: [],
    is_redacted: false,
    created_at: new Date().toISOString(),
    ...fields
  });
}

export function addAssistantRoutes(server: FakeServer): void {
  const { http, records } = server;
  http.setRoute("get", "/assistant/messages", ({ query }) =>
    buildPage(records.listRecords("assistant_message").reverse(), query)
  );
  http.setRoute("post", "/assistant/chat", ({ body: { id, text } }) => ({
    question: saveAssistantMessage(server, { id, text, role: "user" }),
    ...saveAssistantMessage(server, { query_names: ["list_stalled_cards"] })
  }));
  http.setRoute("post", "/assistant/summarize", () => ({
    text: "O que o cliente quer\n• Queria um orçamento",
    message_count: 12,
    skipped_audio_count: 0
  }));
  http.setRoute("post", "/assistant/suggest", () => ({
    text: "Vou verificar e já te respondo."
  }));
}
