import { AxiosError, type AxiosAdapter } from "axios";
import type { Connectivity } from "../../src/platform/connectivity";
import type { Socket, SocketFactory } from "../../src/platform/socket";

const CLOSE_ABNORMAL = 1006;

/** "unreachable" is a network that the device has joined but that leads nowhere. */
type NetworkMode = "online" | "airplane" | "unreachable";

/** Sits between the app and a server, real or fake, so that a test can cut the connection. */
export class FakeNetwork implements Connectivity {
  private mode: NetworkMode = "online";
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly sockets: Socket[] = [];

  constructor(
    private readonly server: {
      httpAdapter: AxiosAdapter;
      openSocket: SocketFactory;
    }
  ) {}

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    if (mode !== "online")
      this.sockets.splice(0).forEach(socket => socket.close());
    this.listeners.forEach(listener => listener(mode !== "airplane"));
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  readonly httpAdapter: AxiosAdapter = config =>
    this.mode === "online"
      ? this.server.httpAdapter(config)
      : Promise.reject(new AxiosError("Network Error"));

  readonly openSocket: SocketFactory = (url, listener) => {
    if (this.mode !== "online") {
      queueMicrotask(() => listener.onClose(CLOSE_ABNORMAL));
      return { send: () => undefined, close: () => undefined };
    }
    const socket = this.server.openSocket(url, listener);
    this.sockets.push(socket);
    return socket;
  };
}
