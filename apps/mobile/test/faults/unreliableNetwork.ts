import { AxiosError } from "axios";
import { setTimeout as sleep } from "node:timers/promises";
import { apiUrls } from "./options";
import { addCount } from "./report";

const DROP_PROBABILITY = 0.03;
const DELAY_PROBABILITY = 0.03;
const RESPONSE_DELAY_MS = 1000;
const BAD_GATEWAY = { status: 502, headers: {}, data: null };

/**
 * The network of one app process: a load balancer with no health check, behind a connection that
 * drops and delays responses.
 */
export class UnreliableNetwork {
  isReliable = false;
  hasProcessEnded = false;

  constructor(adapters, random) {
    this.adapters = adapters;
    this.random = random;
  }

  httpAdapter = async config => {
    const isWrite = config.method !== "get";
    const dropsResponse = isWrite && this.drawFault(DROP_PROBABILITY);
    // Otherwise the write's event would confirm it, and the app would not repeat the request.
    if (dropsResponse) this.cutSocket();
    const response = await this.adapters
      .httpAdapter({ ...config, baseURL: this.random.pickItem(apiUrls) })
      .catch(() => BAD_GATEWAY);
    const isCommitted = isWrite && response.status < 300;
    if (isCommitted && config.url === "/auth/token")
      addCount("faults: expired access tokens renewed");
    if (this.drawFault(DELAY_PROBABILITY)) {
      addCount("faults: responses delayed");
      await sleep(RESPONSE_DELAY_MS);
    }
    // A process that has ended runs no callback.
    if (this.hasProcessEnded) return new Promise(() => undefined);
    if (!isCommitted || !dropsResponse) return response;
    addCount("faults: responses dropped after commit");
    throw new AxiosError("Network Error");
  };

  openSocket = (url, listener) => {
    const { host } = new URL(this.random.pickItem(apiUrls));
    const { pathname } = new URL(url);
    this.socket = this.adapters.openSocket(`ws://${host}${pathname}`, {
      ...listener,
      onClose: code => this.hasProcessEnded || listener.onClose(code)
    });
    // Unlike a phone's WebSocket, `ws` throws an error that has no listener. A close follows it.
    this.socket.on("error", () => undefined);
    return this.socket;
  };

  cutSocket() {
    if (this.socket?.readyState !== WebSocket.OPEN) return;
    addCount("faults: sockets cut");
    this.socket.terminate();
  }

  drawFault(probability) {
    return !this.isReliable && this.random.drawFraction() < probability;
  }
}
