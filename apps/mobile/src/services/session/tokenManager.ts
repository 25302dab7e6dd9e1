import type { Keystore } from "../../platform/keystore";
import { ApiError, SessionEndedError } from "../api/errors";
import type { Transport } from "../api/transport";
import { refreshTokens, revokeTokens, type TokenPair } from "./oauth";

/** Holds the tokens of one session. Once that ends it gives out none, whoever signs in next. */
export class TokenManager {
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<TokenPair> | null = null;
  private hasEnded = false;

  constructor(
    private readonly keystore: Keystore,
    private readonly transport: Transport,
    private readonly onExpired: () => void
  ) {}

  async storeTokens(tokens: TokenPair): Promise<void> {
    this.assertSessionActive();
    await this.keystore.writeSecret(JSON.stringify(tokens));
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

  /** Deletes the tokens, and asks the server to revoke them without waiting for it. */
  async endSession(): Promise<void> {
    this.hasEnded = true;
    const tokens = await this.readKeystore();
    await this.keystore.deleteSecret();
    // Signing out works offline; the server then drops the session when it expires.
    if (tokens) revokeTokens(this.transport, tokens).catch(() => undefined);
  }

  private async readKeystore(): Promise<TokenPair | null> {
    return JSON.parse(
      (await this.keystore.readSecret()) ?? "null"
    ) as TokenPair | null;
  }

  private async loadTokens(): Promise<TokenPair> {
    this.tokens ??= await this.readKeystore();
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
    this.hasEnded = true;
    this.onExpired();
    await this.keystore.deleteSecret();
    throw new SessionEndedError();
  }
}
