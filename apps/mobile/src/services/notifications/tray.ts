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
// Android drops an app's new notifications past a limit, which is 25 on some versions.
const MAX_DISPLAYED_GROUPS = 20;

type Notification = Records["notification"];

/** Shows the notifications that the server's events cached, and cancels the obsolete ones. */
export function updateTray(context: NotificationContext): void {
  const { push, delivery } = context;
  const { displayed: previous, hasGateway } = delivery.getState();
  const received = takeReceivedNotifications(context);
  const shown = showNotifications(
    context,
    selectCurrentNotifications(context, received).filter(notification =>
      needsLocalAlert(context, notification)
    )
  );
  // The gateway may have displayed any of the received ones.
  const added = hasGateway ? received : shown;
  const candidates = [...previous, ...added];
  const displayed = selectCurrentNotifications(context, candidates).slice(
    -MAX_DISPLAYED_GROUPS
  );
  const obsoleteIds = new Set(candidates.map(getGroupId));
  displayed.forEach(notification =>
    obsoleteIds.delete(getGroupId(notification))
  );
  for (const id of obsoleteIds) push.cancelNotification(id).catch(logFailure);
  if (added.length > 0 || obsoleteIds.size > 0)
    delivery.setState({ displayed });
}

/** Returns, of each group, the last of `notifications` that the user still needs. */
function selectCurrentNotifications(
  context: NotificationContext,
  notifications: Notification[]
): Notification[] {
  const lastByGroupId = new Map(
    notifications
      .filter(notification => getContent(context, notification))
      .map(notification => [getGroupId(notification), notification])
  );
  return notifications.filter(
    notification => lastByGroupId.get(getGroupId(notification)) === notification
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

/** Returns those of `notifications` that it shows separately rather than in a summary. */
function showNotifications(
  context: NotificationContext,
  notifications: Notification[]
): Notification[] {
  const { push, i18n } = context;
  const conversationCount = notifications.filter(
    notification => notification.conversation_id
  ).length;
  const isSummarized = conversationCount > MAX_SEPARATE_CONVERSATIONS;
  if (isSummarized) {
    const summary = buildSummaryContent(i18n.getState().t, conversationCount);
    push.showNotification(summary).catch(logFailure);
  }
  const separate = notifications.filter(
    notification => !isSummarized || !notification.conversation_id
  );
  for (const notification of separate) {
    const content = getContent(context, notification);
    if (!content) continue;
    if (hasLocalReminder(context, notification))
      showOverdueReminder(push, content).catch(logFailure);
    else push.showNotification(content).catch(logFailure);
  }
  return separate;
}
