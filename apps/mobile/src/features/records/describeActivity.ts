import type { Records, Schemas } from "@trato/shared/api";
import type { TFunction } from "i18next";
import type { IconName } from "../../components/ui/Icon";
import type { StackParams } from "../../navigation/routes";
import { buildSnippet } from "../conversation/buildSnippet";
import { joinDetails, truncateName } from "./formatFields";
import { STAGE_ICONS } from "../pipeline/StageIcon";

interface ActivityDescription {
  icon: IconName;
  text: string;
  context?: string;
  /** The user who acted. */
  userId: string | null;
  thread?: StackParams["Conversation"];
}

export function describeActivity(
  t: TFunction,
  { kind, payload }: Records["activity"]
): ActivityDescription {
  switch (kind) {
    case "message":
      return describeMessage(t, payload);
    case "origin":
      return {
        icon: "flag",
        text: payload.channel_type
          ? t("records.history.createdFromConversation", {
              channel: t(`inbox.channelTypes.${payload.channel_type}`)
            })
          : t("records.history.created"),
        userId: payload.user_id,
        thread: payload.conversation_id
          ? { conversationId: payload.conversation_id }
          : undefined
      };
    case "stage_move":
      return {
        icon: STAGE_ICONS[payload.to_stage_kind],
        text: payload.from_stage_name
          ? t("records.history.moved", {
              from: truncateName(payload.from_stage_name),
              to: truncateName(payload.to_stage_name)
            })
          : t("records.history.entered", {
              to: truncateName(payload.to_stage_name)
            }),
        context: joinDetails([
          truncateName(payload.pipeline_name),
          payload.lost_reason
        ]),
        userId: payload.user_id
      };
    case "note":
      return {
        icon: "sticky-note",
        text: payload.body,
        context: t("records.note.body"),
        userId: payload.author_id
      };
    case "followup_done":
      return {
        icon: "circle-check",
        text: payload.title,
        context: t("records.history.followUpDone"),
        userId: payload.owner_id
      };
  }
}

function describeMessage(
  t: TFunction,
  message: Schemas["ConversationMessage"]
): ActivityDescription {
  const description = {
    text: buildSnippet(t, message.kind, message.body),
    userId: message.sender_user_id,
    thread: { conversationId: message.conversation_id, messageId: message.id }
  };
  if (message.kind === "note")
    return {
      ...description,
      icon: "lock",
      context: t("conversation.kinds.note")
    };
  const channelName = t(`inbox.channelTypes.${message.channel_type}`);
  if (message.direction === "out")
    return { ...description, icon: "reply", context: channelName };
  return {
    ...description,
    icon: "message-circle",
    context: joinDetails([truncateName(message.contact_name), channelName])
  };
}
