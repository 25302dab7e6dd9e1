import type { Records } from "@trato/shared/api";
import { millisecondsInDay } from "date-fns/constants";
import type { LocalNotification } from "../../platform/pushService";
import { listVisibleChanges } from "../outbox/entries";
import { buildContent, buildSummaryContent, getGroupId } from "./content";
import {
  getClockOffsetMs,
  logFailure,
  type NotificationContext
} from "./context";
import { hasLocalReminder, showOverdueReminder } from "./reminders";

const MAX_SEPARATE_CONVERSATIONS = 3;

type Notification = Records["notification"];

/** Shows the notifications that the server's events cached, and cancels the obsolete ones. */
export function updateTray(context: NotificationContext): void {
  const { push, delivery } = context;
  const previous = delivery.getState().displayed;
  const received = takeReceivedNotifications(context);
  const candidates = [...Object.values(previous), ...received];
  // Within a group, a later entry replaces an earlier one.
  const displayed = Object.fromEntries(
    candidates
      .filter(notification => getContent(context, notification))
      .map(notification => [getGroupId(notification), notification])
  );
  // A received one is cancelled too, because the gateway may have displayed it.
  const obsoleteIds = new Set(
    candidates.map(getGroupId).filter(groupId => !displayed[groupId])
  );
  if (received.length === 0 && obsoleteIds.size === 0) return;
  delivery.setState({ displayed });
  for (const id of obsoleteIds) push.cancelNotification(id).catch(logFailure);
  showNotifications(
    context,
    received.filter(
      notification =>
        displayed[getGroupId(notification)] === notification &&
        needsLocalAlert(context, notification)
    )
  );
}

/** Returns the cached notifications, oldest first, and removes them so that each is seen once. */
function takeReceivedNotifications(
  context: NotificationContext
): Notification[] {
  const { cache } = context.workspace;
  const notifications = cache
    .listRecords({ recordType: "notification", orderBy: "sequence" })
    .filter(notification => !isMaskedByOutbox(context, notification));
  if (notifications.length === 0) return [];
  const sequence = cache.getEventCursor() ?? 0;
  cache.storeSnapshots(
    notifications.map(({ id }) => ({
      recordType: "notification",
      id,
      sequence,
      record: null
    }))
  );
  return notifications;
}

/** Until the server answers a queued read marker, a newer message also appears to be read. */
function isMaskedByOutbox(
  { workspace, i18n }: NotificationContext,
  notification: Notification
): boolean {
  return (
    buildContent(i18n.getState().t, workspace, notification) === null &&
    workspace.outbox.entries
      .getState()
      .flatMap(listVisibleChanges)
      .some(change => change.id === notification.conversation_id)
  );
}

function getContent(
  { workspace, i18n, device }: NotificationContext,
  notification: Notification
): LocalNotification | null {
  const { foregroundSinceMs, openConversationId } = device.getState();
  const isOnScreen =
    foregroundSinceMs !== null &&
    openConversationId === getGroupId(notification);
  return isOnScreen
    ? null
    : buildContent(i18n.getState().t, workspace, notification);
}

function needsLocalAlert(
  { workspace, device, delivery }: NotificationContext,
  notification: Notification
): boolean {
  const { isPermitted, foregroundSinceMs } = device.getState();
  const { hasGateway } = delivery.getState();
  const createdAtMs =
    Date.parse(notification.created_at) - getClockOffsetMs(workspace);
  if (!isPermitted || Date.now() - createdAtMs > millisecondsInDay)
    return false;
  if (notification.kind === "test" || foregroundSinceMs === null)
    return !hasGateway;
  // The screens already show what happened before the user opened the app.
  return createdAtMs >= foregroundSinceMs;
}

function showNotifications(
  context: NotificationContext,
  notifications: Notification[]
): void {
  const { push, i18n } = context;
  const conversationCount = notifications.filter(
    notification => notification.conversation_id
  ).length;
  const isSummarized = conversationCount > MAX_SEPARATE_CONVERSATIONS;
  if (isSummarized) {
    const summary = buildSummaryContent(i18n.getState().t, conversationCount);
    push.showNotification(summary).catch(logFailure);
  }
  for (const notification of notifications) {
    const content = getContent(context, notification);
    if (!content || (isSummarized && notification.conversation_id)) continue;
    if (hasLocalReminder(context, notification))
      showOverdueReminder(push, content).catch(logFailure);
    else push.showNotification(content).catch(logFailure);
  }
}
