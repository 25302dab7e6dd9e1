import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { createSignedInDevice } from "../../../test/fakeServerDevice";

const CLOSE_UNAUTHORIZED = 4401;
// Below the shortest backoff delay.
const SHORT_DELAY_MS = 100;

let server, device;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
  server = new FakeServer();
  device = await createSignedInDevice(server);
});

afterEach(() => jest.useRealTimers());

const getStatus = () => device.workspace.realtime.status.getState();

function openRejectingSocket(_url, listener) {
  queueMicrotask(() => listener.onClose(CLOSE_UNAUTHORIZED));
  return { send: jest.fn(), close: jest.fn() };
}

async function expireSocketToken() {
  server.sockets.closeSockets(CLOSE_UNAUTHORIZED);
  await jest.advanceTimersByTimeAsync(SHORT_DELAY_MS);
}

it("skips the backoff after renewing a token that expired during an outage", async () => {
  await device.setNetworkMode("airplane");
  jest
    .spyOn(device.platform, "openSocket")
    .mockImplementationOnce(openRejectingSocket);

  await device.setNetworkMode("online");
  await jest.advanceTimersByTimeAsync(SHORT_DELAY_MS);

  expect(getStatus()).toBe("online");
});

it("stays online when a renewed token expires in its turn", async () => {
  await expireSocketToken();

  await expireSocketToken();

  expect(getStatus()).toBe("online");
});

it("backs off when the server rejects the renewed token too", async () => {
  const openSocket = jest
    .spyOn(device.platform, "openSocket")
    .mockImplementation(openRejectingSocket);

  await expireSocketToken();

  expect(openSocket).toHaveBeenCalledTimes(1);
});
