import { ApiError, SessionEndedError } from "../api/errors";
import type { Transport } from "../api/transport";
import { refreshTokens, type TokenPair } from "./oauth";
import type { TokenStore } from "./tokenStore";

/** Holds the tokens of one session. Once that ends it gives out none, whoever signs in next. */
export class TokenManager {
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<TokenPair> | null = null;
  private hasEnded = false;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly transport: Transport,
    private readonly onExpired: () => void
  ) {}

  async storeTokens(tokens: TokenPair): Promise<void> {
    this.assertSessionActive();
    await this.tokenStore.saveTokens(tokens);
    this.tokens = tokens;
  }

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).access_token;
  }

  /** Returns a successor of `rejectedToken`. Concurrent callers share one refresh. */
  async replaceAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.loadTokens();
    if (tokens.access_token !== rejectedToken) return tokens.access_token;
    this.pendingRefresh ??= this.rotateTokens(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return (await this.pendingRefresh).access_token;
  }

  assertSessionActive(): void {
    if (this.hasEnded) throw new SessionEndedError();
  }

  endSession(): void {
    this.hasEnded = true;
  }

  private async loadTokens(): Promise<TokenPair> {
    this.tokens ??= (await this.tokenStore.getSecret()).tokens;
    this.assertSessionActive();
    return this.tokens ?? this.expireSession();
  }

  private async rotateTokens(tokens: TokenPair): Promise<TokenPair> {
    const successor = await refreshTokens(this.transport, tokens).catch(
      (error: unknown) => {
        // Only the server's refusal ends the session, never a network or server failure.
        if (error instanceof ApiError && error.status === 400)
          return this.expireSession();
        throw error;
      }
    );
    await this.storeTokens(successor);
    return successor;
  }

  private async expireSession(): Promise<never> {
    this.assertSessionActive();
    this.endSession();
    this.onExpired();
    await this.tokenStore.saveTokens(null);
    throw new SessionEndedError();
  }
}
