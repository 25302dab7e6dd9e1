import type { Records } from "@trato/shared/api";
import { getWindowStatus } from "@trato/shared/serviceWindow";
import type { TFunction } from "i18next";
import type { Translations } from "../../i18n/translations";
import type {
  LocalNotification,
  NotificationChannel
} from "../../platform/pushService";
import type { Workspace } from "../workspace";

export const SUMMARY_ID = "summary";

const APP_NAME = "Trato";
const SETTINGS_URL = "trato://settings";

type Notification = Records["notification"];

/** Returns the id of `notification` in the tray. The server gives the gateway the same one. */
export function getGroupId(notification: Notification): string {
  return notification.conversation_id ?? notification.follow_up_id ?? "test";
}

/** Builds the text from the cached records. Returns null when the user no longer needs it. */
export function buildContent(
  t: TFunction,
  workspace: Workspace,
  notification: Notification
): LocalNotification | null {
  const groupId = getGroupId(notification);
  if (notification.kind === "test") {
    return {
      id: groupId,
      channel: buildChannel(t, "messages"),
      title: APP_NAME,
      body: t("notifications.test"),
      url: SETTINGS_URL
    };
  }
  if (notification.kind === "follow_up_due") {
    const followUp = findOpenFollowUp(workspace, groupId, notification.due_at);
    return followUp ? buildReminderContent(t, followUp) : null;
  }
  const conversation = workspace.cache.getRecord("conversation", groupId);
  return conversation
    ? buildConversationContent(t, workspace, notification, conversation)
    : null;
}

/** Returns the follow-up `id` if it is still the user's, open and due at `dueAt`. */
export function findOpenFollowUp(
  workspace: Workspace,
  id: string,
  dueAt: string | null
): Records["follow_up"] | undefined {
  const followUp = workspace.cache.getRecord("follow_up", id);
  const isOpen =
    followUp?.owner_id === workspace.getUser().id &&
    followUp.done_at === null &&
    Date.parse(followUp.due_at) === Date.parse(dueAt ?? "");
  return isOpen ? followUp : undefined;
}

export function buildReminderContent(
  t: TFunction,
  followUp: Records["follow_up"]
): LocalNotification {
  return {
    id: followUp.id,
    channel: buildChannel(t, "followUps"),
    title: followUp.title,
    body: followUp.subject_name,
    url: `trato://records/${followUp.subject_type}/${followUp.subject_id}`
  };
}

export function buildSummaryContent(
  t: TFunction,
  conversationCount: number
): LocalNotification {
  return {
    id: SUMMARY_ID,
    channel: buildChannel(t, "messages"),
    title: APP_NAME,
    body: t("notifications.summary", { conversationCount }),
    url: "trato://inbox"
  };
}

export function buildServiceContent(t: TFunction): LocalNotification {
  return {
    id: "service",
    channel: buildChannel(t, "connection"),
    title: t("notifications.serviceTitle"),
    body: t("notifications.serviceBody"),
    url: SETTINGS_URL
  };
}

function buildConversationContent(
  t: TFunction,
  workspace: Workspace,
  { kind, message_id: messageId }: Notification,
  conversation: Records["conversation"]
): LocalNotification | null {
  const { id, contact, unread_count: unreadCount } = conversation;
  const common = {
    id,
    channel: buildChannel(
      t,
      kind === "assignment" ? "assignments" : "messages"
    ),
    title: contact.name,
    url: `trato://conversations/${id}`
  };
  if (kind === "assignment") {
    return conversation.assignee_id === workspace.getUser().id
      ? { ...common, body: t("notifications.assignment") }
      : null;
  }
  if (kind === "window_closing") {
    const window = getWindowStatus(
      conversation.last_inbound_at,
      workspace.getCurrentTime()
    );
    return conversation.unanswered_since !== null && window.state !== "closed"
      ? { ...common, body: t("notifications.windowClosing") }
      : null;
  }
  const message = messageId && workspace.cache.getRecord("message", messageId);
  if (!message || message.kind === "deleted" || unreadCount === 0) return null;
  return {
    ...common,
    title: unreadCount > 1 ? `${contact.name} (${unreadCount})` : contact.name,
    body: message.body || t(`conversation.kinds.${message.kind}`)
  };
}

function buildChannel(
  t: TFunction,
  id: keyof Translations["notifications"]["channels"]
): NotificationChannel {
  return { id, name: t(`notifications.channels.${id}`) };
}
