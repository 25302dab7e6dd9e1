import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { IconButton } from "../../components/ui/IconButton";
import { useRecord } from "../../hooks/useRecords";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { assignConversation } from "./conversationMutations";

export function AssignToMeButton({
  conversation
}: {
  conversation: Records["conversation"];
}): ReactElement | null {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const assignee = useRecord("user", conversation.assignee_id);
  const confirmAction = useConfirm();
  const assignToUser = (): void =>
    assignConversation(workspace, conversation, user.id);

  function confirmTakeOver(): void {
    confirmAction({
      title: t("conversation.takeOverTitle"),
      message: t("conversation.takeOverMessage", {
        name: assignee?.name ?? t("conversation.teammate")
      }),
      confirmLabel: t("conversation.assignToMe"),
      onConfirm: assignToUser
    });
  }

  if (conversation.assignee_id === user.id) return null;
  return (
    <IconButton
      icon="user-round-check"
      label={t("conversation.assignToMe")}
      onPress={conversation.assignee_id ? confirmTakeOver : assignToUser}
    />
  );
}
