import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import { buildRequest } from "../api/requests";

const SERVER_ERROR = { status: 500 };

let server, device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  server.http.setRoute("patch", "/me", ({ body }) =>
    server.records.updateRecord("user", server.userId, body)
  );
  device = await createSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

function renameUser(name, fields = {}) {
  device.workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/me", { body: { name } }),
    recordType: "user",
    changes: [
      {
        action: "update",
        recordType: "user",
        id: server.userId,
        fields: { name }
      }
    ],
    summary: name,
    ...fields
  });
}

async function cacheUser() {
  await device.workspace.sync.fetchRecords(
    buildRequest("get", "/me", {}),
    ({ user }) => ({ user: [user] })
  );
}

const waitForRetries = () => jest.advanceTimersByTimeAsync(300_000);
const listEntries = () => device.workspace.outbox.entries.getState();
const listRequests = () => server.http.listRequests("patch", "/me");

it("shows a queued change after a restart", async () => {
  await cacheUser();
  await device.setNetworkMode("airplane");
  renameUser("Novo");

  device.stopApp();

  expect(device.workspace.getUser().name).toBe("Novo");
});

it("sends the writes to one record in order after reconnecting", async () => {
  await device.setNetworkMode("airplane");
  ["1", "2", "3"].forEach(name => renameUser(name));

  await device.setNetworkMode("online");
  await waitForRetries();

  expect(listRequests().map(request => request.body.name)).toEqual([
    "1",
    "2",
    "3"
  ]);
});

it.each(["airplane", "unreachable"])(
  "spends no attempt while the network is %s",
  async mode => {
    await device.setNetworkMode(mode);

    renameUser("Novo");
    await waitForRetries();

    expect(listEntries()).toMatchObject([{ attemptCount: 0, errorCode: null }]);
  }
);

it("spends no attempt while a gateway routes to an API process that is down", async () => {
  server.http.injectFaults("patch", "/me", Array(4).fill({ status: 502 }));

  renameUser("Novo");
  await waitForRetries();

  expect(server.records.getRecord("user", server.userId).name).toBe("Novo");
});

it("repeats the Idempotency-Key after a lost response", async () => {
  server.http.injectFaults("patch", "/me", ["lostResponse"]);

  renameUser("Novo");
  const [{ id }] = listEntries();
  await waitForRetries();

  expect(
    listRequests().map(request => request.headers["Idempotency-Key"])
  ).toEqual([id, id]);
});

it("fails an entry after three attempts", async () => {
  server.http.injectFaults("patch", "/me", Array(9).fill(SERVER_ERROR));

  renameUser("Novo");
  await waitForRetries();

  expect(listRequests()).toHaveLength(3);
  expect(listEntries()).toMatchObject([{ errorCode: "server_error" }]);
});

it("sends a failed entry again on retry", async () => {
  server.http.injectFaults("patch", "/me", Array(3).fill(SERVER_ERROR));
  renameUser("Novo");
  await waitForRetries();

  device.workspace.outbox.retryEntry(listEntries()[0].id);
  await waitForRetries();

  expect(server.records.getRecord("user", server.userId).name).toBe("Novo");
});

it("keeps a rejected entry as failed, without a second attempt", async () => {
  server.http.injectFaults("patch", "/me", [
    { status: 422, code: "invalid_request" }
  ]);

  renameUser("Novo");
  await waitForRetries();

  expect(listEntries()).toMatchObject([
    { summary: "Novo", errorCode: "invalid_request" }
  ]);
});

it("shows the server's record after a reverted conflict", async () => {
  const current = {
    ...server.records.getRecord("user", server.userId),
    name: "Do servidor"
  };
  server.http.injectFaults("patch", "/me", [
    { status: 409, code: "version_conflict", current }
  ]);

  renameUser("Novo", { onRejection: "revert" });
  await waitForRetries();

  expect(device.workspace.getUser().name).toBe("Do servidor");
  expect(listEntries()).toEqual([]);
});

it("discards the writes that depend on a discarded create", async () => {
  await device.setNetworkMode("airplane");
  renameUser("create", {
    changes: [{ action: "create", recordType: "user", id: "a", fields: {} }]
  });
  renameUser("dependent", { dependsOn: ["a"] });
  renameUser("independent");

  device.workspace.outbox.discardEntry(listEntries()[0].id);

  expect(listEntries()).toMatchObject([{ summary: "independent" }]);
});
