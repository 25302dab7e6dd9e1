import type { Records } from "@trato/shared/api";
import { millisecondsInDay } from "date-fns/constants";
import type {
  LocalNotification,
  PushService
} from "../../platform/pushService";
import { buildRequest } from "../api/requests";
import type { Workspace } from "../workspace";
import { buildReminderContent, findOpenFollowUp, getGroupId } from "./content";
import {
  getClockOffsetMs,
  logFailure,
  type NotificationContext,
  type Reminder
} from "./context";

// iOS keeps at most 64 scheduled notifications. The server notifies of the others.
const MAX_SCHEDULED_REMINDERS = 50;
// Longer than the age at which the server's notification of the same follow-up is ignored.
const FIRED_REMINDER_RETENTION_MS = 2 * millisecondsInDay;

/** Caches the follow-ups to remind of. Events keep them current afterwards. */
export async function fetchUpcomingFollowUps(
  workspace: Workspace
): Promise<void> {
  const query = {
    owner_id: workspace.getUser().id,
    is_open: true,
    due_from: workspace.getCurrentTime().toISOString(),
    limit: MAX_SCHEDULED_REMINDERS
  };
  await workspace.sync.fetchRecords(
    buildRequest("get", "/follow-ups", { query }),
    page => ({ follow_up: page.items })
  );
}

/** Makes the system's scheduled notifications match the cached follow-ups. */
export function updateReminders(context: NotificationContext): void {
  const { push, workspace, delivery } = context;
  const previous = delivery.getState().reminders;
  const reminders = buildReminders(context);
  const changedIds = Object.keys({ ...previous, ...reminders }).filter(
    id => JSON.stringify(previous[id]) !== JSON.stringify(reminders[id])
  );
  if (changedIds.length > 0) delivery.setState({ reminders });
  for (const id of changedIds) {
    if (previous[id]?.notification)
      push.cancelNotification(id).catch(logFailure);
    const reminder = reminders[id];
    if (!reminder?.notification) continue;
    const deviceTime = new Date(
      Date.parse(reminder.dueAt) - getClockOffsetMs(workspace)
    );
    push
      .scheduleNotification(reminder.notification, deviceTime)
      .catch((error: unknown) => {
        // Without the entry, the server's notification of the follow-up is shown instead.
        deleteReminder(context, id);
        logFailure(error);
      });
  }
}

export function hasLocalReminder(
  { delivery }: NotificationContext,
  notification: Records["notification"]
): boolean {
  const reminder = delivery.getState().reminders[getGroupId(notification)];
  if (!reminder || !notification.due_at) return false;
  return Date.parse(reminder.dueAt) === Date.parse(notification.due_at);
}

/** Shows `reminder` unless it has fired. Android delays an alarm that may not be exact. */
export async function showOverdueReminder(
  push: PushService,
  reminder: LocalNotification
): Promise<void> {
  if (!(await push.isScheduled(reminder.id))) return;
  await push.cancelNotification(reminder.id);
  await push.showNotification(reminder);
}

function deleteReminder({ delivery }: NotificationContext, id: string): void {
  const reminders = { ...delivery.getState().reminders };
  delete reminders[id];
  delivery.setState({ reminders });
}

function buildReminders({
  workspace,
  i18n,
  delivery
}: NotificationContext): Record<string, Reminder> {
  const nowMs = workspace.getCurrentTime().getTime();
  const reminders: Record<string, Reminder> = {};
  for (const [id, reminder] of Object.entries(delivery.getState().reminders)) {
    const ageMs = nowMs - Date.parse(reminder.dueAt);
    if (ageMs < 0 || ageMs > FIRED_REMINDER_RETENTION_MS) continue;
    reminders[id] = findOpenFollowUp(workspace, id, reminder.dueAt)
      ? reminder
      : { ...reminder, notification: null };
  }
  for (const followUp of listUpcomingFollowUps(workspace, nowMs)) {
    reminders[followUp.id] = {
      // The server and the outbox write the same time in different formats.
      dueAt: new Date(followUp.due_at).toISOString(),
      notification: buildReminderContent(i18n.getState().t, followUp)
    };
  }
  return reminders;
}

function listUpcomingFollowUps(
  workspace: Workspace,
  nowMs: number
): Records["follow_up"][] {
  const user = workspace.getUser();
  if (!user.notify_follow_up_due) return [];
  return workspace.cache.listRecords({
    recordType: "follow_up",
    where: `payload ->> 'owner_id' = ? AND payload ->> 'done_at' IS NULL
      AND julianday(payload ->> 'due_at') > julianday(?)`,
    params: [user.id, new Date(nowMs).toISOString()],
    orderBy: "julianday(payload ->> 'due_at'), id",
    limit: MAX_SCHEDULED_REMINDERS
  });
}
