import type { Records } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import type { PlatformAdapters } from "../../platform/adapters";
import { ApiClient } from "../api/apiClient";
import { buildRequest } from "../api/requests";
import { Transport } from "../api/transport";
import { Workspace } from "../workspace";
import { requestTokens } from "./oauth";
import { SessionRevoker } from "./sessionRevoker";
import { TokenManager } from "./tokenManager";
import { TokenStore } from "./tokenStore";

const MEMBERSHIP_KEY = "session.membership";

export interface Membership {
  user: Records["user"];
  organization: Records["organization"];
}

export type SessionState =
  | { status: "signedOut"; hasExpired: boolean }
  | { status: "noMembership"; email: string }
  | { status: "signedIn"; workspace: Workspace };

/** Who is signed in. A stored session resumes at once, without the network. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    status: "signedOut",
    hasExpired: false
  }));
  private readonly transport: Transport;
  private readonly tokenStore: TokenStore;
  private readonly revoker: SessionRevoker;

  constructor(private readonly platform: PlatformAdapters) {
    this.transport = new Transport(platform);
    this.tokenStore = new TokenStore(platform.keystore);
    this.revoker = new SessionRevoker(
      this.tokenStore,
      this.transport,
      platform.connectivity
    );
    const storedMembership = platform.keyValueStore.getItem(MEMBERSHIP_KEY);
    if (storedMembership) {
      this.openWorkspace(
        this.createApiClient(),
        JSON.parse(storedMembership) as Membership
      );
    }
  }

  async signIn(): Promise<void> {
    const tokens = await requestTokens(this.platform, this.transport);
    if (tokens === null) return;
    const api = this.createApiClient();
    await api.tokens.storeTokens(tokens);
    const profile = await api.sendRequest(buildRequest("get", "/me", {}));
    const { user, organization } = profile.data;
    if (organization === null) {
      await this.revokeSession(api);
      this.store.setState({ status: "noMembership", email: user.email }, true);
      return;
    }
    this.platform.keyValueStore.setItem(
      MEMBERSHIP_KEY,
      JSON.stringify({ user, organization })
    );
    this.openWorkspace(api, { user, organization }, profile.sequence);
  }

  /** Ends the session and erases the user's data from the phone, unsent writes included. */
  async signOut(): Promise<void> {
    const workspace = this.leaveWorkspace({ hasExpired: false });
    if (!workspace) return;
    workspace.eraseData();
    await this.revokeSession(workspace.api);
  }

  /** Replaces the cache with an empty one. The session and the outbox stay. */
  rebuildCache(): void {
    const state = this.store.getState();
    if (state.status !== "signedIn") return;
    state.workspace.eraseCache();
    this.openWorkspace(state.workspace.api, state.workspace.membership);
  }

  /** Stops all background work. The stored session stays. */
  close(): void {
    const state = this.store.getState();
    if (state.status === "signedIn") state.workspace.close();
    this.revoker.close();
  }

  private revokeSession(api: ApiClient): Promise<void> {
    api.tokens.endSession();
    return this.revoker.revokeStoredSession();
  }

  private createApiClient(): ApiClient {
    const handleExpiry = (): void =>
      this.leaveWorkspace({ hasExpired: true })?.close();
    return new ApiClient(
      this.transport,
      new TokenManager(this.tokenStore, this.transport, handleExpiry)
    );
  }

  private openWorkspace(
    api: ApiClient,
    membership: Membership,
    eventSequence?: number
  ): void {
    const workspace = new Workspace(
      this.platform,
      api,
      membership,
      eventSequence
    );
    this.store.setState({ status: "signedIn", workspace }, true);
  }

  private leaveWorkspace({
    hasExpired
  }: {
    hasExpired: boolean;
  }): Workspace | null {
    const state = this.store.getState();
    this.platform.keyValueStore.removeItem(MEMBERSHIP_KEY);
    this.store.setState({ status: "signedOut", hasExpired }, true);
    return state.status === "signedIn" ? state.workspace : null;
  }
}
