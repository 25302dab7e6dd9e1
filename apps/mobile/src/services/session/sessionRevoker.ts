import type { Connectivity } from "../../platform/connectivity";
import { ApiError } from "../api/errors";
import type { Transport } from "../api/transport";
import { getBackoffDelayMs } from "../backoff";
import { revokeRefreshToken } from "./oauth";
import type { TokenStore } from "./tokenStore";

/** Has the server revoke ended sessions. It retries until that works, across restarts too. */
export class SessionRevoker {
  private failureCount = 0;
  private isClosed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly unsubscribeConnectivity: () => void;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly transport: Transport,
    connectivity: Connectivity
  ) {
    void this.sendRevocations();
    this.unsubscribeConnectivity = connectivity.subscribe(isConnected => {
      if (isConnected && this.failureCount > 0) void this.sendRevocations();
    });
  }

  /** Revokes the session of the stored tokens. It does not wait for the server. */
  async revokeStoredSession(): Promise<void> {
    await this.tokenStore.markTokensForRevocation();
    void this.sendRevocations();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribeConnectivity();
    clearTimeout(this.retryTimer);
  }

  private async sendRevocations(): Promise<void> {
    try {
      for (const token of (await this.tokenStore.getSecret()).tokensToRevoke) {
        await this.sendRevocation(token);
        await this.tokenStore.deleteRevokedToken(token);
      }
      this.failureCount = 0;
    } catch {
      if (this.isClosed) return;
      this.failureCount += 1;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(
        () => void this.sendRevocations(),
        getBackoffDelayMs(this.failureCount)
      );
    }
  }

  private async sendRevocation(refreshToken: string): Promise<void> {
    try {
      await revokeRefreshToken(this.transport, refreshToken);
    } catch (error) {
      const isTokenInvalid = error instanceof ApiError && error.status === 401;
      if (!isTokenInvalid) throw error;
    }
  }
}
