import type { Records } from "@trato/shared/api";
import type { TFunction } from "i18next";
import type { IconName } from "../../components/ui/Icon";
import type { StackParams } from "../../navigation/routes";
import { joinDetails } from "./formatFields";
import { STAGE_ICONS } from "./stageIcons";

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
      return {
        icon: payload.direction === "in" ? "message-circle" : "reply",
        text: payload.body || t(`conversation.kinds.${payload.kind}`),
        context: joinDetails([
          payload.direction === "in" && payload.contact_name,
          t(`inbox.channelTypes.${payload.channel_type}`)
        ]),
        userId: payload.sender_user_id,
        thread: {
          conversationId: payload.conversation_id,
          messageId: payload.id
        }
      };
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
              from: payload.from_stage_name,
              to: payload.to_stage_name
            })
          : t("records.history.entered", { to: payload.to_stage_name }),
        context: joinDetails([payload.pipeline_name, payload.lost_reason]),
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
