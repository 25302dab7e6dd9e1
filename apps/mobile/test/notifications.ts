import { act, waitFor } from "@testing-library/react-native";
import { buildNotificationEvent } from "../dev/fakeServer/routes/accounts";
import {
  buildConversation,
  buildMessage
} from "../dev/fakeServer/routes/conversations";

/** Lets the requests and events that are in flight on a FakeServer finish. */
export function flushPromises() {
  return act(() => new Promise(resolve => setImmediate(resolve)));
}

/** Opens the app of a device that has no UI, allows notifications, and leaves the app. */
export async function allowNotifications(device, platform = "android") {
  Object.assign(device.push, { platform, grantsPermission: true });
  device.notifications.enterForeground();
  await waitFor(() =>
    expect(device.notifications.delivery.getState().hasGateway).not.toBeNull()
  );
  device.notifications.enterBackground();
}

export function listAlertBodies(device) {
  return device.push.alerts.map(notification => notification.body);
}

export async function publishRecord(server, type, recordType, data) {
  await act(async () =>
    server.publishEvents({ type, record_type: recordType, data })
  );
  await flushPromises();
}

/** Publishes the events of an inbound message that notifies the user. Returns its records. */
export async function publishNotifiedMessage(
  server,
  { conversation = buildConversation(), notification, ...messageFields } = {}
) {
  const message = buildMessage({
    conversation_id: conversation.id,
    ...messageFields
  });
  const unreadConversation = {
    ...conversation,
    unread_count: conversation.unread_count + 1
  };
  await act(async () =>
    server.publishEvents(
      { type: "message.created", record_type: "message", data: message },
      {
        type: "conversation.updated",
        record_type: "conversation",
        data: unreadConversation
      },
      buildNotificationEvent({
        kind: "message",
        conversation_id: conversation.id,
        message_id: message.id,
        ...notification
      })
    )
  );
  await flushPromises();
  return { conversation: unreadConversation, message };
}
