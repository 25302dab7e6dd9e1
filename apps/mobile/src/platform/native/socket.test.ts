import { openNativeSocket } from "./socket";

global.WebSocket = class {};

function openSocket() {
  const listener = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn()
  };
  return {
    listener,
    socket: openNativeSocket("wss://trato.test/ws", listener)
  };
}

it("reports that the connection opened", () => {
  const { listener, socket } = openSocket();

  socket.onopen({});

  expect(listener.onOpen).toHaveBeenCalledTimes(1);
});

it("passes a message's text to the listener", () => {
  const { listener, socket } = openSocket();

  socket.onmessage({ data: '{"type":"ping"}' });

  expect(listener.onMessage).toHaveBeenCalledWith('{"type":"ping"}');
});

it("passes the close code to the listener", () => {
  const { listener, socket } = openSocket();

  socket.onclose({ code: 4401 });

  expect(listener.onClose).toHaveBeenCalledWith(4401);
});
