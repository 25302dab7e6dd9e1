import type { SocketFactory } from "../socket";

export const openNativeSocket: SocketFactory = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = event => listener.onClose(event.code);
  return socket;
};
