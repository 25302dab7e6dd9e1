import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RowAction } from "../conversation/rowActions";
import {
  NEXT_STATUSES,
  STATUS_ICONS,
  useConversationActions
} from "../conversation/useConversationActions";
import { ConversationRow } from "./ConversationRow";
import { SwipeableRow } from "./SwipeableRow";

interface Props {
  conversation: Records["conversation"];
  now: Date;
  showsWait: boolean;
  isSwiped: boolean;
  /** Receives null when the row closes. */
  onSwipe: (conversationId: string | null) => void;
  onTransfer: (conversationId: string) => void;
}

/** A conversation's row with its swipe actions. */
export const InboxRow = memo(function InboxRow({
  onSwipe,
  onTransfer,
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { conversation, isSwiped } = rowProps;
  const { changeStatus } = useConversationActions(conversation);
  const actions: RowAction[] = [
    ...NEXT_STATUSES[conversation.status].map(status => ({
      name: status,
      icon: STATUS_ICONS[status],
      label: t(`inbox.changeStatus.${status}`),
      onPress: () => changeStatus(status)
    })),
    {
      name: "transfer",
      icon: "arrow-right-left",
      label: t("conversation.transfer.action"),
      onPress: () => onTransfer(conversation.id)
    }
  ];

  return (
    <SwipeableRow
      actions={actions}
      isOpen={isSwiped}
      onOpenChange={isOpen => onSwipe(isOpen ? conversation.id : null)}
    >
      <ConversationRow {...rowProps} actions={actions} />
    </SwipeableRow>
  );
});
