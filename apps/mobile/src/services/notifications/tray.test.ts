import { subHours } from "date-fns/subHours";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  createSignedInDevice,
  waitUntilOnline
} from "../../../test/fakeServerDevice";
import {
  allowNotifications,
  flushPromises,
  listAlertBodies,
  publishNotifiedMessage,
  publishRecord
} from "../../../test/notifications";
import { markConversationRead } from "../../features/conversation/conversationMutations";

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
  await allowNotifications(device);
});

async function restoreNetwork() {
  await device.setNetworkMode("online");
  await waitUntilOnline(device);
  await flushPromises();
}

function publishAsRead(conversation) {
  return publishRecord(server, "conversation.updated", "conversation", {
    ...conversation,
    unread_count: 0
  });
}

function publishOldMessage(ageHours) {
  const createdAt = subHours(new Date(), ageHours).toISOString();
  return publishNotifiedMessage(server, {
    notification: { created_at: createdAt }
  });
}

it("groups the messages of a conversation in one notification", async () => {
  const { conversation } = await publishNotifiedMessage(server);

  await publishNotifiedMessage(server, { conversation, body: "Tem azul?" });

  expect([...device.push.displayed.values()]).toMatchObject([
    { title: "Ana Souza (2)", body: "Tem azul?" }
  ]);
});

it("names a message without text by its kind", async () => {
  await publishNotifiedMessage(server, { kind: "audio", body: null });

  expect(listAlertBodies(device)).toEqual(["Áudio"]);
});

it("notifies of the open conversation while the app is in the background", async () => {
  const { conversation } = await publishNotifiedMessage(server);
  device.notifications.setOpenConversation(conversation.id);

  await publishNotifiedMessage(server, { conversation });

  expect(device.push.alerts).toHaveLength(2);
});

it("cancels the notification of a conversation that was read on another device", async () => {
  const { conversation } = await publishNotifiedMessage(server);

  await publishAsRead(conversation);

  expect(device.push.displayed.size).toBe(0);
});

it("cancels the notification of a message that its sender deleted", async () => {
  const { message } = await publishNotifiedMessage(server);

  await publishRecord(server, "message.updated", "message", {
    ...message,
    kind: "deleted",
    body: null
  });

  expect(device.push.displayed.size).toBe(0);
});

it("does not alert again after a restart", async () => {
  await publishNotifiedMessage(server);

  device.stopApp();
  await allowNotifications(device);
  await flushPromises();

  expect(device.push.alerts).toHaveLength(1);
});

it("cancels a notification from before a restart", async () => {
  const { conversation } = await publishNotifiedMessage(server);
  device.stopApp();
  await allowNotifications(device);

  await publishAsRead(conversation);

  expect(device.push.displayed.size).toBe(0);
});

it("cancels the oldest notification when the tray is full", async () => {
  const { conversation } = await publishNotifiedMessage(server);

  for (let index = 0; index < 20; index++) await publishNotifiedMessage(server);

  expect(device.push.displayed.size).toBe(20);
  expect(device.push.displayed.has(conversation.id)).toBe(false);
});

describe("after a catch-up", () => {
  beforeEach(() => device.setNetworkMode("airplane"));

  it("alerts once for each conversation", async () => {
    const { conversation } = await publishNotifiedMessage(server);
    await publishNotifiedMessage(server, { conversation, body: "Tem azul?" });

    await restoreNetwork();

    expect(listAlertBodies(device)).toEqual(["Tem azul?"]);
  });

  it("shows one summary for more than three conversations", async () => {
    for (let index = 0; index < 4; index++)
      await publishNotifiedMessage(server);

    await restoreNetwork();

    expect(listAlertBodies(device)).toEqual(["4 conversas têm novidades."]);
  });

  it("skips a conversation that was read meanwhile", async () => {
    await publishAsRead((await publishNotifiedMessage(server)).conversation);

    await restoreNetwork();

    expect(device.push.alerts).toEqual([]);
  });

  it("skips a notification that is older than a day", async () => {
    await publishOldMessage(25);

    await restoreNetwork();

    expect(device.push.alerts).toEqual([]);
  });

  it("skips what happened before the user opened the app", async () => {
    await publishOldMessage(1);
    device.notifications.enterForeground();

    await restoreNetwork();

    expect(device.push.alerts).toEqual([]);
  });
});

it("notifies of a message that arrives after a queued read marker", async () => {
  const { conversation, message } = await publishNotifiedMessage(server);
  let sendResponse;
  server.http.setRoute(
    "post",
    "/conversations/{conversation_id}/read",
    () => new Promise(resolve => (sendResponse = resolve))
  );
  markConversationRead(device.workspace, conversation, message.sequence);
  await publishNotifiedMessage(server, { conversation, body: "Tem azul?" });

  sendResponse(conversation);
  await flushPromises();

  expect(listAlertBodies(device)).toEqual(["Bom dia", "Tem azul?"]);
});
