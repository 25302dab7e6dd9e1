import { waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  createSignedInDevice,
  waitUntilOnline
} from "../../../test/fakeServerDevice";
import { flushPromises } from "../../../test/notifications";
import {
  enqueueUnansweredWrite,
  expireSession,
  requestUsers
} from "../../../test/sessions";

const UNAUTHORIZED = { status: 401 };

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
});

function listRefreshRequests() {
  return server.http
    .listRequests("post", "/auth/token")
    .filter(request => request.body.includes("refresh_token"));
}

it("resumes the session after a restart with no network", async () => {
  await device.setNetworkMode("airplane");

  device.stopApp();

  expect(device.session.store.getState().status).toBe("signedIn");
});

it("refreshes once for five concurrent 401 responses", async () => {
  server.http.injectFaults("get", "/users", Array(5).fill(UNAUTHORIZED));

  await Promise.all(Array.from({ length: 5 }, () => requestUsers(device)));

  expect(listRefreshRequests()).toHaveLength(1);
});

it.each(["lostResponse", { status: 429 }, { status: 503 }])(
  "keeps the session when the refresh fails with %j",
  async fault => {
    server.http.injectFaults("get", "/users", [UNAUTHORIZED, UNAUTHORIZED]);
    server.http.injectFaults("post", "/auth/token", [fault]);

    await expect(requestUsers(device)).rejects.toThrow();

    await expect(requestUsers(device)).resolves.toMatchObject({
      data: { items: [{ id: server.userId }] }
    });
  }
);

it("returns to sign-in when the server rejects the refresh token", async () => {
  await expireSession(server, device);

  expect(device.session.store.getState()).toEqual({
    status: "signedOut",
    hasExpired: true
  });
});

it("keeps the outbox when the session expires", async () => {
  enqueueUnansweredWrite(server, device);
  await expireSession(server, device);

  await device.session.signIn();

  expect(device.workspace.outbox.entries.getState()).toMatchObject([
    { summary: "unsent" }
  ]);
});

it("keeps the session and the outbox when the cache file is unreadable", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  enqueueUnansweredWrite(server, device);
  device.stopApp();

  device.platform.sqlite.files.set(
    `cache-${server.userId}.sqlite`,
    new Uint8Array(4096).fill(7)
  );

  expect(device.workspace.outbox.entries.getState()).toMatchObject([
    { summary: "unsent" }
  ]);
  await waitUntilOnline(device);
});

it("erases the databases and the tokens at sign-out", async () => {
  await device.session.signOut();

  device.platform.sqlite.flushFiles();
  expect(device.platform.sqlite.files.size).toBe(0);
  await waitFor(async () =>
    expect(await device.platform.keystore.readSecret()).toBeNull()
  );
});

it("revokes the refresh token at sign-out", async () => {
  await device.session.signOut();

  await waitFor(() =>
    expect(server.http.listRequests("post", "/auth/revoke")).toHaveLength(1)
  );
});

it("revokes a session that was signed out offline once the network is back", async () => {
  await device.setNetworkMode("airplane");
  await device.session.signOut();
  device.stopApp();
  expect(device.session.store.getState().status).toBe("signedOut");
  await flushPromises();

  await device.setNetworkMode("online");

  await waitFor(() =>
    expect(server.http.listRequests("post", "/auth/revoke")).toHaveLength(1)
  );
});

it("keeps the next session while it retries a revocation", async () => {
  server.http.injectFaults("post", "/auth/revoke", [{ status: 503 }]);
  await device.session.signOut();
  await device.session.signIn();

  await waitFor(() =>
    expect(server.http.listRequests("post", "/auth/revoke")).toHaveLength(2)
  );
  device.stopApp();

  await expect(requestUsers(device)).resolves.toBeDefined();
});

it("gives an expired session's client no token of the next session", async () => {
  const expiredApi = device.workspace.api;
  await expireSession(server, device);

  await device.session.signIn();

  await expect(expiredApi.tokens.getAccessToken()).rejects.toThrow();
});
