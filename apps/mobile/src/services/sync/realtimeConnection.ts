import { createStore } from "zustand/vanilla";
import type { PlatformAdapters } from "../../platform/adapters";
import type { Socket } from "../../platform/socket";
import { getBackoffDelayMs } from "../backoff";
import type { TokenManager } from "../session/tokenManager";
import type { EventPage, EventSync } from "./eventSync";

const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a frame at least every 20 s.
const HEARTBEAT_TIMEOUT_MS = 45_000;
const CLOSE_UNAUTHORIZED = 4401;

export type ConnectionStatus = "connecting" | "online" | "offline";

/** One connection attempt. Callbacks of an attempt that is no longer current do nothing. */
interface Attempt {
  socket?: Socket;
  /** Set from a token's renewal until the server accepts it. A rejection then is no expiry. */
  hasNewToken?: boolean;
}

/** Keeps the WebSocket connected, and hands its pages to EventSync one at a time. */
export class RealtimeConnection {
  readonly status = createStore<ConnectionStatus>(() => "connecting");
  private attempt: Attempt | null = null;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private pageQueue = Promise.resolve();
  private readonly unsubscribeConnectivity: () => void;

  constructor(
    private readonly platform: PlatformAdapters,
    private readonly tokens: TokenManager,
    private readonly sync: EventSync
  ) {
    this.ensureConnection();
    this.unsubscribeConnectivity = platform.connectivity.subscribe(
      isConnected => {
        if (isConnected) this.ensureConnection();
        else if (this.attempt) this.handleFailure(this.attempt);
      }
    );
  }

  /** Connects now instead of after the backoff delay. Does nothing while connected. */
  ensureConnection(): void {
    if (!this.attempt) this.startAttempt({});
  }

  close(): void {
    this.unsubscribeConnectivity();
    this.abandonAttempt();
  }

  private startAttempt(attempt: Attempt): void {
    this.attempt = attempt;
    this.setTimer(() => this.handleFailure(attempt), CONNECT_TIMEOUT_MS);
    this.openSocket(attempt).catch(() => this.handleFailure(attempt));
  }

  private async openSocket(attempt: Attempt): Promise<void> {
    const accessToken = await this.tokens.getAccessToken();
    if (attempt !== this.attempt) return;
    const url = `${this.platform.apiUrl.replace(/^http/, "ws")}/events/socket`;
    attempt.socket = this.platform.openSocket(url, {
      onOpen: () =>
        attempt.socket?.send(JSON.stringify({ access_token: accessToken })),
      onMessage: text => this.handleFrame(attempt, text),
      onClose: code => {
        if (code === CLOSE_UNAUTHORIZED)
          void this.renewToken(attempt, accessToken);
        else this.handleFailure(attempt);
      }
    });
  }

  private handleFrame(attempt: Attempt, text: string): void {
    if (attempt !== this.attempt) return;
    attempt.hasNewToken = false;
    this.setTimer(() => this.handleFailure(attempt), HEARTBEAT_TIMEOUT_MS);
    this.pageQueue = this.pageQueue
      .then(async () => {
        if (attempt !== this.attempt) return;
        await this.sync.applySocketPage(JSON.parse(text) as EventPage);
        if (attempt !== this.attempt) return;
        this.failureCount = 0;
        this.status.setState("online");
      })
      .catch(() => this.handleFailure(attempt));
  }

  private async renewToken(
    attempt: Attempt,
    rejectedToken: string
  ): Promise<void> {
    const isRenewed = await this.tokens.replaceAccessToken(rejectedToken).then(
      () => true,
      () => false
    );
    if (attempt !== this.attempt) return;
    if (!isRenewed || attempt.hasNewToken) return this.handleFailure(attempt);
    // A token expires routinely, so the first reconnection is immediate and shows no banner.
    this.abandonAttempt();
    this.startAttempt({ hasNewToken: true });
  }

  private handleFailure(attempt: Attempt): void {
    if (attempt !== this.attempt) return;
    this.abandonAttempt();
    this.failureCount += 1;
    this.status.setState("offline");
    this.setTimer(
      () => this.ensureConnection(),
      getBackoffDelayMs(this.failureCount)
    );
  }

  private abandonAttempt(): void {
    const socket = this.attempt?.socket;
    this.attempt = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
