import type { Records, Schemas } from "@trato/shared/api";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import type { IconName } from "../../components/ui/Icon";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import {
  assignConversation,
  setConversationStatus
} from "./conversationMutations";

type Conversation = Records["conversation"];
type Status = Schemas["ConversationStatus"];

/** The statuses that are offered from each status. */
export const NEXT_STATUSES: Record<Status, Status[]> = {
  open: ["closed", "pending"],
  pending: ["closed", "open"],
  closed: ["open"]
};

export const STATUS_ICONS: Record<Status, IconName> = {
  open: "rotate-ccw",
  pending: "hourglass",
  closed: "circle-check"
};

interface ConversationActions {
  changeStatus: (status: Status) => void;
  assignToSelf: () => void;
  /** Returns whether the user still sees the conversation. */
  transferTo: (assignee: Records["user"] | null) => boolean;
}

/** Returns the writes to `conversation`, each with its confirmation or its undo toast. */
export function useConversationActions(
  conversation: Conversation
): ConversationActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const confirmAction = useConfirm();

  function offerUndo(
    text: string,
    undoWrite: (current: Conversation) => void
  ): void {
    function handlePress(): void {
      const current = workspace.cache.getRecord(
        "conversation",
        conversation.id
      );
      if (current) undoWrite(current);
    }
    showToast({
      text,
      action: { label: t("common.undo"), onPress: handlePress }
    });
  }

  function changeStatus(status: Status): void {
    setConversationStatus(workspace, conversation, status);
    offerUndo(t(`conversation.statusChanged.${status}`), current =>
      setConversationStatus(workspace, current, conversation.status)
    );
  }

  function assignToSelf(): void {
    const assignToUser = (): void =>
      assignConversation(workspace, conversation, workspace.getUser().id);
    if (conversation.assignee_id === null) return assignToUser();
    const assignee = workspace.cache.getRecord(
      "user",
      conversation.assignee_id
    );
    confirmAction({
      title: t("conversation.takeOverTitle"),
      message: t("conversation.takeOverMessage", {
        name: assignee?.name ?? t("conversation.teammate")
      }),
      confirmLabel: t("conversation.assignToMe"),
      onConfirm: assignToUser
    });
  }

  function transferTo(assignee: Records["user"] | null): boolean {
    assignConversation(workspace, conversation, assignee?.id ?? null);
    const text = assignee
      ? t("conversation.transfer.done", { name: assignee.name })
      : t("conversation.transfer.released");
    const staysVisible = !assignee || workspace.getUser().role === "manager";
    if (staysVisible) {
      offerUndo(text, current =>
        assignConversation(workspace, current, conversation.assignee_id)
      );
    } else {
      showToast({ text });
    }
    return staysVisible;
  }

  return { changeStatus, assignToSelf, transferTo };
}
