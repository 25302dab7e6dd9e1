import type { Records } from "@trato/shared/api";
import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getErrorCode } from "../../services/api/errors";
import { buildRequest } from "../../services/api/requests";
import { useLanguage } from "./useLanguage";

const PAGE_SIZE = 20;

interface PendingQuestion {
  id: string;
  text: string;
  /** Null while the request is in progress. */
  errorCode: string | null;
}

export interface AssistantChat {
  /** Newest first. */
  history: SyncedList<Records["assistant_message"]>;
  pendingQuestion: PendingQuestion | null;
  isAnswering: boolean;
  /** Pass the `id` of a failed question to retry it. */
  askQuestion: (text: string, id?: string) => void;
}

/** A question skips the outbox: an answer that arrived hours later would be out of date. */
export function useAssistantChat(): AssistantChat {
  const { sync } = useWorkspace();
  const language = useLanguage();
  const [lastQuestion, setLastQuestion] = useState<PendingQuestion | null>(
    null
  );
  const history = useSyncedList(
    {
      recordType: "assistant_message",
      orderBy: "payload ->> 'sequence' DESC",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/assistant/messages", { query: { limit: PAGE_SIZE } })
  );

  // The socket can deliver the answer before the response does, or when the response is lost.
  const isAnswered =
    history.items.findIndex(item => item.id === lastQuestion?.id) > 0;
  const pendingQuestion = isAnswered ? null : lastQuestion;
  const isAnswering = pendingQuestion?.errorCode === null;

  function askQuestion(text: string, id: string = createUuid()): void {
    if (isAnswering) return;
    setLastQuestion({ id, text, errorCode: null });
    sync
      .fetchRecords(
        buildRequest("post", "/assistant/chat", {
          body: { id, text, language }
        }),
        ({ question, ...answer }) => ({ assistant_message: [question, answer] })
      )
      .then(
        () => setLastQuestion(last => (last?.id === id ? null : last)),
        (error: unknown) =>
          setLastQuestion(last =>
            last?.id === id ? { ...last, errorCode: getErrorCode(error) } : last
          )
      );
  }

  return { history, pendingQuestion, isAnswering, askQuestion };
}
