import type { Records } from "@trato/shared/api";
import { createContext } from "react";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import type { ReplyRestriction } from "./useReplyRestriction";

/** What bubbles know of their conversation. A new message changes none of it. */
export interface ThreadScope {
  contactId: string;
  contactName: string;
  channelType: Records["conversation"]["channel_type"];
  restriction: ReplyRestriction | null;
  onReply: (message: Records["message"]) => void;
  onOpenMenu: (message: Records["message"]) => void;
  onShowMessage: (messageId: string) => void;
  onOpenTemplates: () => void;
}

export const ThreadContext = createContext<ThreadScope | null>(null);

export function useThreadScope(): ThreadScope {
  return useRequiredContext(ThreadContext);
}
