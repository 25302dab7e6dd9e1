import { waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import {
  createSignedInDevice,
  waitUntilOnline
} from "../../../test/fakeServerDevice";
import { buildRequest } from "../api/requests";

const conversation = buildConversation({ snippet: "antiga" });

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
});

function publishSnippet(snippet) {
  server.publishEvents({
    type: "conversation.updated",
    record_type: "conversation",
    data: { ...conversation, snippet }
  });
}

const getCachedSnippet = () =>
  device.workspace.cache.getRecord("conversation", conversation.id)?.snippet;
const waitForSnippet = expected =>
  waitFor(() => expect(getCachedSnippet()).toBe(expected));

it("catches up on the events that it missed while offline", async () => {
  await device.setNetworkMode("airplane");
  publishSnippet("perdida");

  await device.setNetworkMode("online");
  await waitUntilOnline(device);

  expect(getCachedSnippet()).toBe("perdida");
});

it("does not let a slow response replace a newer event", async () => {
  server.http.setRoute("get", "/conversations", async () => {
    publishSnippet("nova");
    await waitForSnippet("nova");
    return { items: [conversation], next_cursor: null };
  });

  await device.workspace.sync.fetchRecords(
    buildRequest("get", "/conversations", {}),
    page => ({ conversation: page.items })
  );

  expect(getCachedSnippet()).toBe("nova");
});

it("drops a removed conversation with its messages", async () => {
  publishSnippet("visível");
  server.publishEvents({
    type: "message.created",
    record_type: "message",
    data: buildMessage({ conversation_id: conversation.id })
  });
  await waitForSnippet("visível");

  server.publishEvents({
    type: "record.removed",
    data: { record_type: "conversation", id: conversation.id }
  });

  await waitForSnippet(undefined);
  expect(device.workspace.cache.listRecords({ recordType: "message" })).toEqual(
    []
  );
});

it("empties the cache when its cursor has expired", async () => {
  publishSnippet("antiga");
  await waitForSnippet("antiga");
  await device.setNetworkMode("airplane");
  publishSnippet("perdida");
  server.http.injectFaults("get", "/events", [
    { status: 410, code: "cursor_expired" }
  ]);

  await device.setNetworkMode("online");
  await waitUntilOnline(device);

  expect(getCachedSnippet()).toBeUndefined();
});

it("empties the cache when the user's role changes", async () => {
  publishSnippet("antiga");
  await waitForSnippet("antiga");

  server.publishEvents({
    type: "user.updated",
    record_type: "user",
    data: { ...device.workspace.getUser(), role: "manager" }
  });

  await waitFor(() => expect(getCachedSnippet()).toBeUndefined());
});

it("repeats a failed reset after a restart", async () => {
  publishSnippet("antiga");
  server.http.injectFaults("get", "/me", ["noResponse"]);
  server.publishEvents({
    type: "user.updated",
    record_type: "user",
    data: { ...device.workspace.getUser(), role: "manager" }
  });
  await waitFor(() => expect(device.workspace.getUser().role).toBe("manager"));

  device.stopApp();
  await waitUntilOnline(device);

  expect(getCachedSnippet()).toBeUndefined();
});

it("reconnects with a new token, without going offline, when the socket's token expires", async () => {
  const statuses = [];
  device.workspace.realtime.status.subscribe(status => statuses.push(status));

  server.sockets.closeSockets(4401);
  publishSnippet("depois");

  await waitForSnippet("depois");
  expect(statuses).not.toContain("offline");
});
