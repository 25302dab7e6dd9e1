import type { Records } from "@trato/shared/api";
import { useTranslation } from "react-i18next";
import type { RowAction } from "./rowActions";
import type { ThreadScope } from "./threadContext";
import { useCopyMessage } from "./useCopyMessage";

type Message = Records["message"];

const UNQUOTABLE_KINDS: Message["kind"][] = ["note", "system", "deleted"];

/** Returns what the user can do with `message`, for its menu, its swipe and screen readers. */
export function useMessageActions(
  message: Message,
  scope: ThreadScope
): RowAction[] {
  const { t } = useTranslation();
  const copyMessage = useCopyMessage();
  const actions: RowAction[] = [];

  const isQuotable =
    message.status !== "failed" && !UNQUOTABLE_KINDS.includes(message.kind);
  if (isQuotable && scope.restriction === null) {
    actions.push({
      name: "reply",
      icon: "reply",
      label: t("conversation.reply"),
      onPress: () => scope.onReply(message)
    });
  }
  const text = getCopyableText(message);
  if (text !== "") {
    actions.push({
      name: "copy",
      icon: "copy",
      label: t("conversation.copy"),
      onPress: () => copyMessage(text)
    });
  }
  return actions;
}

function getCopyableText({ body, details }: Message): string {
  const cardLines = (details?.contact_cards ?? []).flatMap(card => [
    card.name,
    ...card.phones,
    ...card.emails
  ]);
  return [
    body,
    details?.location?.name,
    details?.location?.address,
    ...cardLines
  ]
    .filter(Boolean)
    .join("\n");
}
