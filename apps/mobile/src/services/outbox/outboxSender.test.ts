import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildConversation,
  buildMessage
} from "../../../dev/fakeServer/routes/conversations";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import { sendMessage } from "../../features/conversation/messageMutations";

const THREAD_PATH = "/conversations/{conversation_id}/messages";
const conversation = buildConversation();

let server, device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  server.records.saveRecord("conversation", conversation);
  device = await createSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

const waitForRetries = () => jest.advanceTimersByTimeAsync(30_000);
const listEntries = () => device.workspace.outbox.entries.getState();
const listCachedMessages = () =>
  device.workspace.cache.listRecords({ recordType: "message" });

async function sendText(faults = []) {
  server.http.injectFaults("post", THREAD_PATH, faults);
  sendMessage(device.workspace, conversation, { body: "Olá" });
  await waitForRetries();
}

function publishRemoval() {
  server.publishEvents({
    type: "record.removed",
    data: { record_type: "conversation", id: conversation.id }
  });
}

it("stops showing a message as failed once its event arrives", async () => {
  await sendText(Array(3).fill("lostResponse"));
  const [message] = server.records.listRecords("message");

  server.publishEvents({
    type: "message.created",
    record_type: "message",
    data: message
  });
  await waitForRetries();

  expect(listEntries()).toEqual([]);
  expect(listCachedMessages()).toEqual([message]);
});

it("does not cache a response that arrives after its conversation was removed", async () => {
  server.http.setRoute("post", THREAD_PATH, async ({ body }) => {
    publishRemoval();
    await new Promise(resolve => setTimeout(resolve, 1000));
    return buildMessage({ id: body.id, conversation_id: conversation.id });
  });

  await sendText();

  expect(listCachedMessages()).toEqual([]);
});

it("keeps the text of a message whose conversation went to a colleague", async () => {
  publishRemoval();

  await sendText([{ status: 404, code: "not_found" }]);

  expect(listEntries()).toMatchObject([
    { request: { body: { body: "Olá" } }, errorCode: "not_found" }
  ]);
});

it("completes a message that was sent before its conversation went to a colleague", async () => {
  publishRemoval();

  await sendText([{ status: 409, code: "already_sent" }]);

  expect(listEntries()).toEqual([]);
});
